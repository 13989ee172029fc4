import { createSlice } from '@reduxjs/toolkit';

import { deviceStateLoaded } from '../storage/deviceState';

export const preferencesSlice = createSlice({
  name: 'preferences',
  // A null `language` follows the device.
  initialState: { theme: 'system', language: null, areNotificationsEnabled: true },
  reducers: {
    preferencesChanged: (state, { payload: changes }) => {
      Object.assign(state, changes);
    },
  },
  extraReducers: builder =>
    builder.addCase(deviceStateLoaded, (state, { payload }) => {
      Object.assign(state, payload.preferences);
    }),
  selectors: {
    selectPreferences: state => state,
    selectThemePreference: state => state.theme,
    selectLanguagePreference: state => state.language,
    selectAreNotificationsEnabled: state => state.areNotificationsEnabled,
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const {
  selectPreferences,
  selectThemePreference,
  selectLanguagePreference,
  selectAreNotificationsEnabled,
} = preferencesSlice.selectors;
