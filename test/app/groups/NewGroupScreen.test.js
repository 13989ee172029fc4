import { screen } from '@testing-library/react-native';

import { ANA, createFriendship, MIRA, YUSUF } from '../support/exampleData';
import { createRefusingCaller, pressButton, pressByRole, typeInto } from '../support/interactions';
import { renderSocialScreen } from '../support/renderSocialScreen';

const LEA = { ...ANA, id: 'lea', username: 'octopus', displayName: 'Léa' };

const renderNewGroup = options =>
  renderSocialScreen('NewGroup', {
    profiles: [MIRA, ANA, LEA, YUSUF],
    friendships: [ANA, LEA, YUSUF].map(friend => createFriendship(MIRA, friend)),
    ...options,
  });

const fillForm = async name => {
  typeInto('Group name', name);
  await pressByRole('checkbox', 'Ana');
};

test('the counter includes the creator', async () => {
  await renderNewGroup();

  await pressByRole('checkbox', 'Ana');

  expect(screen.getByText('2/50')).toBeOnTheScreen();
});

test.each([' LEA', '@octo'])('the filter %j finds Léa only', async filterText => {
  await renderNewGroup();

  typeInto('Search friends', filterText);

  expect(screen.getByRole('checkbox')).toHaveTextContent(/Léa/);
});

test('filtering keeps the selection', async () => {
  await renderNewGroup();
  await pressByRole('checkbox', 'Ana');

  typeInto('Search friends', 'yus');

  expect(screen.getByRole('button', { name: 'Remove Ana' })).toBeOnTheScreen();
});

test('needs at least one friend', async () => {
  await renderNewGroup();

  typeInto('Group name', 'Cup final');

  expect(screen.getByRole('button', { name: 'Create' })).toBeDisabled();
});

test.each([
  [' \u200B ', 'Give the group a name.'],
  ['x'.repeat(41), 'Keep the name to 40 characters.'],
])('refuses the name %j', async (name, expectedMessage) => {
  const { callFunction } = await renderNewGroup();
  await fillForm(name);

  await pressButton('Create');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(callFunction).not.toHaveBeenCalled();
});

test('creates the group and opens it', async () => {
  const callFunction = jest.fn().mockResolvedValue({ conversationId: 'created' });
  await renderNewGroup({ callFunction });
  await fillForm(' ⚽ Cup final ');

  await pressButton('Create');

  expect(callFunction).toHaveBeenCalledWith('createGroup', {
    name: '⚽ Cup final',
    memberIds: [ANA.id],
    requestId: expect.any(String),
  });
  expect(screen.getByText('Conversation created')).toBeOnTheScreen();
});

test('keeps the form after a refusal', async () => {
  await renderNewGroup({ callFunction: createRefusingCaller('notFriends') });
  await fillForm('Cup final');

  await pressButton('Create');

  expect(await screen.findByText('This person isn’t one of your friends.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Cup final');
  expect(screen.getByRole('checkbox', { name: 'Ana' })).toBeChecked();
});

test('going back discards a typed name only after a confirmation', async () => {
  await renderNewGroup();
  typeInto('Group name', 'Cup final');

  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByText('3 friends')).toBeOnTheScreen();
});

test('shows the empty state without friends', async () => {
  await renderNewGroup({ friendships: [] });

  expect(screen.getByText('Groups start with friends')).toBeOnTheScreen();
});

test('shows the name error when the form is submitted during filtering', async () => {
  await renderNewGroup();
  typeInto('Search friends', 'ana');
  await pressByRole('checkbox', 'Ana');

  await pressButton('Create');

  expect(screen.getByText('Give the group a name.')).toBeOnTheScreen();
});
