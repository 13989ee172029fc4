import { doc, getDocFromServer } from 'firebase/firestore';
import { withTimeout } from '../../../src/firebase/errors';

const ROUND_TRIP_TIMEOUT_MS = 5000;

/**
 * Unmounts the app, and waits until the Firestore emulator has removed its listeners. When a
 * browser's stream just ends, the emulator keeps running its queries after every write.
 */
export const removeListeners = async (root, { firebase, network }) => {
  if (!network.isOnline()) {
    return;
  }
  root.unmount();
  // This read follows the removals on the same stream. The rules deny it, so it adds no listener.
  const roundTrip = getDocFromServer(doc(firebase.firestore, 'usernames', 'any'));
  await withTimeout(roundTrip, ROUND_TRIP_TIMEOUT_MS).catch(() => {});
};
