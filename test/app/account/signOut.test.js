import { signOutOfAuth, subscribeToAuthUser } from '../../../src/firebase/auth';
import { deleteDevice } from '../../../src/firebase/devices';
import { networkChanged } from '../../../src/redux/connection/connectionSlice';
import { storeProfiles } from '../../../src/redux/profiles/profileThunks';
import { runSessions } from '../../../src/redux/session/runSessions';
import { selectSessionEndReason } from '../../../src/redux/session/sessionSlice';
import { signOut } from '../../../src/redux/session/sessionThunks';
import { watchAccount } from '../../../src/redux/session/watchAccount';
import { getDeviceStorage } from '../../../src/redux/storage/scopedStorage';
import { createTestContext } from '../support/createTestContext';
import { ANA, MIRA } from '../support/exampleData';
import { createRefusingCaller } from '../support/interactions';

jest.mock('../../../src/firebase/auth');
jest.mock('../../../src/firebase/devices');
jest.mock('../../../src/redux/session/sessionTasks', () => ({
  SESSION_TASKS: [require('../../../src/redux/sync/userCache').persistUserCache],
}));

beforeEach(() => jest.clearAllMocks());

describe('a guest', () => {
  test('is deleted on the server, then signed out', async () => {
    const { store, callFunction } = createTestContext({ user: MIRA });

    await store.dispatch(signOut());

    expect(callFunction).toHaveBeenCalledWith('deleteMyData', { username: 'mira_2' }, {});
    expect(signOutOfAuth).toHaveBeenCalledTimes(1);
  });

  test('stays signed in when the deletion fails', async () => {
    const callFunction = createRefusingCaller('timeout');
    const { store } = createTestContext({ user: MIRA, callFunction });

    await expect(store.dispatch(signOut())).rejects.toMatchObject({ reason: 'timeout' });

    expect(signOutOfAuth).not.toHaveBeenCalled();
  });

  test('gets no notice that the account was deleted', async () => {
    const { store, callFunction } = createTestContext({ user: MIRA });
    store.dispatch(watchAccount());
    callFunction.mockImplementation(async () =>
      store.dispatch(storeProfiles([{ id: MIRA.id, isDeleted: true, deletedAt: 1 }])),
    );

    await store.dispatch(signOut());

    expect(selectSessionEndReason(store.getState())).toBeNull();
  });

  test('signs out without a request while offline', async () => {
    const { store, callFunction } = createTestContext({ user: MIRA });
    store.dispatch(networkChanged(false));

    await store.dispatch(signOut());

    expect(callFunction).not.toHaveBeenCalled();
    expect(signOutOfAuth).toHaveBeenCalledTimes(1);
  });
});

describe('a user with an account', () => {
  test('is not deleted', async () => {
    const { store, callFunction } = createTestContext({ user: ANA });

    await store.dispatch(signOut());

    expect(callFunction).not.toHaveBeenCalled();
    expect(signOutOfAuth).toHaveBeenCalledTimes(1);
  });

  test('signs out after 3 s when removing the push token gets no response', async () => {
    const { store, services } = createTestContext({ user: ANA });
    await getDeviceStorage(services).write('deviceId', 'device');
    deleteDevice.mockReturnValue(new Promise(() => {}));

    store.dispatch(signOut());
    await jest.advanceTimersByTimeAsync(3000);

    expect(signOutOfAuth).toHaveBeenCalledTimes(1);
  });
});

test('stores nothing for a user after they have signed out', async () => {
  const { store, services } = createTestContext();
  store.dispatch(runSessions());
  await jest.runAllTimersAsync();
  store.dispatch(storeProfiles([ANA]));
  await jest.runAllTimersAsync();
  const [, reportAuthUser] = subscribeToAuthUser.mock.lastCall;

  reportAuthUser(null);
  await jest.runAllTimersAsync();

  expect((await services.storage.getAllKeys()).filter(key => key.startsWith('users/'))).toEqual([]);
});
