import { useIsFocused } from '@react-navigation/native';
import { memo, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { selectIsForeground } from '../../../redux/connection/connectionSlice';
import { reconnect } from '../../../redux/connection/connectionThunks';
import { replyChosen } from '../../../redux/drafts/draftsSlice';
import { selectTimeline } from '../../../redux/messages/messageSelectors';
import { selectOutboxItems } from '../../../redux/outbox/outboxSlice';
import { selectUnseenReceipts } from '../../../redux/receipts/unreadSelectors';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import { ConversationContext } from '../ConversationContext';
import TypingRow from '../TypingRow';
import { buildRows } from './buildRows';
import { createRevealQueue } from './createRevealQueue';
import MessageList from './MessageList';
import MessageSkeleton from './MessageSkeleton';
import useRowWindow from './useRowWindow';
import useScrollToMessage from './useScrollToMessage';
import useTimelineStatus from './useTimelineStatus';

const Timeline = ({ routeParams, isGroup, isReadOnly, openSheet }) => {
  const { conversationId } = routeParams;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useStore();
  const listRef = useRef(null);
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  const status = useTimelineStatus(conversationId);
  const messages = useSelector(state => selectTimeline(state, conversationId));
  const outboxItems = useSelector(state => selectOutboxItems(state, conversationId));
  const [revealQueue] = useState(createRevealQueue);
  // What the screen opened on. It is fixed once, so the divider stays while messages are read.
  const [entry, setEntry] = useState(null);
  const unread = entry?.unread ?? null;

  const allRows = useMemo(
    () => buildRows({ messages, outboxItems, unread }),
    [messages, outboxItems, unread],
  );
  const rowWindow = useRowWindow(allRows);
  const { highlightedId, isScrolling, scrollToMessage, handleScrollFailure } = useScrollToMessage({
    conversationId,
    allRows,
    rowWindow,
    listRef,
    canLoad: status.error === null,
  });

  const { moveToLatest } = rowWindow;
  const scrollToLatest = useCallback(() => {
    moveToLatest();
    listRef.current?.scrollToOffset({ offset: 0 });
  }, [moveToLatest]);

  const newestOutboxId = outboxItems.at(-1)?.id;
  useEffect(() => {
    if (newestOutboxId) {
      scrollToLatest();
    }
  }, [newestOutboxId, scrollToLatest]);

  useEffect(() => {
    if (!status.isSettled || entry?.routeParams === routeParams) {
      return;
    }
    const unseen = selectUnseenReceipts(store.getState(), conversationId);
    const divider =
      unseen.length > 0 ? { messageId: unseen[0].messageId, count: unseen.length } : null;
    const messageId = routeParams.messageId ?? divider?.messageId;
    setEntry({ routeParams, unread: divider });
    if (messageId) {
      scrollToMessage(messageId, {
        isAnimated: false,
        isHighlighted: Boolean(routeParams.messageId),
      });
    }
  }, [conversationId, entry, routeParams, scrollToMessage, status.isSettled, store]);

  const context = useMemo(
    () => ({
      isGroup,
      isReadOnly,
      revealQueue,
      openSheet,
      scrollToMessage,
      replyTo: ({ id }) => dispatch(replyChosen({ conversationId, messageId: id })),
    }),
    [conversationId, dispatch, isGroup, isReadOnly, openSheet, revealQueue, scrollToMessage],
  );

  const renderContent = () => {
    if (!status.isLoaded && !status.error) {
      return <MessageSkeleton />;
    }
    if (allRows.length > 0) {
      return (
        <MessageList
          key={rowWindow.listKey}
          conversationId={conversationId}
          rowWindow={rowWindow}
          status={status}
          listRef={listRef}
          highlightedId={highlightedId}
          isActive={isFocused && isForeground && entry !== null && !isScrolling}
          onScrollToLatest={scrollToLatest}
          onScrollToIndexFailed={handleScrollFailure}
        />
      );
    }
    if (!status.isLoaded) {
      return <ErrorState error={status.error} onRetry={() => dispatch(reconnect())} />;
    }
    return (
      <EmptyState
        icon="message-lock-outline"
        title={t('conversation.empty.title')}
        description={isReadOnly ? undefined : t('conversation.empty.description')}
      />
    );
  };

  return (
    <ConversationContext.Provider value={context}>
      <View style={styles.timeline}>
        {renderContent()}
        {!isReadOnly && <TypingRow conversationId={conversationId} />}
      </View>
    </ConversationContext.Provider>
  );
};

const styles = StyleSheet.create({
  timeline: { flex: 1 },
});

export default memo(Timeline);
