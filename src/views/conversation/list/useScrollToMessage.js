import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsMessageUnavailable } from '../../../redux/messages/messageSelectors';
import { olderMessagesRequested, selectHistory } from '../../../redux/messages/messagesSlice';
import { useShowToast } from '../../components/ToastProvider';
import useMessage from '../../hooks/useMessage';

const MEASURE_DELAY_MS = 100;
const SCROLL_DURATION_MS = 300;
const HIGHLIGHT_DURATION_MS = 1600;

const useHighlight = () => {
  const [highlightedId, setHighlightedId] = useState(null);

  useEffect(() => {
    const timer = highlightedId && setTimeout(() => setHighlightedId(null), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [highlightedId]);

  return [highlightedId, setHighlightedId];
};

/**
 * Scrolls the list to a message, after loading the pages up to it. `scrollToMessage` takes the
 * options `isAnimated` and `isHighlighted`, which are both true by default.
 */
const useScrollToMessage = ({ conversationId, rows, listRef, canLoad }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const [target, setTarget] = useState(null);
  const [highlightedId, setHighlightedId] = useHighlight();
  const failureRef = useRef(null);
  const messageId = target?.messageId;
  const createdAt = useMessage(conversationId, messageId)?.createdAt;
  const isLoading = useSelector(state => selectHistory(state, conversationId).pageRequest !== null);
  const isUnavailable = useSelector(state =>
    selectIsMessageUnavailable(state, conversationId, messageId),
  );
  const index = target ? rows.findIndex(({ key }) => key === messageId) : -1;

  useEffect(() => {
    if (!target || index >= 0) {
      return;
    }
    if (isUnavailable || !canLoad) {
      setTarget(null);
      if (target.isHighlighted) {
        showToast(t(isUnavailable ? 'conversation.notFound' : 'conversation.connectForEarlier'));
      }
    } else if (createdAt && !isLoading) {
      dispatch(olderMessagesRequested({ conversationId, startAt: createdAt }));
    }
  }, [
    canLoad,
    conversationId,
    createdAt,
    dispatch,
    index,
    isLoading,
    isUnavailable,
    showToast,
    t,
    target,
  ]);

  useEffect(() => {
    if (index < 0) {
      return undefined;
    }
    let timer = null;

    // A row that has not been laid out has no offset, so this approaches it until it has one.
    const scrollToTarget = () => {
      failureRef.current = null;
      listRef.current.scrollToIndex({ index, viewPosition: 0.6, animated: target.isAnimated });
      if (failureRef.current) {
        const offset = failureRef.current.averageItemLength * index;
        listRef.current.scrollToOffset({ offset, animated: false });
        timer = setTimeout(scrollToTarget, MEASURE_DELAY_MS);
        return;
      }
      setHighlightedId(target.isHighlighted ? target.messageId : null);
      timer = setTimeout(() => setTarget(null), SCROLL_DURATION_MS);
    };

    timer = setTimeout(scrollToTarget, MEASURE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [index, listRef, setHighlightedId, target]);

  return {
    highlightedId,
    isScrolling: target !== null,
    scrollToMessage: useCallback(
      (id, options) =>
        setTarget({ messageId: id, isAnimated: true, isHighlighted: true, ...options }),
      [],
    ),
    handleScrollFailure: useCallback(failure => (failureRef.current = failure), []),
  };
};

export default useScrollToMessage;
