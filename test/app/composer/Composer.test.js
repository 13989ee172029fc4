import { screen } from '@testing-library/react-native';

import { saveTypingIndicator } from '../../../src/firebase/typingIndicators';
import { replyChosen, unlockTimeChosen } from '../../../src/redux/drafts/draftsSlice';
import { messagesReceived } from '../../../src/redux/messages/messagesSlice';
import { MINUTE_MS } from '../../../src/time/durations';
import { createMessage } from '../support/exampleData';
import { advanceTime, pressButton, pressByRole, typeInto } from '../support/interactions';
import { CONVERSATION_ID as conversationId, renderComposer } from './support/renderComposer';

jest.mock('../../../src/firebase/typingIndicators');
jest.mock('../../../src/redux/messages/messageThunks', () => ({
  watchMessage: () => () => () => {},
}));

const typeText = text => typeInto('Message', text);

test('Send queues the text for an hour and empties the field', async () => {
  const { getOutboxItems } = await renderComposer();
  typeText('See you Saturday');

  await pressButton('Send');

  expect(getOutboxItems()).toMatchObject([
    { text: 'See you Saturday', lock: { lockDurationSec: 3600 } },
  ]);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('spaces alone cannot be sent', async () => {
  await renderComposer();

  typeText('   ');

  expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
});

test('an over-long text gets its reason and cannot be sent', async () => {
  await renderComposer();

  typeText('a'.repeat(4012));

  expect(screen.getByText('A message can have up to 4,000 characters.')).toBeOnTheScreen();
  expect(screen.getByText('12 too many')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('4,000 emoji are within the limit', async () => {
  await renderComposer();

  typeText('😀'.repeat(4000));

  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});

test('typing is reported', async () => {
  await renderComposer();
  saveTypingIndicator.mockClear();

  typeText('H');

  expect(saveTypingIndicator).toHaveBeenCalledTimes(1);
});

test('the lock chip shows the time chosen in the picker', async () => {
  await renderComposer();
  await pressButton(/Locks for 1 h/);

  await pressByRole('radio', '12 h');
  await pressButton('Set lock time');

  expect(screen.getByRole('button', { name: /Locks for 12 h/ })).toBeOnTheScreen();
});

test('Send asks for a new time once the exact time is less than 5 minutes away', async () => {
  const { dispatch, getOutboxItems } = await renderComposer();
  await dispatch(unlockTimeChosen({ conversationId, unlockAt: Date.now() + 6 * MINUTE_MS }));
  typeText('2–1');
  await advanceTime(2 * MINUTE_MS);

  await pressButton('Send');

  expect(screen.getByText('When should it unlock?')).toBeOnTheScreen();
  expect(getOutboxItems()).toEqual([]);
});

test('a reply can be cancelled', async () => {
  const { dispatch, getDraft } = await renderComposer();
  await dispatch(messagesReceived({ conversationId, messages: [createMessage({ id: 'locked' })] }));
  await dispatch(replyChosen({ conversationId, messageId: 'locked' }));

  await pressButton('Cancel reply');

  expect(getDraft().replyToId).toBeNull();
});

describe('photos', () => {
  const pickPhoto = async source => {
    await pressButton('Add a photo');
    await pressButton(source);
  };

  test('a picked photo is previewed, and is not sent until Send', async () => {
    const { getOutboxItems } = await renderComposer();

    await pickPhoto('Choose from library');

    expect(screen.getByRole('button', { name: 'Preview photo' })).toBeOnTheScreen();
    expect(getOutboxItems()).toEqual([]);
  });

  test('a cancelled pick attaches nothing', async () => {
    const { imagePicker, getDraft } = await renderComposer();
    imagePicker.cancelNextPick();

    await pickPhoto('Choose from library');

    expect(getDraft().attachment).toBeNull();
  });

  test('an unreadable photo gets its reason', async () => {
    const { imagePicker } = await renderComposer();
    imagePicker.failNextPick('imageUnreadable');

    await pickPhoto('Choose from library');

    expect(screen.getByText(/This photo couldn’t be opened/)).toBeOnTheScreen();
  });

  test('a denied camera links to Settings', async () => {
    const { imagePicker, permissions } = await renderComposer();
    imagePicker.failNextPick('cameraPermissionDenied');
    await pickPhoto('Take a photo');

    await pressButton('Open Settings');

    expect(permissions.openSettingsCount).toBe(1);
  });
});
