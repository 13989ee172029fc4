import { act, fireEvent, screen } from '@testing-library/react-native';

import * as bubble from '../../../src/views/conversation/bubbles/Bubble';
import * as lockedContent from '../../../src/views/conversation/bubbles/LockedContent';
import * as header from '../../../src/views/conversation/ConversationHeader';
import * as list from '../../../src/views/conversation/list/MessageList';
import * as row from '../../../src/views/conversation/list/SwipeToReply';
import { ANA } from '../support/exampleData';
import { createLockedMessage, createNotes, createReaction } from './support/exampleMessages';
import { advanceTime, renderConversation, showMessages } from './support/renderConversation';

const NO_RENDERS = { bubble: 0, header: 0, list: 0, lockedContent: 0, row: 0 };

const spies = Object.entries({ bubble, header, list, lockedContent, row }).map(([name, module]) => [
  name,
  jest.spyOn(module, 'default'),
]);

const getRenderCounts = () =>
  Object.fromEntries(spies.map(([name, spy]) => [name, spy.mock.calls.length]));

const renderChat = async () => {
  const messages = [...createNotes(5), createLockedMessage()];
  const context = await renderConversation({ messages });
  showMessages(...messages);
  await advanceTime(100);
  spies.forEach(([, spy]) => spy.mockClear());
  return { ...context, messages };
};

test('a tick renders the countdown, and no bubble, row or list', async () => {
  await renderChat();

  await advanceTime(3000);

  expect(screen.getByText('59m 57s')).toBeOnTheScreen();
  expect(getRenderCounts()).toEqual(NO_RENDERS);
});

test('a keystroke renders the composer, and no bubble, row or list', async () => {
  await renderChat();

  fireEvent.changeText(screen.getByPlaceholderText('Message'), 'H');

  expect(screen.getByDisplayValue('H')).toBeOnTheScreen();
  expect(getRenderCounts()).toEqual(NO_RENDERS);
});

test('a reaction renders its chip, and no bubble, row or list', async () => {
  const { firestore, messages } = await renderChat();

  act(() => firestore.update({ reactions: [createReaction(messages[0], ANA, '👍')] }));

  expect(screen.getByText('👍 1')).toBeOnTheScreen();
  expect(getRenderCounts()).toEqual(NO_RENDERS);
});

test('a new message renders only its own row', async () => {
  const { firestore, messages } = await renderChat();
  const arrival = createLockedMessage({ id: 'arrival', senderId: 'mira', createdAt: Date.now() });

  act(() => firestore.update({ messages: [...messages, arrival] }));

  expect(getRenderCounts().row).toBe(1);
});
