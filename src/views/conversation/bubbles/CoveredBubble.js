import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsOnline } from '../../../redux/connection/connectionSlice';
import { fetchMessageContent } from '../../../redux/messages/messageThunks';
import Button from '../../components/Button';
import useHasTimePassed from '../../hooks/useHasTimePassed';
import useServerTime from '../../hooks/useServerTime';
import useTimeFormatter from '../../hooks/useTimeFormatter';
import Bubble from './Bubble';
import { getBubbleColors } from './getBubbleColors';
import LockedContent from './LockedContent';
import MessageFooter from './MessageFooter';
import MessageQuote from './MessageQuote';
import UnlockingContent from './UnlockingContent';
import useMessageAccessibility from './useMessageAccessibility';

/**
 * Fetches the content at zero, while the bubble is shown. `status` is 'locked', 'opening',
 * 'offline' or 'failed'.
 */
const useCoverStatus = (message, isShown) => {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const isDue = useHasTimePassed(message.unlockAt);
  const [hasFailed, setHasFailed] = useState(false);
  const shouldFetch = isDue && isOnline && isShown && !hasFailed && message.content === null;

  useEffect(
    () =>
      shouldFetch ? dispatch(fetchMessageContent(message, () => setHasFailed(true))) : undefined,
    [dispatch, message, shouldFetch],
  );

  const getStatus = () => {
    if (message.content) {
      return 'opening';
    }
    if (!isDue) {
      return 'locked';
    }
    if (!isOnline) {
      return 'offline';
    }
    return hasFailed ? 'failed' : 'opening';
  };

  return { status: getStatus(), retry: () => setHasFailed(false) };
};

/** A message whose reveal has not played. `unlockProgress` is that of `useReveal`. */
const CoveredBubble = ({ message, frame, title, isShown, unlockProgress, onLongPress }) => {
  const { t } = useTranslation();
  const { formatUnlockTime } = useTimeFormatter();
  const { status, retry } = useCoverStatus(message, isShown);
  const { isOwn } = frame;
  const { kind, createdAt, unlockAt } = message;
  const { secondaryText } = getBubbleColors({ isOwn, isLocked: true });

  // The label names the unlock time and not the countdown, which would be announced every second.
  const description = useServerTime(nowMs =>
    status === 'locked'
      ? t(`conversation.lockedLabel.${kind}`, { unlockTime: formatUnlockTime(unlockAt, nowMs) })
      : t(`conversation.cover.${status}`),
  );

  return (
    <Bubble {...frame} isLocked style={styles.bubble}>
      {message.replyToId && (
        <MessageQuote message={message} isOwn={isOwn} isLocked onLongPress={onLongPress} />
      )}
      <View {...useMessageAccessibility(message, description)}>
        {status === 'locked' ? (
          <LockedContent {...{ kind, createdAt, unlockAt, isOwn, title }} />
        ) : (
          <UnlockingContent {...{ status, isOwn, title }} progress={unlockProgress} />
        )}
        <MessageFooter message={message} color={secondaryText} style={styles.footer} />
      </View>
      {status === 'failed' && (
        <Button isCompact label={t('common.tryAgain')} onPress={retry} style={styles.retry} />
      )}
    </Bubble>
  );
};

const styles = StyleSheet.create({
  bubble: { gap: 8 },
  footer: { marginTop: 2 },
  retry: { marginBottom: 6 },
});

export default CoveredBubble;
