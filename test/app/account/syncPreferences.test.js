import { waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import { createFakeDevice } from '../../../dev/fakes/systemFakes.js';
import { createAppContext } from '../../../src/createAppContext';
import { savePreferences, subscribeToPreferences } from '../../../src/firebase/preferences';
import { applyPreferences } from '../../../src/redux/preferences/preferenceTasks';
import {
  preferencesChanged,
  selectPreferences,
} from '../../../src/redux/preferences/preferencesSlice';
import { syncPreferences } from '../../../src/redux/preferences/syncPreferences';
import { authUserChanged } from '../../../src/redux/session/sessionSlice';
import { loadDeviceState } from '../../../src/redux/storage/deviceState';

jest.mock('../../../src/firebase/preferences');

const startApp = async (services = createFakeServices()) => {
  const { store } = createAppContext(services);
  await store.dispatch(loadDeviceState());
  store.dispatch(applyPreferences());
  store.dispatch(authUserChanged({ id: 'mira' }));
  store.dispatch(syncPreferences());
  return store;
};

const receiveFromServer = preferences =>
  subscribeToPreferences.mock.lastCall[2].onData(preferences);

const getUploadedChanges = () => savePreferences.mock.calls.map(([, , changes]) => changes);

// Firestore leaves a write pending while the device is offline.
beforeEach(() => savePreferences.mockReset().mockReturnValue(new Promise(() => {})));

test('gives an account without a language that of the device', async () => {
  await startApp(createFakeServices({ device: createFakeDevice({ languageTags: ['fr-CA'] }) }));

  receiveFromServer({});

  expect(getUploadedChanges()).toEqual([{ language: 'fr', theme: 'system' }]);
});

test('applies the preferences of the account without uploading them again', async () => {
  const store = await startApp();

  receiveFromServer({ language: 'es', theme: 'dark' });

  expect(selectPreferences(store.getState())).toMatchObject({ language: 'es', theme: 'dark' });
  expect(savePreferences).not.toHaveBeenCalled();
});

test('uploads an offline change after a restart', async () => {
  const services = createFakeServices();
  (await startApp(services)).dispatch(preferencesChanged({ theme: 'dark' }));
  savePreferences.mockClear();

  await startApp(services);

  expect(getUploadedChanges()).toEqual([{ theme: 'dark' }]);
});

test('keeps an offline change when the older value arrives after a restart', async () => {
  const services = createFakeServices();
  (await startApp(services)).dispatch(preferencesChanged({ theme: 'dark' }));
  const store = await startApp(services);

  receiveFromServer({ language: 'es', theme: 'light' });

  expect(selectPreferences(store.getState())).toMatchObject({ language: 'es', theme: 'dark' });
});

test('accepts a change from another device once its own has been uploaded', async () => {
  savePreferences.mockResolvedValue();
  const store = await startApp();
  store.dispatch(preferencesChanged({ theme: 'dark' }));
  await waitFor(() => expect(selectPreferences(store.getState()).unsyncedChanges).toBeNull());

  receiveFromServer({ language: 'en', theme: 'light' });

  expect(selectPreferences(store.getState()).theme).toBe('light');
});

test('does not pass the notification toggle or unsynced changes to the next user', async () => {
  const store = await startApp();
  store.dispatch(preferencesChanged({ areNotificationsEnabled: false }));

  store.dispatch(authUserChanged({ id: 'ana' }));

  expect(selectPreferences(store.getState())).toMatchObject({
    areNotificationsEnabled: true,
    unsyncedChanges: null,
  });
});
