import { saveIsMuted, saveMarkedReadAt } from '../../firebase/conversationSettings';
import { selectUserId } from '../session/sessionSlice';

// The listener shows these writes at once. Their promises stay pending while offline.

export const setConversationMuted =
  (conversationId, isMuted) =>
  (_dispatch, getState, { firebase }) =>
    saveIsMuted(firebase, selectUserId(getState()), conversationId, isMuted);

export const markConversationRead =
  conversationId =>
  (_dispatch, getState, { firebase }) =>
    saveMarkedReadAt(firebase, selectUserId(getState()), conversationId);
