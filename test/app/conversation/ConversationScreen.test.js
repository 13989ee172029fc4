import { screen } from '@testing-library/react-native';

import { networkChanged } from '../../../src/redux/connection/connectionSlice';
import { conversationsSlice } from '../../../src/redux/conversations/conversationsSlice';
import {
  ANA,
  createDirectConversation,
  createGroupConversation,
  createReceipt,
  MIRA,
  YUSUF,
} from '../support/exampleData';
import {
  createLockedMessage,
  createReaction,
  createUnlockedMessage,
} from './support/exampleMessages';
import { advanceTime, renderConversation, showMessages } from './support/renderConversation';

const createGroupMessage = (text, overrides) =>
  createUnlockedMessage(text, { conversationId: 'group', ...overrides });

const renderGroup = options =>
  renderConversation({ conversation: createGroupConversation(), ...options });

test('an empty chat says what to do', async () => {
  await renderConversation();

  expect(screen.getByText('No messages yet')).toBeOnTheScreen();
});

test('messages stay visible offline, below a notice', async () => {
  const { dispatch } = await renderConversation({ messages: [createUnlockedMessage('Hi')] });

  dispatch(networkChanged(false));

  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByText('Hi')).toBeOnTheScreen();
});

test('a notice replaces the composer after unfriending', async () => {
  await renderConversation({ conversation: createDirectConversation(ANA, { isReadOnly: true }) });

  expect(screen.getByText(/You and Ana are no longer friends/)).toBeOnTheScreen();
  expect(screen.queryByPlaceholderText('Message')).toBeNull();
});

test('the direct chat with a blocked user stays readable', async () => {
  await renderConversation({
    conversation: createDirectConversation(ANA, { isReadOnly: true }),
    blocks: [{ id: ANA.id }],
    messages: [createUnlockedMessage('Hi')],
  });

  expect(screen.getByText('Hi')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Unblock' })).toBeOnTheScreen();
});

test('the chat of a removed member closes with a notice', async () => {
  const { dispatch } = await renderGroup();

  dispatch(conversationsSlice.actions.documentsReceived([]));
  await advanceTime(500);

  expect(screen.getByText('Chat list')).toBeOnTheScreen();
  expect(screen.getByText('You’re no longer in this chat.')).toBeOnTheScreen();
});

test('a chat that never arrives is reported as unavailable', async () => {
  await renderConversation({ conversations: [] });

  await advanceTime(10000);

  expect(screen.getByText('This chat isn’t available')).toBeOnTheScreen();
});

test('a group names the sender once for a run', async () => {
  await renderGroup({
    messages: [createGroupMessage('One', { id: 'one' }), createGroupMessage('Two', { id: 'two' })],
  });

  expect(screen.getAllByText('Ana')).toHaveLength(1);
});

test('the message of a deleted account is from "Deleted user"', async () => {
  await renderGroup({
    profiles: [MIRA, { id: ANA.id, isDeleted: true }],
    messages: [{ ...createGroupMessage(''), state: 'deleted', content: null }],
  });

  expect(screen.getByText('Deleted user')).toBeOnTheScreen();
});

test('markup in a message is shown as typed', async () => {
  const text = '<b>{{count}}</b> $t(common.you)';

  await renderConversation({ messages: [createUnlockedMessage(text)] });

  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.getByLabelText(text, { exact: false })).toBeOnTheScreen();
});

test('a message takes its own text direction', async () => {
  await renderConversation({ messages: [createUnlockedMessage('مرحبا')] });

  expect(screen.getByText('مرحبا')).toHaveStyle({ writingDirection: 'rtl' });
});

test('the unread divider stays after its messages are seen', async () => {
  const message = createLockedMessage();
  await renderConversation({ messages: [message], pendingReceipts: [createReceipt(message)] });

  showMessages(message);

  expect(screen.getByText('1 unread message')).toBeOnTheScreen();
});

test('a pill points to a message that unlocked above the viewport', async () => {
  const older = createUnlockedMessage('Older', { id: 'older', createdAt: 1000 });
  const newer = createUnlockedMessage('Newer', { id: 'newer' });
  await renderConversation({
    messages: [older, newer],
    pendingReceipts: [createReceipt(older, { seenAt: 2000 })],
  });

  showMessages(newer);

  expect(screen.getByRole('button', { name: 'Unlocked above' })).toBeOnTheScreen();
});

test.each([
  ['Sent', {}],
  ['Delivered', { deliveredAt: 1 }],
  ['Seen', { deliveredAt: 1, seenAt: 2 }],
  ['Opened', { deliveredAt: 1, seenAt: 2, revealedAt: 3 }],
])('an own message is "%s" with the receipt times %j', async (expectedStatus, times) => {
  const message = createUnlockedMessage('Hi', { senderId: MIRA.id });
  const receipts = [
    createReceipt(message, { revealedAt: 3 }),
    createReceipt(message, { userId: ANA.id, ...times }),
  ];
  await renderConversation({ messages: [message], receipts });

  showMessages(message);
  await advanceTime(50);

  expect(screen.getByLabelText(new RegExp(`^You: Hi.*${expectedStatus}$`))).toBeOnTheScreen();
});

describe('a quote', () => {
  const createReply = () => createUnlockedMessage('Reply', { id: 'reply', replyToId: 'message' });

  test('hides a message whose reveal has not played', async () => {
    const original = createUnlockedMessage('Secret');

    await renderConversation({
      messages: [original, createReply()],
      pendingReceipts: [createReceipt(original)],
    });

    expect(screen.getByText('🔒 Locked message')).toBeOnTheScreen();
    expect(screen.queryByText('Secret')).toBeNull();
  });

  test('says when the original is not available', async () => {
    await renderConversation({ messages: [createReply()] });

    expect(screen.getByText('Original message not available')).toBeOnTheScreen();
  });
});

describe('a blocked member', () => {
  const blocks = [{ id: YUSUF.id }];

  test('has their message and its quotes collapsed', async () => {
    const messages = [
      createGroupMessage('Rude', { senderId: YUSUF.id }),
      createGroupMessage('Reply', { id: 'reply', replyToId: 'message' }),
    ];

    await renderGroup({ blocks, messages });

    expect(screen.queryByText('Rude')).toBeNull();
    expect(screen.getAllByText('From someone you blocked')).toHaveLength(2);
  });

  test('causes no unread divider before the server has deleted the receipt', async () => {
    const message = createGroupMessage('Rude', { senderId: YUSUF.id });

    await renderGroup({ blocks, messages: [message], pendingReceipts: [createReceipt(message)] });

    expect(screen.queryByText('1 unread message')).toBeNull();
  });

  test('has no visible reaction', async () => {
    const message = createGroupMessage('Hi');
    const reactions = [createReaction(message, ANA, '👍'), createReaction(message, YUSUF, '👍')];

    await renderGroup({ blocks, messages: [message], reactions });

    expect(screen.getByText('👍 1')).toBeOnTheScreen();
  });

  test('is never shown as typing', async () => {
    await renderGroup({ blocks, typingIndicators: [{ id: YUSUF.id, updatedAt: Date.now() }] });

    expect(screen.queryByText(/typing/)).toBeNull();
  });
});
