import { createSlice } from '@reduxjs/toolkit';

import { authUserChanged } from '../session/sessionSlice';
import { deviceStateLoaded } from '../storage/deviceState';

// The theme and the language stay on the device after a sign-out; these fields do not.
const INITIAL_USER_STATE = { userId: null, areNotificationsEnabled: true, unsyncedChanges: null };

export const preferencesSlice = createSlice({
  name: 'preferences',
  // A null `language` follows the device.
  initialState: { theme: 'system', language: null, ...INITIAL_USER_STATE },
  reducers: {
    preferencesChanged: (state, { payload: changes }) => {
      Object.assign(state, changes);
      state.unsyncedChanges = { ...state.unsyncedChanges, ...changes };
    },
    preferencesReceived: (state, { payload: accountPreferences }) => {
      Object.assign(state, { ...accountPreferences, ...state.unsyncedChanges });
    },
    preferencesSynced: state => {
      state.unsyncedChanges = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(deviceStateLoaded, (state, { payload }) => {
        Object.assign(state, payload.preferences);
      })
      .addCase(authUserChanged, (state, { payload: user }) => {
        const userId = user?.id ?? null;
        if (userId !== state.userId) {
          Object.assign(state, INITIAL_USER_STATE, { userId });
        }
      }),
  selectors: {
    selectPreferences: state => state,
    selectThemePreference: state => state.theme,
    selectLanguagePreference: state => state.language,
    selectAreNotificationsEnabled: state => state.areNotificationsEnabled,
    selectUnsyncedPreferences: state => state.unsyncedChanges,
  },
});

export const { preferencesChanged, preferencesReceived, preferencesSynced } =
  preferencesSlice.actions;
export const {
  selectPreferences,
  selectThemePreference,
  selectLanguagePreference,
  selectAreNotificationsEnabled,
  selectUnsyncedPreferences,
} = preferencesSlice.selectors;
