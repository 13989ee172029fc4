import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true, isForeground: true },
  reducers: {
    networkChanged: (state, { payload: isOnline }) => {
      state.isOnline = isOnline;
    },
    appStateChanged: (state, { payload: isForeground }) => {
      state.isForeground = isForeground;
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectIsForeground: state => state.isForeground,
    selectIsActive: state => state.isOnline && state.isForeground,
  },
});

export const { networkChanged, appStateChanged } = connectionSlice.actions;
export const { selectIsOnline, selectIsForeground, selectIsActive } = connectionSlice.selectors;
