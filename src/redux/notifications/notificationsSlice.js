import { createSlice } from '@reduxjs/toolkit';

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: { permissionStatus: null, exactAlarmStatus: null, banner: null },
  reducers: {
    permissionsChecked: (state, { payload: statuses }) => {
      Object.assign(state, statuses);
    },
    bannerRequested: (state, { payload: notification }) => {
      state.banner = notification;
    },
    bannerDismissed: (state, { payload: id }) => {
      if (state.banner?.id === id) {
        state.banner = null;
      }
    },
  },
  selectors: {
    selectPermissionStatus: state => state.permissionStatus,
    selectExactAlarmStatus: state => state.exactAlarmStatus,
    selectBanner: state => state.banner,
  },
});

export const { permissionsChecked, bannerRequested, bannerDismissed } = notificationsSlice.actions;
export const { selectPermissionStatus, selectExactAlarmStatus, selectBanner } =
  notificationsSlice.selectors;
