import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { olderMessagesRequested } from '../../../redux/messages/messagesSlice';
import OutboxBubble from '../../composer/OutboxBubble';
import { TYPING_ROW_HEIGHT } from '../TypingRow';
import { DaySeparator, OlderMessagesIndicator, UnreadDivider } from './listMarkers';
import MessageRow, { MAX_BUBBLE_WIDTH } from './MessageRow';
import ScrollToLatestButton from './ScrollToLatestButton';
import UnlockedPill from './UnlockedPill';

// A row that is fully visible always counts, and a partly visible one from this share of the list.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 12 };
const NEAR_START_OFFSET = 120;
// Only for a list that is scrolled up. With an anchor, a new row suspends viewability until the
// next scroll event, and Android sends none for content that fits the screen.
const SCROLL_ANCHOR = { minIndexForVisible: 0 };
const PREFETCH_ROW_COUNT = 8;

/** A message counts as shown while it is in the viewport and `isActive` is true. */
const MessageList = ({
  conversationId,
  rowWindow,
  status,
  listRef,
  highlightedId,
  isActive,
  onScrollToLatest,
  onScrollToIndexFailed,
}) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [visibleKeys, setVisibleKeys] = useState([]);
  const [isNearStart, setIsNearStart] = useState(true);
  const { rows, startIndex, showNewerRows } = rowWindow;
  const isVisible = ({ key }) => visibleKeys.includes(key);
  const isNearLatest = isNearStart && startIndex === 0;
  const isNearOldest = rows.slice(-PREFETCH_ROW_COUNT).some(isVisible);
  const needsNewerRows = startIndex > 0 && rows.slice(0, PREFETCH_ROW_COUNT).some(isVisible);
  const oldestKey = rows.findLast(({ type }) => type === 'message')?.key;

  useEffect(() => {
    if (isNearOldest && status.isLive) {
      dispatch(olderMessagesRequested({ conversationId }));
    }
  }, [conversationId, dispatch, isNearOldest, oldestKey, status.isLive]);

  useEffect(() => {
    if (isActive && needsNewerRows) {
      showNewerRows();
    }
  }, [isActive, needsNewerRows, showNewerRows]);

  const handleViewableItemsChanged = useCallback(
    ({ viewableItems }) => setVisibleKeys(viewableItems.map(({ key }) => key)),
    [],
  );

  const renderRow = ({ item: row }) => {
    switch (row.type) {
      case 'day':
        return <DaySeparator day={row.day} />;
      case 'unread':
        return <UnreadDivider count={row.count} />;
      case 'outbox':
        return (
          <View style={styles.outboxRow}>
            <OutboxBubble conversationId={conversationId} messageId={row.key} />
          </View>
        );
      default:
        return (
          <MessageRow
            message={row.message}
            isFirstInRun={row.isFirstInRun}
            isLastInRun={row.isLastInRun}
            isShown={isActive && isVisible(row)}
            isHighlighted={row.key === highlightedId}
          />
        );
    }
  };

  return (
    <>
      <FlatList
        ref={listRef}
        role="group"
        aria-label={t('conversation.messages')}
        inverted
        data={rows}
        renderItem={renderRow}
        ListFooterComponent={
          status.hasOlderMessages ? <OlderMessagesIndicator canLoad={!status.error} /> : null
        }
        contentContainerStyle={styles.content}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={isNearLatest ? undefined : SCROLL_ANCHOR}
        windowSize={11}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItemsChanged}
        onScroll={({ nativeEvent }) =>
          setIsNearStart(nativeEvent.contentOffset.y < NEAR_START_OFFSET)
        }
        onScrollToIndexFailed={onScrollToIndexFailed}
      />
      {isActive && (
        <UnlockedPill
          conversationId={conversationId}
          visibleMessages={rows
            .filter(row => row.type === 'message' && isVisible(row))
            .map(({ message }) => message)}
        />
      )}
      {!isNearLatest && (
        <ScrollToLatestButton conversationId={conversationId} onPress={onScrollToLatest} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  // The list is inverted, so its top padding is at the bottom of the screen.
  content: { paddingTop: TYPING_ROW_HEIGHT, paddingBottom: 8 },
  outboxRow: {
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
    width: MAX_BUBBLE_WIDTH,
    marginTop: 8,
    marginEnd: 12,
  },
});

export default MessageList;
