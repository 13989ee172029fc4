import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectIsUserBlocked } from '../../redux/friends/blocksSlice';
import { selectIsMessageOpened } from '../../redux/messages/messageSelectors';
import { SECOND_MS } from '../../time/durations';
import useTimeFormatter from './useTimeFormatter';

/**
 * Returns one line that stands for `message`, or undefined without one. It has no content until
 * the message is opened, nor if its sender is blocked.
 */
const useMessageSummary = message => {
  const { t } = useTranslation();
  const { formatElapsed } = useTimeFormatter();
  const isBlocked = useSelector(state => selectIsUserBlocked(state, message?.senderId));
  const isOpened = useSelector(state => Boolean(message) && selectIsMessageOpened(state, message));

  if (!message) {
    return undefined;
  }
  if (message.state === 'deleted') {
    return t('conversation.summary.deleted');
  }
  if (isBlocked) {
    return t('conversation.summary.blocked');
  }
  if (!isOpened) {
    return t('conversation.summary.locked');
  }
  switch (message.kind) {
    case 'image':
      return t('conversation.summary.image');
    case 'voice':
      return t('conversation.summary.voice', {
        duration: formatElapsed(message.content.durationSec * SECOND_MS),
      });
    default:
      return message.content.text.replace(/\s+/g, ' ');
  }
};

export default useMessageSummary;
