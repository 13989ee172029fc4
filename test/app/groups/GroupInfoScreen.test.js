import { act, screen } from '@testing-library/react-native';

import { saveIsMuted } from '../../../src/firebase/conversationSettings';
import { conversationsSlice } from '../../../src/redux/conversations/conversationsSlice';
import { ANA, createGroupConversation, MIRA, YUSUF } from '../support/exampleData';
import { createRefusingCaller, pressButton, typeInto } from '../support/interactions';
import { renderSocialScreen } from '../support/renderSocialScreen';

jest.mock('../../../src/firebase/conversationSettings', () => ({
  saveIsMuted: jest.fn(async () => {}),
}));

const renderGroupInfo = (groupOverrides, options) =>
  renderSocialScreen('GroupInfo', {
    conversations: [createGroupConversation(groupOverrides)],
    ...options,
  });

test('lists the signed-in user, then the admin, then the other members', async () => {
  await renderGroupInfo({ adminId: YUSUF.id });

  const usernames = screen.getAllByText(/^@/).map(text => text.props.children);

  expect(usernames).toEqual(['@mira_2', '@yusuf', '@ana_m']);
});

test('marks the admin', async () => {
  await renderGroupInfo({ adminId: YUSUF.id });

  expect(screen.getByRole('button', { name: 'Admin' })).toHaveTextContent(/Yusuf/);
});

test('offers adding, renaming and removing only to the admin', async () => {
  await renderGroupInfo({ adminId: YUSUF.id });

  expect(screen.queryAllByRole('button', { name: /Add members|Rename|Remove/ })).toEqual([]);
});

test('removes a member after a confirmation', async () => {
  const { callFunction } = await renderGroupInfo();

  await pressButton('Remove Ana');
  await pressButton('Remove');

  expect(callFunction).toHaveBeenCalledWith('removeMember', {
    conversationId: 'group',
    userId: ANA.id,
  });
});

test('renames the group', async () => {
  const { callFunction } = await renderGroupInfo();
  await pressButton('Rename group');
  typeInto('Group name', ' Replay ');

  await pressButton('Save');

  expect(callFunction).toHaveBeenCalledWith('renameGroup', {
    conversationId: 'group',
    name: 'Replay',
  });
});

test('keeps the new name when renaming fails', async () => {
  await renderGroupInfo({}, { callFunction: createRefusingCaller('unreachable') });
  await pressButton('Rename group');
  typeInto('Group name', 'Replay');

  await pressButton('Save');

  expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Replay');
});

test('mutes the group', async () => {
  const { firebase } = await renderGroupInfo();

  await pressButton('Mute');

  expect(saveIsMuted).toHaveBeenCalledWith(firebase, MIRA.id, 'group', true);
});

test.each([
  ['a member', { adminId: ANA.id }, /including those still locked/],
  ['the admin', {}, /longest-standing member becomes the admin/],
  ['the last member', { memberIds: [MIRA.id] }, /will be deleted/],
])('tells %s the effect of leaving', async (_description, groupOverrides, expectedMessage) => {
  await renderGroupInfo(groupOverrides);

  await pressButton('Leave group');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('leaving returns to the tabs', async () => {
  const { callFunction } = await renderGroupInfo();

  await pressButton('Leave group');
  await pressButton('Leave');

  expect(callFunction).toHaveBeenCalledWith('leaveGroup', { conversationId: 'group' });
  expect(await screen.findByText('No friends yet')).toBeOnTheScreen();
});

test('tells a removed member that the group is unavailable', async () => {
  const { store } = await renderGroupInfo();

  act(() => store.dispatch(conversationsSlice.actions.documentsReceived([])));

  expect(screen.getByText('Group unavailable')).toBeOnTheScreen();
});
