import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectIsUserBlocked } from '../../redux/friends/blocksSlice';
import { selectPendingReceipt } from '../../redux/receipts/pendingReceiptsSlice';
import { selectUserId } from '../../redux/session/sessionSlice';
import useMemberName from '../conversation/useMemberName';
import useHasTimePassed from '../hooks/useHasTimePassed';
import useMessage from '../hooks/useMessage';
import useMessageSummary from '../hooks/useMessageSummary';
import useServerTime from '../hooks/useServerTime';
import useTimeFormatter from '../hooks/useTimeFormatter';
import PreviewText from './PreviewText';

const LockedPreview = ({ unlockAt, tone }) => {
  const { t } = useTranslation();
  const { formatRemaining } = useTimeFormatter();
  const remaining = useServerTime(nowMs => formatRemaining(unlockAt - nowMs));
  return <PreviewText tone={tone}>{t('chats.preview.locked', { remaining })}</PreviewText>;
};

const ContentPreview = ({ conversation: { id, type, lastMessage } }) => {
  const { t } = useTranslation();
  const summary = useMessageSummary(useMessage(id, lastMessage.id));
  const name = useMemberName(lastMessage.senderId);
  const isOwn = useSelector(selectUserId) === lastMessage.senderId;

  if (!summary) {
    return <PreviewText>…</PreviewText>;
  }
  const hasSenderName = isOwn || type === 'group';
  return (
    <PreviewText>
      {hasSenderName ? t('chats.preview.withSender', { name, summary }) : summary}
    </PreviewText>
  );
};

/** The message itself is fetched only once it has been opened, and only for a mounted row. */
const LastMessagePreview = ({ conversation, tone }) => {
  const { t } = useTranslation();
  const { id, senderId, unlockAt, isDeleted } = conversation.lastMessage;
  const isSenderBlocked = useSelector(state => selectIsUserBlocked(state, senderId));
  const isUnopened = useSelector(state => selectPendingReceipt(state, id) !== undefined);
  const isUnlocked = useHasTimePassed(unlockAt);

  if (isDeleted) {
    return <PreviewText>{t('conversation.summary.deleted')}</PreviewText>;
  }
  if (isSenderBlocked) {
    return <PreviewText>{t('conversation.summary.blocked')}</PreviewText>;
  }
  if (!isUnlocked) {
    return <LockedPreview unlockAt={unlockAt} tone={tone} />;
  }
  if (isUnopened) {
    return <PreviewText>{t('chats.preview.unopened')}</PreviewText>;
  }
  return <ContentPreview conversation={conversation} />;
};

export default LastMessagePreview;
