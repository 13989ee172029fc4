import { act, screen } from '@testing-library/react-native';

import {
  outboxItemsAdded,
  selectOutboxItem,
  uploadProgressed,
} from '../../../src/redux/outbox/outboxSlice';
import OutboxBubble from '../../../src/views/composer/OutboxBubble';
import { createTestContext } from '../support/createTestContext';
import { createDirectConversation } from '../support/exampleData';
import { pressButton } from '../support/interactions';
import { renderInApp } from '../support/renderInApp';
import { CONVERSATION_ID } from './support/renderComposer';

const renderBubble = (overrides, { isReadOnly = false } = {}) => {
  const context = createTestContext({
    conversations: [createDirectConversation(undefined, { isReadOnly })],
  });
  const item = {
    id: 'item',
    conversationId: CONVERSATION_ID,
    kind: 'text',
    text: 'A surprise',
    lock: { lockDurationSec: 3600 },
    queuedAt: Date.now(),
    status: 'queued',
    requestedAt: null,
    ...overrides,
  };
  context.store.dispatch(outboxItemsAdded([item]));
  return renderInApp(<OutboxBubble messageId="item" />, context).store;
};

test('a queued send shows "Sending…" and not its content', () => {
  renderBubble();

  expect(screen.getByText('Sending…')).toBeOnTheScreen();
  expect(screen.queryByText('A surprise')).toBeNull();
});

test('an upload shows its progress', () => {
  const store = renderBubble({ kind: 'image' });

  act(() => store.dispatch(uploadProgressed({ id: 'item', progress: 0.42 })));

  expect(screen.getByText('Uploading 42%')).toBeOnTheScreen();
});

test('a rate-limited send names the limit', () => {
  renderBubble({ reason: 'sendRateLimited' });

  expect(screen.getByText(/60 messages a minute/)).toBeOnTheScreen();
});

test.each([
  [null, /It hasn’t been sent/],
  [1, /It may already have arrived/],
])('cancelling with requestedAt %s says %s', async (requestedAt, expectedText) => {
  renderBubble({ requestedAt });

  await pressButton('Cancel sending');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a failed send shows its content and the reason', () => {
  renderBubble({ status: 'failed', reason: 'lockTooShort' });

  expect(screen.getByText('A surprise')).toBeOnTheScreen();
  expect(screen.getByText('The unlock time must be at least 5 minutes away.')).toBeOnTheScreen();
});

test('choosing a new time queues a failed send again', async () => {
  const store = renderBubble({ status: 'failed', reason: 'lockTooShort', lock: { unlockAt: 0 } });

  await pressButton('Choose a new time');
  await pressButton('Send');

  const { status, lock } = selectOutboxItem(store.getState(), 'item');
  expect(status).toBe('queued');
  expect(lock.unlockAt).toBeGreaterThan(Date.now());
});

test('a new time is not offered where it would not help', () => {
  renderBubble({ status: 'failed', reason: 'notFriends' });

  expect(screen.queryByRole('button', { name: 'Choose a new time' })).toBeNull();
});

test('editing is not offered where there is no composer', () => {
  renderBubble({ status: 'failed', reason: 'notFriends' }, { isReadOnly: true });

  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});
