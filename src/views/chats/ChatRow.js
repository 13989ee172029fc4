import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { MAX_BAR_FONT_SCALE } from '../../assets/theme';
import { selectConversationById } from '../../redux/conversations/conversationsSlice';
import { preloadTimeline, preloadUncachedTimeline } from '../../redux/messages/watchTimeline';
import { getStartOfDay } from '../../time/calendar';
import Avatar from '../components/Avatar';
import Badge from '../components/Badge';
import Icon from '../components/Icon';
import ListRow from '../components/ListRow';
import Text from '../components/Text';
import useConversationIdentity from '../hooks/useConversationIdentity';
import useOpenConversation from '../hooks/useOpenConversation';
import useServerTime from '../hooks/useServerTime';
import useTimeFormatter from '../hooks/useTimeFormatter';
import ChatPreview from './ChatPreview';

const ActivityTime = ({ activityAt }) => {
  const { formatTimeOrDay } = useTimeFormatter();
  const startOfToday = useServerTime(getStartOfDay);

  return (
    <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
      {formatTimeOrDay(activityAt, startOfToday)}
    </Text>
  );
};

const ChatRow = ({
  conversationId,
  activityAt,
  unreadCount,
  unopenedMessageId,
  isMuted,
  onOpenMenu,
}) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const openConversation = useOpenConversation();
  const conversation = useSelector(state => selectConversationById(state, conversationId));
  const { name, avatar } = useConversationIdentity(conversation);

  const openChat = () => {
    dispatch(preloadTimeline(conversationId));
    // The zero delay lets Firestore send the query before the screen's render blocks the thread.
    setTimeout(() => openConversation(conversationId, unopenedMessageId ?? undefined), 0);
  };

  return (
    <ListRow
      avatar={<Avatar {...avatar} />}
      title={name}
      subtitle={
        <ChatPreview
          conversation={conversation}
          hasUnopenedMessage={unopenedMessageId !== null}
          isUnread={unreadCount > 0}
        />
      }
      accessory={
        <View style={styles.accessory}>
          <ActivityTime activityAt={activityAt} />
          <View style={styles.status}>
            {isMuted && (
              <View collapsable={false} role="img" aria-label={t('chats.muted')}>
                <Icon name="bell-off-outline" size={18} />
              </View>
            )}
            {unreadCount > 0 && (
              <View
                collapsable={false}
                role="img"
                aria-label={t('chats.unreadCount', { count: unreadCount })}>
                <Badge count={unreadCount} isMuted={isMuted} />
              </View>
            )}
          </View>
        </View>
      }
      onTouchStart={() => dispatch(preloadUncachedTimeline(conversationId))}
      onPress={openChat}
      onLongPress={() => onOpenMenu(conversationId)}
      accessibilityActions={[{ name: 'openMenu', label: t('chats.options') }]}
      onAccessibilityAction={() => onOpenMenu(conversationId)}
    />
  );
};

const styles = StyleSheet.create({
  accessory: { alignItems: 'flex-end', gap: 4 },
  status: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: 6 },
});

export default memo(ChatRow);
