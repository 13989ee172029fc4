import { act, screen } from '@testing-library/react-native';

import { networkChanged } from '../../../src/redux/connection/connectionSlice';
import { PROFILE_TIMEOUT_MS } from '../../../src/views/friends/ProfileLoadingState';
import ProfileSheet from '../../../src/views/friends/ProfileSheet';
import { createTestContext } from '../support/createTestContext';
import { ANA, createFriendship, MIRA } from '../support/exampleData';
import { advanceTime, createRefusingCaller, pressButton } from '../support/interactions';
import { renderInApp } from '../support/renderInApp';

jest.mock('../../../src/firebase/profiles', () => ({ subscribeToProfile: () => () => {} }));

const FRIENDS_WITH_ANA = { friendships: [createFriendship(MIRA, ANA)] };
const ACTION_NAMES = [
  'Message',
  'Send request',
  'Cancel request',
  'Decline',
  'Accept',
  'Unblock',
  'Unfriend',
  'Block',
  'Report',
];

const renderSheet = async (userId, options) => {
  const context = renderInApp(
    <ProfileSheet userId={userId} onClose={jest.fn()} />,
    createTestContext(options),
  );
  await screen.findByLabelText('Profile');
  return context;
};

const listActionNames = () => ACTION_NAMES.filter(name => screen.queryByRole('button', { name }));

test.each([
  ['a friend', FRIENDS_WITH_ANA, ['Message', 'Unfriend', 'Block', 'Report']],
  ['a non-friend', {}, ['Send request', 'Block', 'Report']],
  [
    'a requester',
    { friendships: [createFriendship(ANA, MIRA, 'pending')] },
    ['Decline', 'Accept', 'Block', 'Report'],
  ],
  [
    'an addressee',
    { friendships: [createFriendship(MIRA, ANA, 'pending')] },
    ['Cancel request', 'Block', 'Report'],
  ],
  ['a blocked user', { blocks: [{ id: ANA.id }] }, ['Unblock', 'Report']],
  ['a deleted user', { profiles: [MIRA, { id: ANA.id, isDeleted: true }] }, []],
])('offers the actions for %s', async (_description, options, expectedNames) => {
  await renderSheet(ANA.id, options);

  expect(listActionNames()).toEqual(expectedNames);
});

test('offers no friend action for the signed-in user', async () => {
  await renderSheet(MIRA.id);

  expect(listActionNames()).toEqual([]);
});

test.each(['Unfriend', 'Block'])('%s asks for a confirmation', async actionName => {
  const { callFunction } = await renderSheet(ANA.id, FRIENDS_WITH_ANA);

  await pressButton(actionName);

  expect(screen.getByText(`${actionName} Ana?`)).toBeOnTheScreen();
  expect(callFunction).not.toHaveBeenCalled();
});

test.each([
  ['Unfriend', 'removeFriend'],
  ['Block', 'blockUser'],
])('confirming %s calls %s', async (actionName, expectedCallable) => {
  const { callFunction } = await renderSheet(ANA.id, FRIENDS_WITH_ANA);
  await pressButton(actionName);

  await pressButton(actionName);

  expect(callFunction).toHaveBeenCalledWith(expectedCallable, { userId: ANA.id });
});

test('returns to the profile when a confirmation is cancelled', async () => {
  await renderSheet(ANA.id, FRIENDS_WITH_ANA);
  await pressButton('Block');

  await pressButton('Cancel');

  expect(screen.getByText('@ana_m')).toBeOnTheScreen();
});

test('explains a request within 24 hours of a decline', async () => {
  await renderSheet(ANA.id, { callFunction: createRefusingCaller('friendRequestCooldown') });

  await pressButton('Send request');

  expect(await screen.findByText(/wait 24 hours/)).toBeOnTheScreen();
});

test('explains that an unknown profile needs a connection', async () => {
  const { store } = await renderSheet('unknown');

  act(() => store.dispatch(networkChanged(false)));

  expect(screen.getByText(/as soon as you’re back online/)).toBeOnTheScreen();
});

test('offers a retry when the profile does not load within the timeout', async () => {
  await renderSheet('unknown');

  await advanceTime(PROFILE_TIMEOUT_MS);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
