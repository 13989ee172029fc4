import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext } from 'react';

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
  const container = useContext(NavigationContainerRefContext);

  return useCallback(
    (conversationId, messageId) => {
      const state = container.getRootState();
      const routes = getStackWithConversation(state.routes, conversationId, messageId);
      container.resetRoot({ ...state, index: 1, routes });
    },
    [container],
  );
};

export default useOpenConversation;
