import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useAppContext } from '../../../AppContext';
import { selectIsOnline } from '../../../redux/connection/connectionSlice';
import { RECEIPT_STEPS } from '../../../redux/receipts/deliveryStatus';
import { watchRecipientReceipts } from '../../../redux/receipts/receiptThunks';
import { selectUserId } from '../../../redux/session/sessionSlice';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import SectionHeader from '../../components/SectionHeader';
import Sheet from '../../components/Sheet';
import SkeletonList from '../../components/SkeletonList';
import Text from '../../components/Text';
import UserRow from '../../components/UserRow';
import useErrorText from '../../hooks/useErrorText';
import useHasTimePassed from '../../hooks/useHasTimePassed';
import useTimeFormatter from '../../hooks/useTimeFormatter';
import Quote from '../Quote';

const Detail = ({ label, value }) => (
  <View accessible style={styles.detail}>
    <Text variant="secondary" color="onSurfaceVariant">
      {label}
    </Text>
    <Text variant="secondary">{value}</Text>
  </View>
);

const TimeDetail = ({ label, timeMs }) => {
  const { t } = useTranslation();
  const { serverClock } = useAppContext();
  const { formatDay, formatTime } = useTimeFormatter();
  const day = formatDay(timeMs, serverClock.getNow());
  return (
    <Detail
      label={label}
      value={t('conversation.info.dateTime', { day, time: formatTime(timeMs) })}
    />
  );
};

const RecipientRow = ({ userId, receipt, createdAt }) => {
  const { t } = useTranslation();
  const steps = RECEIPT_STEPS.filter(({ fieldName }) => receipt?.[fieldName]).map(
    ({ status, fieldName }) => ({ status, timeMs: receipt[fieldName] }),
  );

  return (
    <UserRow
      userId={userId}
      subtitle={(steps.length > 0 ? steps : [{ status: 'sent', timeMs: createdAt }]).map(
        ({ status, timeMs }) => (
          <TimeDetail key={status} label={t(`conversation.status.${status}`)} timeMs={timeMs} />
        ),
      )}
    />
  );
};

const Recipients = ({ conversation: { memberIds, joinedAtByUserId }, message }) => {
  const dispatch = useDispatch();
  const getErrorText = useErrorText();
  const isOnline = useSelector(selectIsOnline);
  const [receipts, setReceipts] = useState(null);
  const [error, setError] = useState(null);

  useEffect(
    () => dispatch(watchRecipientReceipts(message, { onData: setReceipts, onError: setError })),
    [dispatch, message],
  );

  if (receipts) {
    return memberIds
      .filter(
        userId => userId !== message.senderId && joinedAtByUserId[userId] <= message.createdAt,
      )
      .map(userId => (
        <RecipientRow
          key={userId}
          userId={userId}
          receipt={receipts.find(receipt => receipt.userId === userId)}
          createdAt={message.createdAt}
        />
      ));
  }
  return error || !isOnline ? (
    <Notice
      tone="neutral"
      icon="cloud-off-outline"
      text={getErrorText(error ?? { reason: 'unreachable' })}
    />
  ) : (
    <SkeletonList rowCount={Math.min(memberIds.length - 1, 3)} />
  );
};

const MessageInfo = ({ conversation, message }) => {
  const { t } = useTranslation();
  const { formatDuration } = useTimeFormatter();
  const isOwn = useSelector(selectUserId) === message.senderId;
  const isUnlocked = useHasTimePassed(message.unlockAt);

  return (
    <>
      <Quote conversationId={conversation.id} messageId={message.id} style={styles.block} />
      <Card color="background" style={[styles.block, styles.times]}>
        <TimeDetail label={t('conversation.status.sent')} timeMs={message.createdAt} />
        <TimeDetail
          label={t(isUnlocked ? 'conversation.info.unlocked' : 'conversation.info.unlocks')}
          timeMs={message.unlockAt}
        />
        <Detail
          label={t('conversation.info.lockDuration')}
          value={formatDuration(message.unlockAt - message.createdAt)}
        />
      </Card>
      {isOwn && (
        <>
          <SectionHeader title={t('conversation.info.recipients')} />
          <Recipients conversation={conversation} message={message} />
        </>
      )}
    </>
  );
};

const MessageInfoSheet = ({ conversation, message, ...sheetProps }) => {
  const { t } = useTranslation();
  return (
    <Sheet title={t('conversation.info.title')} {...sheetProps}>
      <MessageInfo conversation={conversation} message={message} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  block: { marginHorizontal: 16 },
  times: { gap: 8, marginTop: 8, padding: 12, borderRadius: 10 },
  detail: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});

export default MessageInfoSheet;
