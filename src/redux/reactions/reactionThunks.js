import { normalizeEmoji } from '../../../functions/shared/normalize.js';
import { deleteReaction, saveReaction, subscribeToReactions } from '../../firebase/reactions';
import { selectUserId } from '../session/sessionSlice';
import { reactionsReceived, reactionToggled, selectReactions } from './reactionsSlice';

export const watchReactions =
  (conversationId, range) =>
  (dispatch, _getState, { firebase }) =>
    subscribeToReactions(firebase, conversationId, range, {
      onData: reactions => dispatch(reactionsReceived({ conversationId, range, reactions })),
    });

/**
 * Adds the user's reaction, or removes it if it is there. It shows at once, and the listener
 * undoes it if the server refuses. The promise stays pending while offline.
 */
export const toggleReaction =
  (message, emoji) =>
  (dispatch, getState, { firebase }) => {
    const { conversationId } = message;
    const reaction = {
      messageId: message.id,
      userId: selectUserId(getState()),
      emoji: normalizeEmoji(emoji),
      messageCreatedAt: message.createdAt,
    };
    const isPresent = selectReactions(getState(), message).some(
      other => other.userId === reaction.userId && other.emoji === reaction.emoji,
    );

    const write = (isPresent ? deleteReaction : saveReaction)(firebase, conversationId, reaction);
    dispatch(reactionToggled({ conversationId, reaction }));
    return write;
  };
