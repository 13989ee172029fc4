import { useTranslation } from 'react-i18next';

import { useConversationContext } from '../ConversationContext';
import useMemberName from '../useMemberName';
import useMessageStatus from './useMessageStatus';

/**
 * Returns the props that make a view one screen reader element for `message`, with actions in
 * place of the swipe and the long press. Each of `extraActions` is `{ name, label, onPress }`.
 */
const useMessageAccessibility = (message, description, extraActions = []) => {
  const { t } = useTranslation();
  const { isReadOnly, openSheet, replyTo } = useConversationContext();
  const name = useMemberName(message.senderId);
  const { spokenText } = useMessageStatus(message);

  const actions = [
    !isReadOnly && {
      name: 'reply',
      label: t('conversation.actions.reply'),
      onPress: () => replyTo(message),
    },
    {
      name: 'openActions',
      label: t('conversation.actions.label'),
      onPress: () => openSheet('actions', message.id),
    },
    ...extraActions,
  ].filter(Boolean);

  return {
    accessible: true,
    role: 'group',
    'aria-label': t('conversation.messageLabel', { name, description, status: spokenText }),
    accessibilityActions: actions.map(({ onPress, ...action }) => action),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(action => action.name === nativeEvent.actionName).onPress(),
  };
};

export default useMessageAccessibility;
