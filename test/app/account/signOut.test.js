import { subscribeToAuthUser } from '../../../src/firebase/auth';
import { storeProfiles } from '../../../src/redux/profiles/profileThunks';
import { runSessions } from '../../../src/redux/session/runSessions';
import { createTestContext } from '../support/createTestContext';
import { ANA } from '../support/exampleData';

jest.mock('../../../src/firebase/auth');
jest.mock('../../../src/redux/session/sessionTasks', () => ({
  SESSION_TASKS: [require('../../../src/redux/sync/userCache').persistUserCache],
}));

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
