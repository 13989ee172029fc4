import { selectHistories } from '../messages/messagesSlice';
import { selectUserId } from '../session/sessionSlice';
import { watchState } from '../watchState';

const findNewlyDeletedMedia = (history, previousHistory) =>
  history.byId === previousHistory?.byId
    ? []
    : Object.values(history.byId).filter(
        ({ id, kind, state }) =>
          kind !== 'text' && state === 'deleted' && previousHistory?.byId[id]?.state !== 'deleted',
      );

/** Erases the cached photo or recording of a message when the app learns of its deletion. */
export const eraseDeletedMedia =
  () =>
  (dispatch, getState, { mediaCache }) => {
    const userId = selectUserId(getState());
    return dispatch(
      watchState(selectHistories, (histories, previousHistories) =>
        Object.entries(histories)
          .flatMap(([id, history]) => findNewlyDeletedMedia(history, previousHistories[id]))
          .forEach(message => mediaCache.remove(userId, message)),
      ),
    );
  };
