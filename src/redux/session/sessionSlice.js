import { createSlice } from '@reduxjs/toolkit';

import { deviceStateLoaded } from '../storage/deviceState';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    isRestored: false,
    user: null,
    profileError: null,
    isDeletingGuest: false,
    refusalCount: 0,
    endReason: null,
  },
  reducers: {
    authUserChanged: (state, { payload: user }) => {
      state.isRestored = true;
      state.user = user;
    },
    ownProfileFailed: (state, { payload: error }) => {
      state.profileError = error;
    },
    ownProfileRetried: state => {
      state.profileError = null;
    },
    guestDeletionStarted: state => {
      state.isDeletingGuest = true;
    },
    guestDeletionFailed: state => {
      state.isDeletingGuest = false;
    },
    /** The server refused a request in a way that suggests a revoked session or deleted account. */
    sessionRefused: state => {
      state.refusalCount += 1;
    },
    sessionEnded: (state, { payload: reason }) => {
      state.endReason = reason;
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
    selectIsGuest: ({ user }) => Boolean(user?.isAnonymous && !user.email),
    selectOwnProfileError: state => state.profileError,
    selectIsDeletingGuest: state => state.isDeletingGuest,
    selectSessionRefusalCount: state => state.refusalCount,
    selectSessionEndReason: state => state.endReason,
  },
});

export const {
  authUserChanged,
  ownProfileFailed,
  ownProfileRetried,
  guestDeletionStarted,
  guestDeletionFailed,
  sessionRefused,
  sessionEnded,
} = sessionSlice.actions;
export const {
  selectIsSessionRestored,
  selectAuthUser,
  selectUserId,
  selectIsGuest,
  selectOwnProfileError,
  selectIsDeletingGuest,
  selectSessionRefusalCount,
  selectSessionEndReason,
} = sessionSlice.selectors;
