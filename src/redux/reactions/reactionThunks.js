import { normalizeEmoji } from '../../../functions/shared/normalize.js';
import { subscribeToReactions } from '../../firebase/reactions';
import { selectUserId } from '../session/sessionSlice';
import { isSameReaction, reactionChangeQueue } from './reactionChanges';
import { selectReactions } from './reactionSelectors';
import { reactionsReceived } from './reactionsSlice';

export const watchReactions =
  (conversationId, range) =>
  (dispatch, _getState, { firebase }) =>
    subscribeToReactions(firebase, conversationId, range, {
      onData: reactions => dispatch(reactionsReceived({ conversationId, range, reactions })),
    });

/**
 * Adds the user's reaction, or removes it if it is there. It shows at once, and is undone if the
 * server refuses it. The promise stays pending while offline.
 */
export const toggleReaction = (message, emoji) => (dispatch, getState) => {
  const reaction = {
    messageId: message.id,
    userId: selectUserId(getState()),
    emoji: normalizeEmoji(emoji),
    messageCreatedAt: message.createdAt,
  };
  const isPresent = selectReactions(getState(), message).some(other =>
    isSameReaction(reaction, other),
  );
  const change = { conversationId: message.conversationId, reaction, isAdded: !isPresent };
  return dispatch(reactionChangeQueue.enqueueWrites([change]));
};
