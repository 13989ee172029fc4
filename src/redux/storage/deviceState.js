import { createAction } from '@reduxjs/toolkit';

import { getDeviceStorage, STORAGE_FORMAT_VERSION } from './scopedStorage';

/** Carries the stored `preferences` and the last signed-in `user`; either may be undefined. */
export const deviceStateLoaded = createAction('storage/deviceStateLoaded');

export const loadDeviceState =
  () =>
  async (dispatch, _getState, { services, serverClock }) => {
    const deviceStorage = getDeviceStorage(services);
    const { formatVersion, serverOffsetMs, preferences, user } = await deviceStorage.readMany([
      'formatVersion',
      'serverOffsetMs',
      'preferences',
      'user',
    ]);
    if (formatVersion === undefined) {
      await deviceStorage.write('formatVersion', STORAGE_FORMAT_VERSION);
    }
    serverClock.setOffset(serverOffsetMs ?? 0);
    dispatch(deviceStateLoaded({ preferences, user }));
  };
