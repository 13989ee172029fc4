import { createAppError } from '../../firebase/errors';
import { selectUserId } from '../session/sessionSlice';

/** Resolves to the local URI of an unlocked message's photo or recording. */
export const loadMedia =
  message =>
  async (_dispatch, getState, { mediaCache }) => {
    const userId = selectUserId(getState());
    const uri = await mediaCache.load(userId, message).catch(error => {
      throw error.reason ? error : createAppError('unreachable', error.message);
    });
    if (selectUserId(getState()) !== userId) {
      await mediaCache.remove(userId, message);
    }
    return uri;
  };

/** Downloads a message's media ahead of its display. It never rejects, and ignores a text. */
export const prefetchMedia = message => async dispatch => {
  if (message.kind !== 'text') {
    await dispatch(loadMedia(message)).catch(() => {});
  }
};
