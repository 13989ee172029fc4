import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated } from 'react-native';
import { useDispatch } from 'react-redux';

import { MAX_VOICE_DURATION_SEC } from '../../../functions/shared/limits.js';
import { useServices } from '../../AppContext';
import { attachRecording, eraseRecording } from '../../redux/drafts/attachmentThunks';
import { stopPlayback } from '../../redux/media/playbackThunks';
import { SECOND_MS } from '../../time/durations';
import { useShowToast } from '../components/ToastProvider';

const MIN_DURATION_MS = 500;
const NO_PROGRESS = { elapsedMs: 0, levels: [] };

/**
 * Records into the conversation's draft. `mode` is 'idle', 'holding' or 'handsFree'. Only `cancel`
 * discards a recording: the limit, an interruption and leaving the screen all keep it.
 */
const useVoiceRecorder = conversationId => {
  const { t } = useTranslation();
  const { audioRecorder, haptics } = useServices();
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const isFocused = useIsFocused();
  const [mode, setMode] = useState('idle');
  const [progress, setProgress] = useState(NO_PROGRESS);
  const [slideOffset] = useState(() => new Animated.Value(0));
  const sessionRef = useRef(null);

  const endSession = async handleRecording => {
    const session = sessionRef.current;
    if (!session || session.isEnding) {
      return;
    }
    session.isEnding = true;
    try {
      await session.startPromise;
      await handleRecording(await audioRecorder.stop(), session.levels);
    } catch {
      showToast(t('errors.recordingFailed'));
    }
    sessionRef.current = null;
    setMode('idle');
  };

  const cancel = () => endSession(recording => dispatch(eraseRecording(recording)));

  const finish = notice =>
    endSession(async (recording, levels) => {
      if (recording.durationMs < MIN_DURATION_MS) {
        showToast(t('composer.voice.tooShort'));
        await dispatch(eraseRecording(recording));
        return;
      }
      await dispatch(attachRecording(conversationId, recording, levels));
      if (notice) {
        // At the bottom it would cover the recording's preview.
        showToast(notice, { isAtTop: true });
      }
    });

  const start = nextMode => {
    if (sessionRef.current) {
      return;
    }
    const levels = [];
    const onProgress = ({ elapsedMs, level }) => {
      levels.push(level);
      setProgress({ elapsedMs, levels });
      if (elapsedMs >= MAX_VOICE_DURATION_SEC * SECOND_MS) {
        finish(t('composer.voice.limitReached'));
      }
    };
    const onInterrupt = () => finish(t('composer.voice.interrupted'));

    const startPromise = dispatch(stopPlayback()).then(() =>
      audioRecorder.start({ onProgress, onInterrupt }),
    );
    sessionRef.current = { levels, startPromise, isEnding: false };
    startPromise.catch(cancel);
    haptics.trigger('impact');
    slideOffset.setValue(0);
    setProgress(NO_PROGRESS);
    setMode(nextMode);
  };

  const handleLeave = useEffectEvent(() => finish());
  useEffect(() => (isFocused ? () => handleLeave() : undefined), [isFocused]);

  return { mode, progress, slideOffset, start, finish: () => finish(), cancel };
};

export default useVoiceRecorder;
