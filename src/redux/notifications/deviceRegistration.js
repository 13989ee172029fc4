import { v4 as createUuid } from 'uuid';

import { deleteDevice, saveDevice } from '../../firebase/devices';
import { withTimeout } from '../../firebase/errors';
import { selectIsOnline } from '../connection/connectionSlice';
import { selectUserId } from '../session/sessionSlice';
import { getDeviceStorage } from '../storage/scopedStorage';
import { watchState } from '../watchState';
import { selectPermissionStatus } from './notificationsSlice';

const UNREGISTER_TIMEOUT_MS = 3000;

const getOrCreateDeviceId = async services => {
  const deviceStorage = getDeviceStorage(services);
  const deviceId = (await deviceStorage.read('deviceId')) ?? createUuid();
  await deviceStorage.write('deviceId', deviceId);
  return deviceId;
};

const registerDevice =
  userId =>
  async (_dispatch, getState, { services, firebase }) => {
    const pushToken = await services.pushService.register();
    if (!pushToken) {
      return;
    }
    const deviceId = await getOrCreateDeviceId(services);
    if (selectUserId(getState()) === userId) {
      await saveDevice(firebase, userId, deviceId, {
        pushToken,
        platform: services.device.platform,
      });
    }
  };

/** Saves the push token in each session in which notifications are permitted. */
export const watchDeviceRegistration = () => (dispatch, getState) =>
  dispatch(
    watchState(
      state => selectPermissionStatus(state) === 'granted',
      isGranted => isGranted && dispatch(registerDevice(selectUserId(getState()))),
    ),
  );

/** Removes this device's push token, unless the server is unreachable or exceeds the timeout. */
export const unregisterDevice =
  () =>
  async (_dispatch, getState, { services, firebase }) => {
    const deviceId = await getDeviceStorage(services).read('deviceId');
    if (deviceId && selectIsOnline(getState())) {
      const deletion = deleteDevice(firebase, selectUserId(getState()), deviceId);
      await withTimeout(deletion, UNREGISTER_TIMEOUT_MS).catch(() => {});
    }
  };
