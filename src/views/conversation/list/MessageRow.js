import { memo, useCallback, useEffect, useState } from 'react';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../../../AppContext';
import { selectIsUserBlocked } from '../../../redux/friends/blocksSlice';
import { selectDeliveryStatus } from '../../../redux/messages/messageSelectors';
import { selectPendingReceipt } from '../../../redux/receipts/pendingReceiptsSlice';
import { markMessageSeen, watchDeliveryStatus } from '../../../redux/receipts/receiptThunks';
import { selectUserId } from '../../../redux/session/sessionSlice';
import Avatar from '../../components/Avatar';
import Touchable from '../../components/Touchable';
import useProfile from '../../hooks/useProfile';
import MessageBubble from '../bubbles/MessageBubble';
import { BlockedBubble, DeletedBubble } from '../bubbles/placeholderBubbles';
import ReactionBar from '../bubbles/ReactionBar';
import { useConversationContext } from '../ConversationContext';
import SwipeToReply from './SwipeToReply';

export const MAX_BUBBLE_WIDTH = '78%';

const AVATAR_SIZE = 28;
const LONG_PRESS_DELAY_MS = 350;

/** While a message is shown, reports it as seen, or follows the receipts of an own one. */
const useReceipts = (message, { isOwn, isShown }) => {
  const dispatch = useDispatch();
  const isUnseen = useSelector(state => selectPendingReceipt(state, message.id)?.seenAt === null);
  const isStatusFinal = useSelector(state => selectDeliveryStatus(state, message) === 'opened');

  useEffect(() => {
    if (isShown && !isOwn && isUnseen) {
      dispatch(markMessageSeen(message.id));
    }
  }, [dispatch, isOwn, isShown, isUnseen, message.id]);

  useEffect(
    () => (isShown && isOwn && !isStatusFinal ? dispatch(watchDeliveryStatus(message)) : undefined),
    [dispatch, isOwn, isShown, isStatusFinal, message],
  );
};

const SenderAvatar = ({ userId }) => {
  const { openSheet } = useConversationContext();
  const profile = useProfile(userId);

  return (
    <Touchable
      aria-label={profile?.displayName ?? '…'}
      hitSlop={8}
      onPress={() => openSheet('profile', userId)}>
      <Avatar emoji={profile?.emoji} colorSeed={userId} size={AVATAR_SIZE} />
    </Touchable>
  );
};

const Highlight = () => {
  const { colors } = useTheme();
  const [opacity] = useState(() => new Animated.Value(0.24));

  useEffect(() => {
    const fade = Animated.timing(opacity, {
      toValue: 0,
      delay: 900,
      duration: 600,
      useNativeDriver: true,
    });
    fade.start();
    return () => fade.stop();
  }, [opacity]);

  return <Animated.View style={[styles.highlight, { backgroundColor: colors.primary, opacity }]} />;
};

const MessageRow = ({ message, isFirstInRun, isLastInRun, isShown, isHighlighted }) => {
  const { haptics } = useServices();
  const { isGroup, isReadOnly, openSheet, replyTo } = useConversationContext();
  const [isExpanded, setIsExpanded] = useState(false);
  const isOwn = useSelector(selectUserId) === message.senderId;
  const isBlocked = useSelector(state => selectIsUserBlocked(state, message.senderId));
  const isDeleted = message.state === 'deleted';
  const isCollapsed = isGroup && isBlocked && !isExpanded;
  const hasSender = isGroup && !isOwn;
  const handleReply = useCallback(() => replyTo(message), [message, replyTo]);
  useReceipts(message, { isOwn, isShown: isShown && !isDeleted });

  const openActions = () => {
    haptics.trigger('selection');
    openSheet('actions', message.id);
  };

  const renderBubble = () => {
    const frame = { isOwn, isGrouped: !isFirstInRun };
    const hasSenderName = hasSender && isFirstInRun;
    if (isDeleted) {
      return <DeletedBubble message={message} frame={frame} hasSenderName={hasSenderName} />;
    }
    if (isCollapsed) {
      return <BlockedBubble frame={frame} onExpand={() => setIsExpanded(true)} />;
    }
    return (
      <>
        <Pressable
          accessible={false}
          delayLongPress={LONG_PRESS_DELAY_MS}
          onLongPress={openActions}
          style={[styles.pressable, isOwn && styles.ownPressable]}>
          {({ pressed }) => (
            <View style={pressed && styles.pressed}>
              <MessageBubble
                message={message}
                frame={frame}
                hasSenderName={hasSenderName}
                isShown={isShown}
                onLongPress={openActions}
              />
            </View>
          )}
        </Pressable>
        <ReactionBar message={message} />
      </>
    );
  };

  return (
    <View style={isFirstInRun ? styles.firstInRun : styles.grouped}>
      {isHighlighted && <Highlight />}
      <SwipeToReply
        messageId={message.id}
        isEnabled={!isReadOnly && !isDeleted && !isCollapsed}
        onReply={handleReply}>
        <View style={[styles.row, isOwn && styles.ownRow]}>
          {hasSender && (
            <View style={styles.avatar}>
              {isLastInRun && !isCollapsed && <SenderAvatar userId={message.senderId} />}
            </View>
          )}
          <View style={styles.column}>{renderBubble()}</View>
        </View>
      </SwipeToReply>
    </View>
  );
};

const styles = StyleSheet.create({
  firstInRun: { paddingTop: 8 },
  grouped: { paddingTop: 2 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8, paddingHorizontal: 12 },
  ownRow: { justifyContent: 'flex-end' },
  avatar: { width: AVATAR_SIZE },
  column: { maxWidth: MAX_BUBBLE_WIDTH },
  pressable: { alignSelf: 'flex-start', maxWidth: '100%' },
  ownPressable: { alignSelf: 'flex-end' },
  pressed: { opacity: 0.85 },
  highlight: { position: 'absolute', top: 2, bottom: -4, start: 0, end: 0 },
});

export default memo(MessageRow);
