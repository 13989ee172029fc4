import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsMessageUnavailable } from '../../../redux/messages/messageSelectors';
import { olderMessagesRequested, selectHistory } from '../../../redux/messages/messagesSlice';
import useMessage from '../../hooks/useMessage';

const selectCanRequestPage = (state, conversationId) => {
  const { isLive, pageRequest } = selectHistory(state, conversationId);
  return isLive && pageRequest === null;
};

/** Loads the timeline back to `messageId`, if one is given. Returns true if it is unavailable. */
const useLoadUpToMessage = (conversationId, messageId) => {
  const dispatch = useDispatch();
  const createdAt = useMessage(conversationId, messageId)?.createdAt;
  const canRequestPage = useSelector(state => selectCanRequestPage(state, conversationId));

  useEffect(() => {
    if (createdAt && canRequestPage) {
      dispatch(olderMessagesRequested({ conversationId, startAt: createdAt }));
    }
  }, [canRequestPage, conversationId, createdAt, dispatch]);

  return useSelector(state => selectIsMessageUnavailable(state, conversationId, messageId));
};

export default useLoadUpToMessage;
