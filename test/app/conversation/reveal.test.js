import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { appStateChanged, networkChanged } from '../../../src/redux/connection/connectionSlice';
import { createReceipt } from '../support/exampleData';
import { createLockedMessage, createUnlockedMessage, withText } from './support/exampleMessages';
import { advanceTime, renderConversation, showMessages } from './support/renderConversation';

const REVEAL_TIMEOUT_MS = 1500;
const RETRY_TIMEOUT_MS = 13000;

const renderUnopened = (message, options) =>
  renderConversation({
    messages: [message],
    pendingReceipts: [createReceipt(message)],
    ...options,
  });

/** Shows a message that reaches zero within a second. `respond` answers `getContent`. */
const renderAtZero = async respond => {
  const message = createLockedMessage({ remainingMs: 1000 });
  const context = await renderUnopened(message, { callFunction: jest.fn(respond) });
  showMessages(message);
  return { ...context, message };
};

const respondLocked = async () => ({ message: { kind: 'text' } });
const respondUnlocked = async () => ({
  message: { kind: 'text', state: 'unlocked', text: 'Surprise' },
});

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test('a locked bubble shows the sender and a running countdown', async () => {
  await renderUnopened(createLockedMessage({ remainingMs: 252000 }));

  await advanceTime(2500);

  expect(screen.getByText('Message from Ana')).toBeOnTheScreen();
  expect(screen.getByText('4m 09s')).toBeOnTheScreen();
});

test('the content is fetched at zero and revealed', async () => {
  await renderAtZero(respondUnlocked);

  await advanceTime(1000 + REVEAL_TIMEOUT_MS);

  expect(screen.getByText('Surprise')).toBeOnTheScreen();
});

test('a locked response is retried five times, and then offers "Try again"', async () => {
  const { callFunction } = await renderAtZero(respondLocked);

  await advanceTime(RETRY_TIMEOUT_MS);

  expect(callFunction).toHaveBeenCalledTimes(6);
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('"Try again" fetches the content', async () => {
  const { callFunction } = await renderAtZero(respondLocked);
  await advanceTime(RETRY_TIMEOUT_MS);
  callFunction.mockImplementation(respondUnlocked);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await advanceTime(REVEAL_TIMEOUT_MS);

  expect(screen.getByText('Surprise')).toBeOnTheScreen();
});

test('a failed fetch recovers when the listener delivers the content', async () => {
  const { firestore, message } = await renderAtZero(respondLocked);
  await advanceTime(RETRY_TIMEOUT_MS);

  act(() => firestore.update({ messages: [withText(message, 'Surprise')] }));
  await advanceTime(REVEAL_TIMEOUT_MS);

  expect(screen.getByText('Surprise')).toBeOnTheScreen();
});

test('offline at zero, the bubble asks to connect', async () => {
  const { dispatch, callFunction } = await renderAtZero(respondUnlocked);

  dispatch(networkChanged(false));
  await advanceTime(2000);

  expect(screen.getByText('Unlocked — connect to view')).toBeOnTheScreen();
  expect(callFunction).not.toHaveBeenCalled();
});

test('an unlocked message stays covered while it is off screen', async () => {
  const { firestore } = await renderUnopened(createUnlockedMessage('Surprise'));

  await advanceTime(REVEAL_TIMEOUT_MS);

  expect(screen.queryByText(/Surprise/, { includeHiddenElements: true })).toBeNull();
  expect(screen.queryByLabelText(/Surprise/)).toBeNull();
  expect(firestore.getWrittenReceiptFields()).toEqual([]);
});

test('nothing is seen or revealed in the background', async () => {
  const message = createUnlockedMessage('Surprise');
  const { dispatch, firestore } = await renderUnopened(message);

  dispatch(appStateChanged(false));
  showMessages(message);
  await advanceTime(REVEAL_TIMEOUT_MS);

  expect(firestore.getWrittenReceiptFields()).toEqual([]);
});

test('a shown message is reported as seen, and then as revealed', async () => {
  const message = createUnlockedMessage('Surprise');
  const { firestore } = await renderUnopened(message);

  showMessages(message);
  await advanceTime(REVEAL_TIMEOUT_MS);

  expect(firestore.getWrittenReceiptFields()).toEqual(['seenAt', 'revealedAt']);
});

test('a reveal has one haptic and one announcement, even if the bubble is shown again', async () => {
  const message = createUnlockedMessage('Surprise');
  const { services } = await renderUnopened(message);

  for (const visibleMessages of [[message], [], [message]]) {
    showMessages(...visibleMessages);
    await advanceTime(REVEAL_TIMEOUT_MS);
  }

  expect(services.haptics.triggeredTypes).toEqual(['success']);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Unlocked: Message from Ana'],
  ]);
});

test('with reduced motion, the content appears without the unlock animation', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
  const message = createUnlockedMessage('Surprise');
  await renderUnopened(message);

  showMessages(message);
  await advanceTime(50);

  expect(screen.getByText('Surprise', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a message that was opened on another device has no reveal', async () => {
  const message = createUnlockedMessage('Surprise');

  const { services } = await renderConversation({ messages: [message] });
  showMessages(message);

  expect(screen.getByText('Surprise')).toBeOnTheScreen();
  expect(services.haptics.triggeredTypes).toEqual([]);
});
