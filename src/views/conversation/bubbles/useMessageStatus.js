import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectDeliveryStatus } from '../../../redux/messages/messageSelectors';
import { selectUserId } from '../../../redux/session/sessionSlice';
import useTimeFormatter from '../../hooks/useTimeFormatter';

// Three statuses share the double tick, so the later two are also written out.
const WRITTEN_STATUSES = ['seen', 'opened'];

/** Returns the time of a message, with the tick and the status if it is the user's own. */
const useMessageStatus = message => {
  const { t } = useTranslation();
  const time = useTimeFormatter().formatTime(message.createdAt);
  const isOwn = useSelector(selectUserId) === message.senderId;
  const status = useSelector(state => selectDeliveryStatus(state, message));

  if (!isOwn) {
    return { text: time, spokenText: time };
  }
  const timeAndStatus = `${time} · ${t(`conversation.status.${status}`)}`;
  return {
    text: WRITTEN_STATUSES.includes(status) ? timeAndStatus : time,
    spokenText: timeAndStatus,
    icon: status === 'sent' ? 'check' : 'check-all',
  };
};

export default useMessageStatus;
