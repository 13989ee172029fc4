import { screen } from '@testing-library/react-native';

import {
  ANA,
  createFriendship,
  createGroupConversation,
  MIRA,
  YUSUF,
} from '../support/exampleData';
import { createRefusingCaller, pressButton, pressByRole } from '../support/interactions';
import { renderSocialScreen } from '../support/renderSocialScreen';

const renderAddMembers = (memberIds, options) =>
  renderSocialScreen('AddMembers', {
    conversations: [createGroupConversation({ memberIds })],
    friendships: [createFriendship(MIRA, ANA), createFriendship(MIRA, YUSUF)],
    ...options,
  });

test('lists only friends who are not members', async () => {
  await renderAddMembers([MIRA.id, ANA.id]);

  expect(screen.getByRole('checkbox')).toHaveTextContent(/Yusuf/);
});

test('shows the empty state when every friend is a member', async () => {
  await renderAddMembers([MIRA.id, ANA.id, YUSUF.id]);

  expect(screen.getByText('No friends left to add')).toBeOnTheScreen();
});

test('adds each selected friend', async () => {
  const { callFunction } = await renderAddMembers([MIRA.id]);
  await pressByRole('checkbox', 'Ana');
  await pressByRole('checkbox', 'Yusuf');

  await pressButton('Add');

  expect(callFunction.mock.calls).toEqual([
    ['addMember', { conversationId: 'group', userId: ANA.id }],
    ['addMember', { conversationId: 'group', userId: YUSUF.id }],
  ]);
});

test('refuses to select a 51st member', async () => {
  await renderAddMembers(Array.from({ length: 49 }, (_, index) => `member${index}`));
  await pressByRole('checkbox', 'Ana');

  await pressByRole('checkbox', 'Yusuf');

  expect(await screen.findByText('Group is full (50)')).toBeOnTheScreen();
  expect(screen.getByText('50/50')).toBeOnTheScreen();
});

test.each([
  ['groupFull', 'Group is full (50)'],
  ['notAdmin', 'Only the group’s admin can do this.'],
  ['alreadyMember', 'This person is already in the group.'],
])('shows the refusal %s and keeps the selection', async (reason, expectedMessage) => {
  await renderAddMembers([MIRA.id], { callFunction: createRefusingCaller(reason) });
  await pressByRole('checkbox', 'Ana');

  await pressButton('Add');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Ana' })).toBeChecked();
});
