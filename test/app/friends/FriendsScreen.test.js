import { act, screen, within } from '@testing-library/react-native';

import { networkChanged } from '../../../src/redux/connection/connectionSlice';
import { ANA, createFriendship, MIRA, YUSUF } from '../support/exampleData';
import { createRefusingCaller, pressButton, pressByRole } from '../support/interactions';
import { renderSocialScreen } from '../support/renderSocialScreen';

const REQUEST_FROM_ANA = createFriendship(ANA, MIRA, 'pending');
const REQUEST_TO_YUSUF = createFriendship(MIRA, YUSUF, 'pending');

const openTab = async (name, options) => {
  const context = await renderSocialScreen('Main', options);
  await pressByRole('tab', name);
  return context;
};

test('sorts friends by name, ignoring case and accents', async () => {
  const elodie = { ...ANA, id: 'elodie', username: 'elo', displayName: 'élodie' };
  const friends = [YUSUF, elodie, ANA];

  await renderSocialScreen('Main', {
    profiles: [MIRA, ...friends],
    friendships: friends.map(friend => createFriendship(MIRA, friend)),
  });

  const usernames = screen.getAllByText(/^@/).map(text => text.props.children);
  expect(usernames).toEqual(['@ana_m', '@elo', '@yusuf']);
});

test('shows the empty state without friends', async () => {
  await renderSocialScreen('Main');

  expect(screen.getByText('No friends yet')).toBeOnTheScreen();
});

test('keeps the friends on screen while offline', async () => {
  const { store } = await renderSocialScreen('Main', {
    friendships: [createFriendship(MIRA, ANA)],
  });

  act(() => store.dispatch(networkChanged(false)));

  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByText('Ana')).toBeOnTheScreen();
});

test('the Message button opens the direct chat', async () => {
  await renderSocialScreen('Main', { friendships: [createFriendship(MIRA, ANA)] });

  await pressButton('Message, Ana');

  expect(screen.getByText('Conversation ana_mira')).toBeOnTheScreen();
});

test('the badge counts only incoming requests', async () => {
  await renderSocialScreen('Main', { friendships: [REQUEST_FROM_ANA, REQUEST_TO_YUSUF] });

  const tab = screen.getByRole('tab', { name: 'Requests' });

  expect(within(tab).getByText('1')).toBeOnTheScreen();
});

test('accepting a request opens the direct chat', async () => {
  const callFunction = jest.fn().mockResolvedValue({ conversationId: 'ana_mira' });
  await openTab('Requests', { friendships: [REQUEST_FROM_ANA], callFunction });

  await pressButton('Accept, Ana');

  expect(callFunction).toHaveBeenCalledWith('acceptFriendRequest', { userId: ANA.id });
  expect(screen.getByText('Conversation ana_mira')).toBeOnTheScreen();
});

test('accepting a cancelled request shows the reason', async () => {
  const callFunction = createRefusingCaller('friendRequestNotFound');
  await openTab('Requests', { friendships: [REQUEST_FROM_ANA], callFunction });

  await pressButton('Accept, Ana');

  expect(await screen.findByText('This request is no longer open.')).toBeOnTheScreen();
});

test.each([
  ['Decline, Ana', 'declineFriendRequest', ANA.id],
  ['Cancel request, Yusuf', 'cancelFriendRequest', YUSUF.id],
])('"%s" calls %s', async (buttonName, expectedCallable, userId) => {
  const { callFunction } = await openTab('Requests', {
    friendships: [REQUEST_FROM_ANA, REQUEST_TO_YUSUF],
  });

  await pressButton(buttonName);

  expect(callFunction).toHaveBeenCalledWith(expectedCallable, { userId });
});

test('unblocks a user from the Blocked tab', async () => {
  const { callFunction } = await openTab('Blocked', { blocks: [{ id: ANA.id }] });

  await pressButton('Unblock, Ana');

  expect(callFunction).toHaveBeenCalledWith('unblockUser', { userId: ANA.id });
});

test('the profile sheet does not return when a navigation closes its confirmation', async () => {
  const { navigate } = await renderSocialScreen('Main', {
    friendships: [createFriendship(MIRA, ANA)],
  });
  await pressButton('@ana_m');
  await pressButton('Block');

  await navigate('Conversation');

  expect(screen.getByText('Conversation group')).toBeOnTheScreen();
});
