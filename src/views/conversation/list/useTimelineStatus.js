import { useLayoutEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsOnline } from '../../../redux/connection/connectionSlice';
import { selectHistory } from '../../../redux/messages/messagesSlice';
import { watchTimeline } from '../../../redux/messages/watchTimeline';
import { selectReceiptsError } from '../../../redux/receipts/pendingReceiptsSlice';

const OFFLINE_ERROR = { reason: 'unreachable' };

/**
 * Listens to a conversation while the caller is mounted. `error` is the reason why no page can be
 * loaded now, and `isSettled` is true once the server has answered or failed.
 */
const useTimelineStatus = conversationId => {
  const dispatch = useDispatch();
  const isLoaded = useSelector(state => selectHistory(state, conversationId).startCursor !== null);
  const isLive = useSelector(state => selectHistory(state, conversationId).isLive);
  const hasOlderMessages = useSelector(
    state => selectHistory(state, conversationId).hasOlderMessages,
  );
  const error = useSelector(state =>
    selectIsOnline(state)
      ? (selectHistory(state, conversationId).error ?? selectReceiptsError(state))
      : OFFLINE_ERROR,
  );

  // A layout effect, so that Firestore sends this query before those of the screen's other effects.
  useLayoutEffect(() => dispatch(watchTimeline(conversationId)), [conversationId, dispatch]);

  return { isLoaded, isLive, isSettled: isLive || error !== null, hasOlderMessages, error };
};

export default useTimelineStatus;
