import { createSelector } from '@reduxjs/toolkit';

import { selectBlocksByUserId } from '../friends/blocksSlice';
import { selectUserId } from '../session/sessionSlice';
import { applyReactionChange, reactionChangeQueue } from './reactionChanges';
import { selectStoredReactions } from './reactionsSlice';

/** A message's reactions, with the user's changes that the server has not answered. */
export const selectReactions = createSelector(
  [
    selectStoredReactions,
    reactionChangeQueue.selectWrites,
    (_state, message) => message.conversationId,
    (_state, message) => message.id,
  ],
  (reactions, changes, conversationId, messageId) =>
    changes
      .filter(
        change =>
          change.conversationId === conversationId && change.reaction.messageId === messageId,
      )
      .reduce(applyReactionChange, reactions),
);

/** A message's `{ emoji, userIds, isOwn }` groups, largest first, without blocked users. */
export const selectReactionGroups = createSelector(
  [selectReactions, selectBlocksByUserId, selectUserId],
  (reactions, blocksByUserId, ownUserId) => {
    const userIdsByEmoji = new Map();
    reactions
      .filter(({ userId }) => !(userId in blocksByUserId))
      .forEach(({ emoji, userId }) =>
        userIdsByEmoji.set(emoji, [...(userIdsByEmoji.get(emoji) ?? []), userId]),
      );
    return [...userIdsByEmoji]
      .map(([emoji, userIds]) => ({ emoji, userIds, isOwn: userIds.includes(ownUserId) }))
      .sort((first, second) => second.userIds.length - first.userIds.length);
  },
);
