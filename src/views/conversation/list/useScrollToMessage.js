import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../components/ToastProvider';
import useLoadUpToMessage from './useLoadUpToMessage';
import { NEWER_ROW_STEP } from './useRowWindow';

// Up to this many rows past those laid out, scrolling to a row is as fast as starting a new list.
const MAX_APPROACH_ROW_COUNT = 2 * NEWER_ROW_STEP;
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
const useScrollToMessage = ({ conversationId, allRows, rowWindow, listRef, canLoad }) => {
  const { startIndex, moveToRow } = rowWindow;
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [target, setTarget] = useState(null);
  const [highlightedId, setHighlightedId] = useHighlight();
  const failureRef = useRef(null);
  const rowIndex = allRows.findIndex(({ key }) => key === target?.messageId);
  const missingId = rowIndex < 0 ? target?.messageId : undefined;
  const isUnavailable = useLoadUpToMessage(conversationId, missingId);

  useEffect(() => {
    if (missingId && (isUnavailable || !canLoad)) {
      setTarget(null);
      if (target.isHighlighted) {
        showToast(t(isUnavailable ? 'conversation.notFound' : 'conversation.connectForEarlier'));
      }
    }
  }, [canLoad, isUnavailable, missingId, showToast, t, target]);

  useEffect(() => {
    if (rowIndex < 0) {
      return undefined;
    }
    const index = rowIndex - startIndex;
    let timer = null;

    const restartListAtTarget = () => {
      moveToRow(target.messageId);
      setTarget({ ...target, isAnimated: false });
    };

    // A row that has not been laid out has no offset, so this approaches it until it has one.
    const scrollToTarget = () => {
      failureRef.current = null;
      listRef.current?.scrollToIndex({ index, viewPosition: 0.6, animated: target.isAnimated });
      const failure = failureRef.current;
      if (!failure) {
        setHighlightedId(target.isHighlighted ? target.messageId : null);
        timer = setTimeout(() => setTarget(null), SCROLL_DURATION_MS);
      } else if (index - failure.highestMeasuredFrameIndex > MAX_APPROACH_ROW_COUNT) {
        restartListAtTarget();
      } else {
        const offset = failure.averageItemLength * index;
        listRef.current.scrollToOffset({ offset, animated: false });
        timer = setTimeout(scrollToTarget, MEASURE_DELAY_MS);
      }
    };

    timer = setTimeout(index < 0 ? restartListAtTarget : scrollToTarget, MEASURE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [listRef, moveToRow, rowIndex, setHighlightedId, startIndex, target]);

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
