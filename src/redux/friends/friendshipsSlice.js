import { createSelector } from '@reduxjs/toolkit';

import { getPairId } from '../../../functions/shared/ids.js';
import { selectUserId } from '../session/sessionSlice';
import { createSyncedSlice } from '../sync/createSyncedSlice';
import { selectIsUserBlocked } from './blocksSlice';

export const friendshipsSlice = createSyncedSlice('friendships');

export const selectFriendshipsCollection = state => state.friendships;

const getRelationship = (friendship, userId) => {
  if (friendship.state === 'accepted') {
    return 'friend';
  }
  return friendship.requesterId === userId ? 'outgoingRequest' : 'incomingRequest';
};

const createUserIdsSelector = relationship =>
  createSelector([state => state.friendships.list, selectUserId], (friendships, userId) =>
    friendships
      .filter(friendship => getRelationship(friendship, userId) === relationship)
      .map(({ userIds }) => userIds.find(otherUserId => otherUserId !== userId)),
  );

export const selectFriendIds = createUserIdsSelector('friend');
export const selectIncomingRequestUserIds = createUserIdsSelector('incomingRequest');
export const selectOutgoingRequestUserIds = createUserIdsSelector('outgoingRequest');

/** Returns self, blocked, friend, incomingRequest, outgoingRequest or none. */
export const selectRelationship = (state, otherUserId) => {
  const userId = selectUserId(state);
  if (otherUserId === userId) {
    return 'self';
  }
  if (selectIsUserBlocked(state, otherUserId)) {
    return 'blocked';
  }
  const friendship = state.friendships.byId[getPairId(userId, otherUserId)];
  return friendship ? getRelationship(friendship, userId) : 'none';
};
