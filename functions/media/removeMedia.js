import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { deleteDocuments, forEachPage, PAGE_SIZE } from '../firestore/pages.js';
import { logFailure } from '../utilities/logFailure.js';

// Each document names an object that is still to be removed, so an outage only delays removal.
const getRemovalQueue = () => getFirestore().collection('mediaRemovals');

/** Adds a removal to `batch`. After the commit, pass the result to `completeMediaRemovals`. */
export const queueMediaRemoval = (batch, key) => {
  const ref = getRemovalQueue().doc();
  batch.create(ref, { key });
  return { ref, key };
};

/** Queues a removal that `retryMediaRemovals` skips until `notBeforeMs`. Deleting `ref` cancels it. */
export const scheduleMediaRemoval = async (key, notBeforeMs) => {
  const ref = await getRemovalQueue().add({ key, notBefore: Timestamp.fromMillis(notBeforeMs) });
  return { ref, key };
};

/** Removes the queued objects. On failure they stay queued for `retryMediaRemovals`. */
export const completeMediaRemovals = async (objectStore, removals) => {
  if (removals.length === 0) {
    return;
  }
  try {
    await objectStore.remove(removals.map(removal => removal.key));
    await deleteDocuments(removals);
  } catch (error) {
    logFailure('completeMediaRemovals', error, { removalIds: removals.map(({ ref }) => ref.id) });
  }
};

export const retryMediaRemovals = (objectStore, nowMs) =>
  forEachPage(getRemovalQueue(), snapshots =>
    completeMediaRemovals(
      objectStore,
      snapshots
        .filter(snapshot => (snapshot.get('notBefore')?.toMillis() ?? 0) <= nowMs)
        .map(snapshot => ({ ref: snapshot.ref, key: snapshot.get('key') })),
    ),
  );

/** Removes one object that no message refers to, or queues its removal if the store fails. */
export const removeMedia = (objectStore, key) =>
  objectStore.remove([key]).catch(() => getRemovalQueue().add({ key }));

/** Removes the objects under `prefix` for which `shouldRemove({ key, modifiedAt })` is true. */
export const removeObjectsByPrefix = async (objectStore, prefix, shouldRemove = () => true) => {
  const keys = [];
  for await (const object of objectStore.list(prefix)) {
    if (shouldRemove(object)) {
      keys.push(object.key);
    }
    if (keys.length === PAGE_SIZE) {
      await objectStore.remove(keys.splice(0));
    }
  }
  if (keys.length > 0) {
    await objectStore.remove(keys);
  }
};
