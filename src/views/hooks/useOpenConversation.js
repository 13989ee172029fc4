import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

const getStackWithConversation = (routes, conversationId, messageId) => {
  const openRoute = routes.find(
    ({ name, params }) => name === 'Conversation' && params.conversationId === conversationId,
  );
  return [routes[0], { ...openRoute, name: 'Conversation', params: { conversationId, messageId } }];
};

/**
 * Returns `openConversation(conversationId, messageId)`. From any screen it leaves the tabs and
 * that conversation on the stack; `messageId` is optional and scrolls to its bubble.
 */
const useOpenConversation = () => {
  const navigation = useNavigation();

  return useCallback(
    (conversationId, messageId) =>
      (navigation.getParent() ?? navigation).dispatch(state =>
        CommonActions.reset({
          ...state,
          index: 1,
          routes: getStackWithConversation(state.routes, conversationId, messageId),
        }),
      ),
    [navigation],
  );
};

export default useOpenConversation;
