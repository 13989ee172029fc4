import { fireEvent, screen } from '@testing-library/react-native';

import { ANA, MIRA } from '../support/exampleData';
import {
  createLockedMessage,
  createReaction,
  createUnlockedMessage,
} from './support/exampleMessages';
import { renderConversation } from './support/renderConversation';
import { openMessageActions, pressAndAnimate } from './support/sheetInteractions';

test('a locked message takes a reaction', async () => {
  const message = createLockedMessage();
  const { firestore } = await renderConversation({ messages: [message] });

  await openMessageActions('Message from Ana');
  await pressAndAnimate('👀', 'checkbox');

  expect(screen.getByText('👀 1')).toBeOnTheScreen();
  expect(firestore.saveReaction.mock.calls[0][2]).toEqual(createReaction(message, MIRA, '👀'));
});

test('the same reaction again removes it', async () => {
  const message = createUnlockedMessage('Hi');
  const { firestore } = await renderConversation({
    messages: [message],
    reactions: [createReaction(message, MIRA, '👍')],
  });

  await openMessageActions('Hi');
  await pressAndAnimate('👍', 'checkbox');

  expect(screen.queryByText('👍 1')).toBeNull();
  expect(firestore.deleteReaction).toHaveBeenCalledTimes(1);
});

test('the picker reacts with any emoji', async () => {
  await renderConversation({ messages: [createUnlockedMessage('Hi')] });

  await openMessageActions('Hi');
  await pressAndAnimate('More reactions');
  fireEvent.press(screen.getByRole('tab', { name: 'Food and drink' }));
  await pressAndAnimate('🍉');

  expect(screen.getByText('🍉 1')).toBeOnTheScreen();
});

test('the reactions open the list of who reacted', async () => {
  const message = createUnlockedMessage('Hi', { senderId: MIRA.id });
  await renderConversation({
    messages: [message],
    reactions: [createReaction(message, ANA, '👍')],
  });

  await pressAndAnimate('Reactions: 👍 1');

  expect(screen.getByText('@ana_m')).toBeOnTheScreen();
});
