import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { hasDraftContent, selectDraft } from '../../redux/drafts/draftsSlice';
import { selectOutboxItems } from '../../redux/outbox/outboxSlice';
import { selectUserId } from '../../redux/session/sessionSlice';
import LastMessagePreview from './LastMessagePreview';
import PreviewText from './PreviewText';

/** The second line of a chat's row: whatever most needs the user's attention. */
const ChatPreview = ({ conversation, hasUnopenedMessage, isUnread }) => {
  const { t } = useTranslation();
  const userId = useSelector(selectUserId);
  const outboxItems = useSelector(state => selectOutboxItems(state, conversation.id));
  // A draft changes on each keystroke while its conversation covers this screen.
  const isFocused = useIsFocused();
  const draft = useSelector(state => (isFocused ? selectDraft(state, conversation.id) : undefined));
  const { lastMessage, joinedAtByUserId } = conversation;

  if (outboxItems.some(({ status }) => status === 'failed')) {
    return <PreviewText tone="error">{t('chats.preview.failed')}</PreviewText>;
  }
  if (hasUnopenedMessage) {
    return <PreviewText tone="accent">{t('chats.preview.unopened')}</PreviewText>;
  }
  if (outboxItems.length > 0) {
    return <PreviewText>{t('chats.preview.sending')}</PreviewText>;
  }
  if (draft && hasDraftContent(draft) && !isUnread) {
    const key = draft.attachment ? 'chats.preview.attachmentDraft' : 'chats.preview.draft';
    return <PreviewText>{t(key, { text: draft.text.replace(/\s+/g, ' ') })}</PreviewText>;
  }
  if (!lastMessage || lastMessage.createdAt < joinedAtByUserId[userId]) {
    return <PreviewText>{t('chats.preview.empty')}</PreviewText>;
  }
  return <LastMessagePreview conversation={conversation} tone={isUnread ? 'unread' : 'plain'} />;
};

export default ChatPreview;
