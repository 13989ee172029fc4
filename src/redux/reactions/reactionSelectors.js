import { createSelector } from '@reduxjs/toolkit';

import { selectBlocksByUserId } from '../friends/blocksSlice';
import { selectUserId } from '../session/sessionSlice';
import { selectReactions } from './reactionsSlice';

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
