import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsMessageLive } from '../../redux/messages/messageSelectors';
import { selectMessageById } from '../../redux/messages/messagesSlice';
import { watchMessage } from '../../redux/messages/messageThunks';

/** Returns a message and keeps it up to date; undefined until it is known, or without an id. */
const useMessage = (conversationId, messageId) => {
  const dispatch = useDispatch();
  const isLive = useSelector(state => selectIsMessageLive(state, conversationId, messageId));

  useEffect(
    () => (messageId && !isLive ? dispatch(watchMessage(conversationId, messageId)) : undefined),
    [conversationId, dispatch, isLive, messageId],
  );

  return useSelector(state => selectMessageById(state, conversationId, messageId));
};

export default useMessage;
