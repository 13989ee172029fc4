import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { ERROR_REASONS } from '../../../functions/shared/errorReasons.js';
import { useServices } from '../../AppContext';
import { selectConversationById } from '../../redux/conversations/conversationsSlice';
import {
  discardOutboxItem,
  editOutboxItem,
  requeueOutboxItem,
} from '../../redux/outbox/outboxThunks';
import Button from '../components/Button';
import ConfirmDialog from '../components/ConfirmDialog';
import Icon from '../components/Icon';
import Text from '../components/Text';
import Bubble from '../conversation/bubbles/Bubble';
import useErrorText from '../hooks/useErrorText';
import LockTimeSheet from '../lockTime/LockTimeSheet';
import Photo from '../media/Photo';
import VoicePlayer from '../media/VoicePlayer';

const LOCK_REASONS = [ERROR_REASONS.lockTooShort, ERROR_REASONS.lockTooLong];

const FailedContent = ({ item: { kind, text, attachment } }) => {
  const { files } = useServices();

  if (kind === 'text') {
    return (
      <Text selectable isUserText>
        {text}
      </Text>
    );
  }
  const uri = files.getUri(attachment.path);
  return kind === 'image' ? (
    <Photo uri={uri} size={attachment.metadata} />
  ) : (
    <VoicePlayer loadUri={async () => uri} {...attachment.metadata} />
  );
};

/** A refused send, with its content, the reason and what the user can do about it. */
const FailedBubble = ({ item }) => {
  const { id, conversationId, lock, reason } = item;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const getErrorText = useErrorText();
  const [openOverlay, setOpenOverlay] = useState(null);
  const closeOverlay = () => setOpenOverlay(null);
  const hasContent = reason !== 'attachmentMissing';
  // A conversation that is read-only or gone has no composer to edit in.
  const hasComposer = useSelector(
    state => selectConversationById(state, conversationId)?.isReadOnly === false,
  );

  const actions = [
    LOCK_REASONS.includes(reason) && {
      name: 'chooseNewTime',
      onPress: () => setOpenOverlay('picker'),
    },
    hasContent && hasComposer && { name: 'edit', onPress: () => dispatch(editOutboxItem(id)) },
    { name: 'discard', onPress: () => setOpenOverlay('dialog') },
  ].filter(Boolean);

  return (
    <Bubble
      isOwn
      style={[styles.bubble, { backgroundColor: colors.surface, borderColor: colors.error }]}>
      {hasContent && <FailedContent item={item} />}
      <View style={styles.reason}>
        <Icon name="alert-circle" size={20} color="error" />
        <View accessible role="alert" style={styles.reasonLines}>
          <Text variant="label" color="error">
            {t('composer.outbox.notSent')}
          </Text>
          <Text variant="secondary" color="onSurfaceVariant">
            {getErrorText({ reason })}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        {actions.map(({ name, onPress }) => (
          <Button
            key={name}
            isCompact
            variant={name === 'chooseNewTime' ? 'primary' : 'tonal'}
            label={t(`composer.outbox.${name}`)}
            onPress={onPress}
            style={name === 'chooseNewTime' ? styles.mainAction : styles.action}
          />
        ))}
      </View>
      <LockTimeSheet
        isOpen={openOverlay === 'picker'}
        lock={lock}
        confirmLabel={t('composer.send')}
        onConfirm={nextLock => dispatch(requeueOutboxItem(id, nextLock))}
        onClose={closeOverlay}
      />
      <ConfirmDialog
        isOpen={openOverlay === 'dialog'}
        title={t('composer.outbox.discardTitle')}
        description={t('composer.outbox.discardDescription')}
        confirmLabel={t('composer.outbox.discard')}
        onConfirm={() => dispatch(discardOutboxItem(id))}
        onClose={closeOverlay}
      />
    </Bubble>
  );
};

const styles = StyleSheet.create({
  bubble: { width: 266, gap: 10, paddingTop: 12, paddingBottom: 12, borderWidth: 1 },
  reason: { flexDirection: 'row', gap: 8 },
  reasonLines: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  mainAction: { width: '100%' },
  action: { flexGrow: 1 },
});

export default FailedBubble;
