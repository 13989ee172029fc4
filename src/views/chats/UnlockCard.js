import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { useAppContext } from '../../AppContext';
import { selectConversationById } from '../../redux/conversations/conversationsSlice';
import { HOUR_MS } from '../../time/durations';
import CountdownRing from '../components/CountdownRing';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import useConversationIdentity from '../hooks/useConversationIdentity';
import useOpenConversation from '../hooks/useOpenConversation';
import useServerTime from '../hooks/useServerTime';
import useTimeFormatter from '../hooks/useTimeFormatter';

const CardCountdown = ({ unlockAt }) => {
  const { formatCountdown, formatRemaining } = useTimeFormatter();
  const text = useServerTime(nowMs =>
    (unlockAt - nowMs < HOUR_MS ? formatCountdown : formatRemaining)(unlockAt - nowMs),
  );

  return (
    <Text variant="button" color="onLockedBubble" style={styles.countdown}>
      {text}
    </Text>
  );
};

const UnlockCard = ({
  receipt: { conversationId, messageId, kind, messageCreatedAt, unlockAt },
}) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { serverClock } = useAppContext();
  const { formatUnlockTime } = useTimeFormatter();
  const openConversation = useOpenConversation();
  const conversation = useSelector(state => selectConversationById(state, conversationId));
  const { name } = useConversationIdentity(conversation);
  const unlockTime = formatUnlockTime(unlockAt, serverClock.getNow());

  return (
    <Touchable
      aria-label={t(`chats.upcoming.${kind}`, { name, unlockTime })}
      onPress={() => openConversation(conversationId, messageId)}
      style={[styles.card, { backgroundColor: colors.lockedBubble }]}>
      <CountdownRing kind={kind} createdAt={messageCreatedAt} unlockAt={unlockAt} size={42} />
      <View aria-hidden style={styles.text}>
        <CardCountdown unlockAt={unlockAt} />
        <Text variant="caption" color="onLockedBubbleVariant" numberOfLines={1} isUserText>
          {name}
        </Text>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {
    minWidth: 152,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 12,
    paddingEnd: 16,
    borderRadius: 18,
  },
  text: { flexShrink: 1 },
  countdown: { fontWeight: '700', fontVariant: ['tabular-nums'] },
});

export default memo(UnlockCard);
