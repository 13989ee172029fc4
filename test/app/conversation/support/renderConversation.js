import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import Text from '../../../../src/views/components/Text';
import ConversationScreen from '../../../../src/views/conversation/ConversationScreen';
import { createTestContext } from '../../support/createTestContext';
import { createDirectConversation } from '../../support/exampleData';
import { renderInApp } from '../../support/renderInApp';
import { installFakeFirestore } from './fakeFirestore';

const Stack = createStackNavigator();
const FRAME_MS = 50;
const SETTLE_DURATION_MS = 500;

const MainScreen = ({ navigation, route }) => {
  useEffect(() => navigation.navigate('Conversation', route.params), [navigation, route.params]);
  return <Text>Chat list</Text>;
};

/** Advances the fake timers in steps, so that effects run between them as they do on a phone. */
export const advanceTime = async durationMs => {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_MS) {
    await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
  }
};

/** Jest has no layout, so this reports which messages are in the viewport. */
export const showMessages = (...messages) =>
  fireEvent(screen.getByLabelText('Messages'), 'viewableItemsChanged', {
    viewableItems: messages.map(({ id }) => ({ key: id })),
  });

/**
 * Opens a conversation as Mira. `messages`, `reactions`, `receipts` and
 * `typingIndicators` are on the fake server; other options go to `createTestContext`.
 */
export const renderConversation = async ({
  conversation = createDirectConversation(),
  messageId,
  messages = [],
  reactions = [],
  receipts = [],
  typingIndicators = [],
  isServerReachable = true,
  ...options
} = {}) => {
  const firestore = installFakeFirestore(
    { messages, reactions, receipts, typingIndicators },
    { isOnline: isServerReachable },
  );
  const context = createTestContext({ conversations: [conversation], ...options });

  renderInApp(
    <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
      <Stack.Screen
        name="Main"
        component={MainScreen}
        initialParams={{ conversationId: conversation.id, messageId }}
      />
      <Stack.Screen name="Conversation" component={ConversationScreen} />
    </Stack.Navigator>,
    context,
  );
  await advanceTime(SETTLE_DURATION_MS);
  return { ...context, firestore, dispatch: action => act(() => context.store.dispatch(action)) };
};
