import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { useAppContext } from '../../AppContext';
import {
  getDraftLock,
  getExcessLength,
  hasDraftContent,
  lockChosen,
  selectDraftOrEmpty,
} from '../../redux/drafts/draftsSlice';
import { sendDraft } from '../../redux/outbox/outboxThunks';
import { clearTyping } from '../../redux/typing/typingThunks';
import { getLockErrorReason } from '../../time/lockRange';
import IconButton from '../components/IconButton';
import { useShowError } from '../components/ToastProvider';
import LockTimeSheet from '../lockTime/LockTimeSheet';
import AttachmentPreview from './AttachmentPreview';
import LockChip from './LockChip';
import MessageField from './MessageField';
import RecordButton from './RecordButton';
import RecordingBar from './RecordingBar';
import ReplyBar from './ReplyBar';
import TextLengthError from './TextLengthError';
import useVoiceRecorder from './useVoiceRecorder';

// The text itself is left out, so that a keystroke re-renders only the field.
const summarizeDraft = draft => ({
  replyToId: draft.replyToId,
  attachment: draft.attachment,
  lockDurationSec: draft.lockDurationSec,
  unlockAt: draft.unlockAt,
  hasContent: hasDraftContent(draft),
  isTooLong: getExcessLength(draft.text) > 0,
});

const Composer = ({ conversationId }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dispatch = useDispatch();
  const showError = useShowError();
  const { serverClock, services } = useAppContext();
  const recorder = useVoiceRecorder(conversationId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const draft = useSelector(
    state => summarizeDraft(selectDraftOrEmpty(state, conversationId)),
    shallowEqual,
  );
  const lock = getDraftLock(draft);

  useEffect(() => () => dispatch(clearTyping(conversationId)), [conversationId, dispatch]);

  const send = () => {
    if (getLockErrorReason(lock, serverClock.getNow())) {
      setIsPickerOpen(true);
      return;
    }
    services.haptics.trigger('impact');
    dispatch(clearTyping(conversationId));
    dispatch(sendDraft(conversationId)).catch(showError);
  };

  return (
    <View
      style={[
        styles.composer,
        {
          backgroundColor: colors.surface,
          borderTopColor: colors.outlineVariant,
          paddingBottom: insets.bottom + 8,
        },
      ]}>
      {draft.replyToId && <ReplyBar conversationId={conversationId} messageId={draft.replyToId} />}
      {draft.attachment && (
        <AttachmentPreview
          key={draft.attachment.path}
          conversationId={conversationId}
          attachment={draft.attachment}
        />
      )}
      <LockChip lock={lock} onPress={() => setIsPickerOpen(true)} />
      <View style={styles.row}>
        <View style={styles.field}>
          <MessageField conversationId={conversationId} isCovered={recorder.mode !== 'idle'} />
          {recorder.mode !== 'idle' && <RecordingBar recorder={recorder} />}
        </View>
        {draft.hasContent && recorder.mode === 'idle' ? (
          <IconButton
            icon="send"
            label={t('composer.send')}
            color="onPrimary"
            backgroundColor="primary"
            disabled={draft.isTooLong}
            onPress={send}
          />
        ) : (
          <RecordButton recorder={recorder} />
        )}
      </View>
      {draft.isTooLong && <TextLengthError conversationId={conversationId} />}
      <LockTimeSheet
        isOpen={isPickerOpen}
        lock={lock}
        onConfirm={nextLock => dispatch(lockChosen({ conversationId, lock: nextLock }))}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  composer: { paddingHorizontal: 12, paddingTop: 2, borderTopWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8, marginTop: 2 },
  field: { flex: 1 },
});

export default memo(Composer);
