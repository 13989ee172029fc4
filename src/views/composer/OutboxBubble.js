import { memo } from 'react';
import { useSelector } from 'react-redux';

import { selectOutboxItem } from '../../redux/outbox/outboxSlice';
import FailedBubble from './FailedBubble';
import QueuedBubble from './QueuedBubble';

const OutboxBubble = ({ messageId }) => {
  const item = useSelector(state => selectOutboxItem(state, messageId));

  if (item?.status === 'queued') {
    return <QueuedBubble item={item} />;
  }
  return item?.status === 'failed' ? <FailedBubble item={item} /> : null;
};

export default memo(OutboxBubble);
