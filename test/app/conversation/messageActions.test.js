import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import { createFakeLayoutDirection } from '../../../dev/fakes/systemFakes.js';
import { selectDraft } from '../../../src/redux/drafts/draftsSlice';
import { MINUTE_MS } from '../../../src/time/durations';
import {
  ANA,
  createDirectConversation,
  createGroupConversation,
  createReceipt,
  MIRA,
} from '../support/exampleData';
import { createLockedMessage, createUnlockedMessage } from './support/exampleMessages';
import { renderConversation } from './support/renderConversation';
import { openMessageActions, pressAndAnimate } from './support/sheetInteractions';

const queryButton = name => screen.queryByRole('button', { name });

const getDraft = ({ store }) => selectDraft(store.getState(), createDirectConversation().id);

test('Reply puts the message in the draft', async () => {
  const context = await renderConversation({ messages: [createUnlockedMessage('Hi')] });

  await openMessageActions('Hi');
  await pressAndAnimate('Reply');

  expect(getDraft(context).replyToId).toBe('message');
});

test.each([
  ['ltr', 70, 'message'],
  ['ltr', 30, undefined],
  ['rtl', -70, 'message'],
  ['rtl', 70, undefined],
])('in %s, a swipe of %d pt replies to %s', async (direction, translationX, expectedId) => {
  const services = createFakeServices({
    layoutDirection: createFakeLayoutDirection({ direction }),
  });
  const context = await renderConversation({ services, messages: [createUnlockedMessage('Hi')] });

  act(() => fireGestureHandler(getByGestureTestId('swipe/message'), [{ translationX }]));

  expect(getDraft(context)?.replyToId).toBe(expectedId);
});

test('a screen reader replies through an action', async () => {
  const context = await renderConversation({ messages: [createUnlockedMessage('Hi')] });

  fireEvent(screen.getByLabelText(/^Ana: Hi/), 'accessibilityAction', {
    nativeEvent: { actionName: 'reply' },
  });

  expect(getDraft(context).replyToId).toBe('message');
});

test('"Unlock with this message" gives the draft the same unlock time', async () => {
  const message = createLockedMessage();
  const context = await renderConversation({ messages: [message] });

  await openMessageActions('Message from Ana');
  await pressAndAnimate('Unlock with this message');

  expect(getDraft(context).unlockAt).toBe(message.unlockAt);
});

test('"Unlock with this message" is not offered in the last 5 minutes', async () => {
  await renderConversation({ messages: [createLockedMessage({ remainingMs: 4 * MINUTE_MS })] });

  await openMessageActions('Message from Ana');

  expect(queryButton('Unlock with this message')).toBeNull();
});

test('Copy puts the text on the clipboard', async () => {
  const { services } = await renderConversation({ messages: [createUnlockedMessage('Hi')] });

  await openMessageActions('Hi');
  await pressAndAnimate('Copy');

  expect(services.clipboard.copiedTexts).toEqual(['Hi']);
});

test('Copy is not offered before the reveal', async () => {
  const message = createUnlockedMessage('Hi');
  await renderConversation({ messages: [message], pendingReceipts: [createReceipt(message)] });

  await openMessageActions('Message from Ana');

  expect(queryButton('Copy')).toBeNull();
});

test('a read-only chat offers no reply and no reaction', async () => {
  const conversation = createDirectConversation(ANA, { isReadOnly: true });
  await renderConversation({ conversation, messages: [createUnlockedMessage('Hi')] });

  await openMessageActions('Hi');

  expect([queryButton('Reply'), screen.queryByRole('checkbox')]).toEqual([null, null]);
});

test('a confirmed deletion replaces the message with a marker', async () => {
  const { callFunction } = await renderConversation({
    messages: [createUnlockedMessage('Regret', { senderId: MIRA.id })],
  });

  await openMessageActions('Regret');
  await pressAndAnimate('Delete');
  await pressAndAnimate('Delete');

  expect(callFunction).toHaveBeenCalledWith(
    'deleteMessage',
    expect.objectContaining({ messageId: 'message' }),
  );
  expect(screen.getByText('Message deleted')).toBeOnTheScreen();
});

test('Info shows a member without a receipt as sent, beside one who has seen it', async () => {
  const message = createLockedMessage({ conversationId: 'group', senderId: MIRA.id });
  await renderConversation({
    conversation: createGroupConversation(),
    messages: [message],
    receipts: [createReceipt(message, { userId: ANA.id, seenAt: Date.now() })],
  });

  await openMessageActions('Your message');
  await pressAndAnimate('Info');

  const texts = screen.getAllByText(/^(Ana|Yusuf|Seen|Sent)$/).map(({ children }) => children[0]);
  expect(texts).toEqual(['Sent', 'Ana', 'Seen', 'Yusuf', 'Sent']);
});

test('a tap on a link opens it', async () => {
  const { services } = await renderConversation({
    messages: [createUnlockedMessage('See example.com')],
  });

  fireEvent.press(screen.getByRole('link', { name: 'example.com' }));

  expect(services.links.openedUrls).toEqual(['https://example.com']);
});
