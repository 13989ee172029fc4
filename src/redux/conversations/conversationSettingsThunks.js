import { saveMarkedReadAt } from '../../firebase/conversationSettings';
import { selectUserId } from '../session/sessionSlice';
import { muteChangeQueue } from './muteChangeQueue';

// The listener shows these writes at once. Their promises stay pending while offline.

export const setConversationMuted = (conversationId, isMuted) => (dispatch, getState) => {
  const change = { userId: selectUserId(getState()), conversationId, isMuted };
  return dispatch(muteChangeQueue.enqueueWrites([change]));
};

/** Not repeated after a restart: its server time would then cover messages that arrived since. */
export const markConversationRead =
  conversationId =>
  (_dispatch, getState, { firebase }) =>
    saveMarkedReadAt(firebase, selectUserId(getState()), conversationId);
