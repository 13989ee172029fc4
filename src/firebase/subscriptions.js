import { disableNetwork, enableNetwork, onSnapshot } from 'firebase/firestore';

import { getBackoffDelayMs } from '../time/getBackoffDelayMs';
import { createAppError, toAppError } from './errors';
import { toPlainDocument } from './snapshots';

/**
 * Listens to `reference`, and listens again with backoff after an error. Snapshots before the
 * server's first answer are skipped: Firestore's cache is empty after a start, and they would
 * replace the app's own cache with nothing. `createSnapshotHandler` is called for each attempt.
 */
const subscribeWithRetry = (reference, createSnapshotHandler, onError) => {
  let retryCount = 0;
  let retryTimer = null;
  let unsubscribe = null;

  const startListener = () => {
    const handleSnapshot = createSnapshotHandler();
    let hasServerAnswered = false;
    unsubscribe = onSnapshot(
      reference,
      { includeMetadataChanges: true },
      snapshot => {
        hasServerAnswered ||= !snapshot.metadata.fromCache;
        if (hasServerAnswered) {
          retryCount = 0;
          handleSnapshot(snapshot);
        } else if (snapshot.empty) {
          onError?.(createAppError('unreachable', 'Firestore is offline'));
        }
      },
      error => {
        retryTimer = setTimeout(startListener, getBackoffDelayMs(retryCount++));
        onError?.(toAppError(error));
      },
    );
  };

  startListener();
  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
};

/** Calls `onData` with the plain document, or with null if it does not exist. */
export const subscribeToDocument = (reference, { onData, onError }) =>
  subscribeWithRetry(reference, () => snapshot => onData(toPlainDocument(snapshot)), onError);

/**
 * Calls `onData` with all of the query's documents, each passed through `convertDocument`.
 * A document that has not changed keeps its object identity from one call to the next.
 */
export const subscribeToQuery = (query, { onData, onError, convertDocument = plain => plain }) => {
  const createSnapshotHandler = () => {
    let documentsByPath = null;
    return snapshot => {
      const changes = snapshot.docChanges();
      if (documentsByPath && changes.length === 0) {
        return;
      }
      changes.forEach(({ doc }) => documentsByPath?.delete(doc.ref.path));
      documentsByPath = new Map(
        snapshot.docs.map(doc => [
          doc.ref.path,
          documentsByPath?.get(doc.ref.path) ?? convertDocument(toPlainDocument(doc)),
        ]),
      );
      onData([...documentsByPath.values()]);
    };
  };
  return subscribeWithRetry(query, createSnapshotHandler, onError);
};

/** Reopens Firestore's streams now. On a phone the SDK does not observe the network by itself. */
export const reconnectFirestore = async ({ firestore }) => {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
};
