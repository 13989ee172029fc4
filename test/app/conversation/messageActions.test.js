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
import {
  createLockedMessage,
  createReaction,
  createUnlockedMessage,
} from './support/exampleMessages';
import { advanceTime, renderConversation } from './support/renderConversation';

const SHEET_TRANSITION_MS = 400;

const longPress = async text => {
  fireEvent(screen.getByText(text), 'longPress');
  await advanceTime(SHEET_TRANSITION_MS);
};

const press = async (name, role = 'button') => {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(SHEET_TRANSITION_MS);
};

const queryButton = name => screen.queryByRole('button', { name });

const getDraft = ({ store }) => selectDraft(store.getState(), createDirectConversation().id);

beforeEach(() => jest.useFakeTimers());

test('Reply puts the message in the draft', async () => {
  const context = await renderConversation({ messages: [createUnlockedMessage('Hi')] });

  await longPress('Hi');
  await press('Reply');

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

  await longPress('Message from Ana');
  await press('Unlock with this message');

  expect(getDraft(context).unlockAt).toBe(message.unlockAt);
});

test('"Unlock with this message" is not offered in the last 5 minutes', async () => {
  await renderConversation({ messages: [createLockedMessage({ remainingMs: 4 * MINUTE_MS })] });

  await longPress('Message from Ana');

  expect(queryButton('Unlock with this message')).toBeNull();
});

test('Copy puts the text on the clipboard', async () => {
  const { services } = await renderConversation({ messages: [createUnlockedMessage('Hi')] });

  await longPress('Hi');
  await press('Copy');

  expect(services.clipboard.copiedTexts).toEqual(['Hi']);
});

test('Copy is not offered before the reveal', async () => {
  const message = createUnlockedMessage('Hi');
  await renderConversation({ messages: [message], pendingReceipts: [createReceipt(message)] });

  await longPress('Message from Ana');

  expect(queryButton('Copy')).toBeNull();
});

test('a read-only chat offers no reply and no reaction', async () => {
  const conversation = createDirectConversation(ANA, { isReadOnly: true });
  await renderConversation({ conversation, messages: [createUnlockedMessage('Hi')] });

  await longPress('Hi');

  expect([queryButton('Reply'), screen.queryByRole('checkbox')]).toEqual([null, null]);
});

test('a confirmed deletion replaces the message with a marker', async () => {
  const { callFunction } = await renderConversation({
    messages: [createUnlockedMessage('Regret', { senderId: MIRA.id })],
  });

  await longPress('Regret');
  await press('Delete');
  await press('Delete');

  expect(callFunction).toHaveBeenCalledWith(
    'deleteMessage',
    expect.objectContaining({ messageId: 'message' }),
  );
  expect(screen.getByText('Message deleted')).toBeOnTheScreen();
});

test('a locked message takes a reaction', async () => {
  const message = createLockedMessage();
  const { firestore } = await renderConversation({ messages: [message] });

  await longPress('Message from Ana');
  await press('👀', 'checkbox');

  expect(screen.getByText('👀 1')).toBeOnTheScreen();
  expect(firestore.saveReaction.mock.calls[0][2]).toEqual(createReaction(message, MIRA, '👀'));
});

test('the same reaction again removes it', async () => {
  const message = createUnlockedMessage('Hi');
  const { firestore } = await renderConversation({
    messages: [message],
    reactions: [createReaction(message, MIRA, '👍')],
  });

  await longPress('Hi');
  await press('👍', 'checkbox');

  expect(screen.queryByText('👍 1')).toBeNull();
  expect(firestore.deleteReaction).toHaveBeenCalledTimes(1);
});

test('the picker reacts with any emoji', async () => {
  await renderConversation({ messages: [createUnlockedMessage('Hi')] });

  await longPress('Hi');
  await press('More reactions');
  fireEvent.press(screen.getByRole('tab', { name: 'Food and drink' }));
  await press('🍉');

  expect(screen.getByText('🍉 1')).toBeOnTheScreen();
});

test('the reactions open the list of who reacted', async () => {
  const message = createUnlockedMessage('Hi', { senderId: MIRA.id });
  await renderConversation({
    messages: [message],
    reactions: [createReaction(message, ANA, '👍')],
  });

  await press('Reactions: 👍 1');

  expect(screen.getByText('@ana_m')).toBeOnTheScreen();
});

test('Info shows a member without a receipt as sent, beside one who has seen it', async () => {
  const message = createLockedMessage({ conversationId: 'group', senderId: MIRA.id });
  await renderConversation({
    conversation: createGroupConversation(),
    messages: [message],
    receipts: [createReceipt(message, { userId: ANA.id, seenAt: Date.now() })],
  });

  await longPress('Your message');
  await press('Info');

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
