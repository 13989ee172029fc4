import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsOnline } from '../../redux/connection/connectionSlice';
import { RATE_LIMIT_REASONS } from '../../redux/outbox/outboxAttempts';
import { selectUploadProgress } from '../../redux/outbox/outboxSlice';
import { cancelSend } from '../../redux/outbox/outboxThunks';
import { SECOND_MS } from '../../time/durations';
import ConfirmDialog from '../components/ConfirmDialog';
import { ICON_BY_MESSAGE_KIND } from '../components/CountdownRing';
import Icon from '../components/Icon';
import IconButton from '../components/IconButton';
import ProgressRing from '../components/ProgressRing';
import Text from '../components/Text';
import Bubble from '../conversation/bubbles/Bubble';
import BubbleFooter from '../conversation/bubbles/BubbleFooter';
import CoverLayout, { COVER_RING_SIZE } from '../conversation/bubbles/CoverLayout';
import { getBubbleColors } from '../conversation/bubbles/getBubbleColors';
import Quote from '../conversation/Quote';
import useServerTime from '../hooks/useServerTime';
import useTimeFormatter from '../hooks/useTimeFormatter';

const COLORS = getBubbleColors({ isOwn: true, isLocked: true });

const useStatusText = ({ reason, mediaKey }, uploadProgress) => {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);

  if (!isOnline) {
    return t('composer.outbox.waitingForConnection');
  }
  if (RATE_LIMIT_REASONS.includes(reason)) {
    return t(`errors.${reason}`);
  }
  if (uploadProgress !== null && !mediaKey) {
    return t('composer.outbox.uploading', { percent: Math.round(uploadProgress * 100) });
  }
  return reason ? t('composer.outbox.retrying') : null;
};

/** A send that the server has not accepted yet. Like the message to come, it hides its content. */
const QueuedBubble = ({ item }) => {
  const { id, conversationId, kind, replyToId, lock, requestedAt } = item;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatDuration, formatTime, formatUnlockTime } = useTimeFormatter();
  const uploadProgress = useSelector(state => selectUploadProgress(state, id));
  const statusText = useStatusText(item, uploadProgress);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const lockText = useServerTime(nowMs =>
    'unlockAt' in lock
      ? formatUnlockTime(lock.unlockAt, nowMs)
      : t('composer.lock.duration', { duration: formatDuration(lock.lockDurationSec * SECOND_MS) }),
  );

  const ring = (
    <ProgressRing progress={uploadProgress ?? 0} size={COVER_RING_SIZE} color={COLORS.accent}>
      <Icon name={ICON_BY_MESSAGE_KIND[kind]} size={22} color={COLORS.accent} />
    </ProgressRing>
  );

  return (
    <Bubble isOwn isLocked>
      {replyToId && <Quote isOwn isLocked conversationId={conversationId} messageId={replyToId} />}
      <View>
        <CoverLayout
          isOwn
          ring={ring}
          title={t(`conversation.ownTitle.${kind}`)}
          caption={lockText}>
          <Text variant="countdown" color={COLORS.text} style={styles.headline}>
            {t('composer.outbox.sending')}
          </Text>
        </CoverLayout>
        <IconButton
          icon="close"
          label={t('composer.outbox.cancel')}
          color={COLORS.text}
          onPress={() => setIsDialogOpen(true)}
          style={styles.cancelButton}
        />
      </View>
      <BubbleFooter
        text={statusText ?? formatTime(item.queuedAt)}
        icon="clock-outline"
        color={COLORS.secondaryText}
        style={styles.footer}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title={t('composer.outbox.cancelTitle')}
        description={t(
          `composer.outbox.${requestedAt === null ? 'cancelUnsent' : 'cancelUncertain'}`,
        )}
        confirmLabel={t('composer.outbox.cancel')}
        cancelLabel={t('composer.outbox.keepSending')}
        onConfirm={() => dispatch(cancelSend(id))}
        onClose={() => setIsDialogOpen(false)}
      />
    </Bubble>
  );
};

const styles = StyleSheet.create({
  headline: { fontSize: 20 },
  cancelButton: { position: 'absolute', top: -12, end: -12 },
  footer: { maxWidth: 240, alignSelf: 'flex-end' },
});

export default QueuedBubble;
