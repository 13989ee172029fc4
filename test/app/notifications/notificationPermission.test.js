import { act, screen, waitFor } from '@testing-library/react-native';

import { appStateChanged } from '../../../src/redux/connection/connectionSlice';
import { watchNotificationPermission } from '../../../src/redux/notifications/notificationPermission';
import NotificationNotice from '../../../src/views/notifications/NotificationNotice';
import { createTestContext } from '../support/createTestContext';
import { createDirectConversation } from '../support/exampleData';
import { pressButton } from '../support/interactions';
import { renderInApp } from '../support/renderInApp';

const WARNING = 'Notifications are off, so unlock alerts won’t arrive.';

const startWithStatus = async (status, collections) => {
  const context = createTestContext(collections);
  context.services.permissions.setStatus('notifications', status);
  renderInApp(<NotificationNotice />, context);
  await act(async () => context.store.dispatch(watchNotificationPermission()));
  return { store: context.store, permissions: context.services.permissions };
};

test('a new user is not prompted', async () => {
  const { permissions } = await startWithStatus('notAsked');

  expect(permissions.requestedNames).toEqual([]);
});

test('a user with a chat is prompted', async () => {
  const { permissions } = await startWithStatus('notAsked', {
    conversations: [createDirectConversation()],
  });

  expect(permissions.requestedNames).toEqual(['notifications']);
});

test('the warning for a blocked permission opens the OS settings', async () => {
  const { permissions } = await startWithStatus('blocked');

  await pressButton('Turn on');

  expect(permissions.openSettingsCount).toBe(1);
});

test('the warning is removed on return from granting the permission', async () => {
  const { permissions, store } = await startWithStatus('blocked');
  expect(screen.getByText(WARNING)).toBeOnTheScreen();

  act(() => store.dispatch(appStateChanged(false)));
  permissions.setStatus('notifications', 'granted');
  act(() => store.dispatch(appStateChanged(true)));

  await waitFor(() => expect(screen.queryByText(WARNING)).not.toBeOnTheScreen());
});
