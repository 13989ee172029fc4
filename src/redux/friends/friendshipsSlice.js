import { createSelector } from '@reduxjs/toolkit';

import { selectUserId } from '../session/sessionSlice';
import { createSyncedSlice } from '../sync/createSyncedSlice';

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
