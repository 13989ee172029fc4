import { saveIsMuted } from '../../firebase/conversationSettings';
import { createWriteQueue } from '../storage/createWriteQueue';

/** A change is `{ userId, conversationId, isMuted }`. */
export const muteChangeQueue = createWriteQueue(
  'muteChanges',
  (firebase, { userId, conversationId, isMuted }) =>
    saveIsMuted(firebase, userId, conversationId, isMuted),
);
