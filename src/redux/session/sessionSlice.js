import { createSlice } from '@reduxjs/toolkit';

import { deviceStateLoaded } from '../storage/deviceState';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { isRestored: false, user: null, profileError: null },
  reducers: {
    authUserChanged: (state, { payload: user }) => {
      state.isRestored = true;
      state.user = user;
    },
    ownProfileFailed: (state, { payload: error }) => {
      state.profileError = error;
    },
  },
  extraReducers: builder =>
    // Firebase Auth contacts the server before it reports a stored user, so the app starts from
    // its own copy.
    builder.addCase(deviceStateLoaded, (state, { payload: { user } }) => {
      state.isRestored = Boolean(user);
      state.user = user ?? null;
    }),
  selectors: {
    selectIsSessionRestored: state => state.isRestored,
    selectAuthUser: state => state.user,
    selectUserId: state => state.user?.id ?? null,
    selectOwnProfileError: state => state.profileError,
  },
});

export const { authUserChanged, ownProfileFailed } = sessionSlice.actions;
export const { selectIsSessionRestored, selectAuthUser, selectUserId, selectOwnProfileError } =
  sessionSlice.selectors;
