import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import { signOutOfAuth } from '../../../src/firebase/auth';
import { networkChanged } from '../../../src/redux/connection/connectionSlice';
import { permissionsChecked } from '../../../src/redux/notifications/notificationsSlice';
import { outboxItemsAdded } from '../../../src/redux/outbox/outboxSlice';
import { preferencesChanged } from '../../../src/redux/preferences/preferencesSlice';
import PrivacyScreen from '../../../src/views/settings/PrivacyScreen';
import SettingsScreen from '../../../src/views/settings/SettingsScreen';
import { createTestContext } from '../support/createTestContext';
import { ANA } from '../support/exampleData';
import { pressButton, pressByRole, typeInto } from '../support/interactions';
import { renderScreen } from '../support/renderInApp';

jest.mock('../../../src/firebase/auth');

beforeEach(() => {
  signOutOfAuth.mockClear();
});

test('warns a guest that signing out loses their chats', async () => {
  renderScreen(SettingsScreen, createTestContext());

  await pressButton(/Sign out/);

  expect(await screen.findByText('Sign out and lose your chats?')).toBeOnTheScreen();
  expect(signOutOfAuth).not.toHaveBeenCalled();
});

test('tells an offline guest that signing out does not free their username', async () => {
  const context = createTestContext();
  context.store.dispatch(networkChanged(false));
  renderScreen(SettingsScreen, context);

  await pressButton(/Sign out/);

  expect(await screen.findByText(/your username stays taken/)).toBeOnTheScreen();
});

test('warns that signing out loses unsent messages', async () => {
  const context = createTestContext({ user: ANA });
  const items = ['queued', 'failed', 'cancelled'].map(status => ({ id: status, status }));
  context.store.dispatch(outboxItemsAdded(items));
  renderScreen(SettingsScreen, context);

  await pressButton(/Sign out/);

  expect(await screen.findByText(/2 messages haven’t been sent/)).toBeOnTheScreen();
});

test('does not allow deletion with another username', async () => {
  renderScreen(SettingsScreen, createTestContext());
  await pressButton(/Delete my data/);

  typeInto('Username', 'mira');

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

test('stays signed in and shows the cause when the deletion fails', async () => {
  const callFunction = jest.fn().mockRejectedValue({ reason: 'unreachable' });
  renderScreen(SettingsScreen, createTestContext({ callFunction }));
  await pressButton(/Delete my data/);
  typeInto('Username', ' @Mira_2 ');

  await pressButton('Delete everything');

  expect(await screen.findByText(/Can’t reach Tillthen/)).toBeOnTheScreen();
  expect(signOutOfAuth).not.toHaveBeenCalled();
});

test('asks for the permission when notifications are turned on', async () => {
  const context = createTestContext();
  context.store.dispatch(preferencesChanged({ areNotificationsEnabled: false }));
  context.store.dispatch(permissionsChecked({ permissionStatus: 'notAsked' }));
  renderScreen(SettingsScreen, context);

  await pressByRole('switch', /Notifications/);

  expect(context.services.permissions.requestedNames).toEqual(['notifications']);
});

test('copies the address of the operator on a device without a mail app', async () => {
  const services = createFakeServices({ links: { openUrl: () => Promise.reject(new Error()) } });
  renderScreen(PrivacyScreen, createTestContext({ services }));

  await pressButton('Write an email');

  expect(services.clipboard.copiedTexts).toEqual([services.config.operatorEmail]);
});
