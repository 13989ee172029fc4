import { createSlice } from '@reduxjs/toolkit';

import { selectUserId } from '../session/sessionSlice';
import { userCacheLoaded } from '../sync/createSyncedSlice';

const storeProfiles = (state, profiles) =>
  profiles.forEach(profile => {
    state.byId[profile.id] = profile;
  });

export const profilesSlice = createSlice({
  name: 'profiles',
  initialState: { byId: {} },
  reducers: {
    profilesReceived: (state, { payload: profiles }) => storeProfiles(state, profiles),
  },
  extraReducers: builder =>
    builder.addCase(userCacheLoaded, (state, { payload: { profiles = [] } }) =>
      storeProfiles(state, profiles),
    ),
});

export const { profilesReceived } = profilesSlice.actions;

export const selectProfilesById = state => state.profiles.byId;

export const selectProfileById = (state, userId) => state.profiles.byId[userId];

/** Undefined until it is known, and `{ isDeleted: true }` while the user has no profile. */
export const selectOwnProfile = state => selectProfileById(state, selectUserId(state));
