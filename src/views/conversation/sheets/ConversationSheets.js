import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../../../AppContext';
import { selectMessageById } from '../../../redux/messages/messagesSlice';
import { deleteMessage } from '../../../redux/messages/messageThunks';
import { toggleReaction } from '../../../redux/reactions/reactionThunks';
import ConfirmDialog from '../../components/ConfirmDialog';
import { useShowError } from '../../components/ToastProvider';
import ProfileSheet from '../../friends/ProfileSheet';
import ReportSheet from '../../friends/ReportSheet';
import EmojiPickerSheet from './EmojiPickerSheet';
import MessageActionsSheet from './MessageActionsSheet';
import MessageInfoSheet from './MessageInfoSheet';
import ReactionsSheet from './ReactionsSheet';

const MessageSheets = ({ conversation, message, openName, openSheet, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showError = useShowError();
  const { haptics } = useServices();

  const getSheetProps = name => ({
    isOpen: name === openName && message.state !== 'deleted',
    onClose,
  });

  const react = emoji => {
    onClose();
    haptics.trigger('selection');
    dispatch(toggleReaction(message, emoji)).catch(showError);
  };

  return (
    <>
      <MessageActionsSheet
        message={message}
        isReadOnly={conversation.isReadOnly}
        onReact={react}
        openSheet={name => openSheet(name, message.id)}
        {...getSheetProps('actions')}
      />
      <EmojiPickerSheet onSelect={react} {...getSheetProps('emojiPicker')} />
      <ReactionsSheet
        message={message}
        onRemove={conversation.isReadOnly ? undefined : react}
        {...getSheetProps('reactions')}
      />
      <MessageInfoSheet conversation={conversation} message={message} {...getSheetProps('info')} />
      <ConfirmDialog
        title={t('conversation.delete.title')}
        description={t('conversation.delete.description')}
        confirmLabel={t('conversation.actions.delete')}
        onConfirm={() => dispatch(deleteMessage(message))}
        {...getSheetProps('delete')}
      />
    </>
  );
};

/** `sheet.id` is a user's id for 'profile' and 'reportUser', and a message's for the others. */
const ConversationSheets = ({ conversation, sheet: { name, id }, openSheet, onClose }) => {
  const conversationId = conversation.id;
  const message = useSelector(state => selectMessageById(state, conversationId, id));
  const reportTargetByName = {
    reportUser: { userId: id, conversationId },
    reportMessage: { userId: message?.senderId, conversationId, messageId: id },
  };

  return (
    <>
      {message && (
        <MessageSheets openName={name} {...{ conversation, message, openSheet, onClose }} />
      )}
      <ProfileSheet userId={name === 'profile' ? id : null} onClose={onClose} />
      <ReportSheet target={reportTargetByName[name] ?? null} onClose={onClose} />
    </>
  );
};

export default ConversationSheets;
