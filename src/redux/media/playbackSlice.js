import { createSlice } from '@reduxjs/toolkit';

/** The device has one audio player, and `ownerId` identifies the view that controls it. */
export const playbackSlice = createSlice({
  name: 'playback',
  initialState: { ownerId: null },
  reducers: {
    playerOwnerChanged: (state, { payload: ownerId }) => {
      state.ownerId = ownerId;
    },
  },
  selectors: {
    selectPlayerOwnerId: state => state.ownerId,
  },
});

export const { playerOwnerChanged } = playbackSlice.actions;
export const { selectPlayerOwnerId } = playbackSlice.selectors;
