import { waitFor } from '@testing-library/react-native';

import { activateAccount, signOutOfAuth } from '../../../src/firebase/auth';
import { storeProfiles } from '../../../src/redux/profiles/profileThunks';
import {
  authUserChanged,
  selectSessionEndReason,
  sessionRefused,
} from '../../../src/redux/session/sessionSlice';
import { replaceGuest } from '../../../src/redux/session/signInThunks';
import { watchAccount } from '../../../src/redux/session/watchAccount';
import { createTestContext } from '../support/createTestContext';
import { MIRA } from '../support/exampleData';

jest.mock('../../../src/firebase/auth');

const LINKED_USER = { id: MIRA.id, email: 'mira@example.com', isAnonymous: false };
const DELETED_PROFILE = { id: MIRA.id, isDeleted: true, deletedAt: 1 };

const startWatching = () => {
  const context = createTestContext({ callFunction: jest.fn().mockResolvedValue({}) });
  context.store.dispatch(watchAccount());
  return context;
};

beforeEach(() => {
  jest.clearAllMocks();
});

test('signs out when the account is deleted', async () => {
  const { store } = startWatching();

  store.dispatch(storeProfiles([DELETED_PROFILE]));

  expect(signOutOfAuth).toHaveBeenCalled();
  await waitFor(() => expect(selectSessionEndReason(store.getState())).toBe('accountDeleted'));
});

test('stays signed in while the user has no profile yet', () => {
  const { store } = startWatching();

  store.dispatch(storeProfiles([{ ...DELETED_PROFILE, deletedAt: null }]));

  expect(signOutOfAuth).not.toHaveBeenCalled();
});

test('signs out when the server confirms that the session is revoked', async () => {
  const { store, callFunction } = startWatching();
  callFunction.mockRejectedValue({ reason: 'sessionRevoked' });

  store.dispatch(sessionRefused());

  await waitFor(() => expect(selectSessionEndReason(store.getState())).toBe('sessionRevoked'));
});

test('stays signed in when a refusal cannot be confirmed', async () => {
  const { store, callFunction } = startWatching();
  callFunction.mockRejectedValue({ reason: 'unreachable' });

  store.dispatch(sessionRefused());
  await jest.runOnlyPendingTimersAsync();

  expect(signOutOfAuth).not.toHaveBeenCalled();
});

test('repeats a lost syncAccountStatus call after a guest adds an address', async () => {
  const { store, callFunction } = startWatching();
  callFunction.mockRejectedValueOnce({ reason: 'timeout' });

  store.dispatch(authUserChanged(LINKED_USER));
  await jest.runAllTimersAsync();

  expect(callFunction.mock.calls).toEqual([['syncAccountStatus'], ['syncAccountStatus']]);
});

test('repairs an outdated guest status at start', () => {
  const { store, callFunction } = createTestContext({
    callFunction: jest.fn().mockResolvedValue({}),
  });
  store.dispatch(authUserChanged(LINKED_USER));

  store.dispatch(watchAccount());

  expect(callFunction).toHaveBeenCalledWith('syncAccountStatus');
});

test('does not sign out for the guest that an account switch deletes', async () => {
  const { store, callFunction } = startWatching();
  callFunction.mockImplementation(async () => store.dispatch(storeProfiles([DELETED_PROFILE])));

  await store.dispatch(replaceGuest({ id: 'ana' }));

  expect(signOutOfAuth).not.toHaveBeenCalled();
  expect(activateAccount).toHaveBeenCalled();
});
