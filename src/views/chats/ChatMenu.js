import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { markConversationRead } from '../../redux/conversations/conversationSettingsThunks';
import { selectConversationById } from '../../redux/conversations/conversationsSlice';
import ActionSheet from '../components/ActionSheet';
import useConversationIdentity from '../hooks/useConversationIdentity';
import useMuteAction from '../hooks/useMuteAction';

const ChatMenu = ({ conversationId, unreadCount, isOpen, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const conversation = useSelector(state => selectConversationById(state, conversationId));
  const { name } = useConversationIdentity(conversation);
  const muteAction = useMuteAction(conversationId);

  return (
    <ActionSheet
      isOpen={isOpen}
      title={name}
      onClose={onClose}
      actions={[
        unreadCount > 0 && {
          icon: 'check-all',
          label: t('chats.markAsRead'),
          onPress: () => dispatch(markConversationRead(conversationId)),
        },
        muteAction,
      ]}
    />
  );
};

export default ChatMenu;
