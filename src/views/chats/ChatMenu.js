import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import {
  markConversationRead,
  setConversationMuted,
} from '../../redux/conversations/conversationSettingsThunks';
import { selectConversationById } from '../../redux/conversations/conversationsSlice';
import ActionSheet from '../components/ActionSheet';
import useConversationIdentity from '../hooks/useConversationIdentity';

const ChatMenu = ({ conversationId, unreadCount, isMuted, isOpen, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const conversation = useSelector(state => selectConversationById(state, conversationId));
  const { name } = useConversationIdentity(conversation);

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
        {
          icon: isMuted ? 'bell-outline' : 'bell-off-outline',
          label: t(isMuted ? 'common.unmute' : 'common.mute'),
          onPress: () => dispatch(setConversationMuted(conversationId, !isMuted)),
        },
      ]}
    />
  );
};

export default ChatMenu;
