import { createSelector } from '@reduxjs/toolkit';

import { createSyncedSlice } from '../sync/createSyncedSlice';

export const blocksSlice = createSyncedSlice('blocks');

export const selectBlocksCollection = state => state.blocks;

export const selectBlocksByUserId = state => state.blocks.byId;

export const selectIsUserBlocked = (state, userId) => userId in selectBlocksByUserId(state);

export const selectBlockedUserIds = createSelector([selectBlocksByUserId], blocksByUserId =>
  Object.keys(blocksByUserId),
);
