import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MAX_VOICE_DURATION_SEC, MAX_WAVEFORM_LEVEL } from '../../../functions/shared/limits.js';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_TARGET } from '../../assets/theme';
import { SECOND_MS } from '../../time/durations';
import Icon from '../components/Icon';
import IconButton from '../components/IconButton';
import Text from '../components/Text';
import usePulse from '../hooks/usePulse';
import useTimeFormatter from '../hooks/useTimeFormatter';
import Waveform from '../media/Waveform';
import { CANCEL_DISTANCE } from './RecordButton';

const BAR_COUNT_BY_MODE = { holding: 6, handsFree: 24 };
const WARNING_ELAPSED_MS = (MAX_VOICE_DURATION_SEC - 10) * SECOND_MS;

const getLatestSamples = (levels, count) =>
  [...Array(count).fill(0), ...levels.slice(-count)]
    .slice(-count)
    .map(level => level * MAX_WAVEFORM_LEVEL);

const BlinkingDot = () => {
  const { colors } = useTheme();
  const opacity = usePulse({ restValue: 1, peakValue: 0.25, periodMs: 1200 });
  return <Animated.View style={[styles.dot, { backgroundColor: colors.primary, opacity }]} />;
};

const SlideHint = ({ slideOffset }) => {
  const { t } = useTranslation();
  const inputRange = [-CANCEL_DISTANCE, 0, CANCEL_DISTANCE];
  const opacity = slideOffset.interpolate({ inputRange, outputRange: [0, 1, 0] });
  const translateX = slideOffset.interpolate({ inputRange, outputRange: [-32, 0, 32] });

  return (
    <Animated.View style={[styles.hint, { opacity, transform: [{ translateX }] }]}>
      <Icon name="chevron-left" size={18} color="onPrimaryContainer" />
      <Text
        variant="secondary"
        color="onPrimaryContainer"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.hintText}>
        {t('composer.voice.slideToCancel')}
      </Text>
    </Animated.View>
  );
};

/** Covers the message field during a recording, with its timer, level and way to cancel. */
const RecordingBar = ({ recorder: { mode, progress, slideOffset, cancel } }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatElapsed } = useTimeFormatter();
  const elapsed = formatElapsed(progress.elapsedMs);
  const isHolding = mode === 'holding';

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.bar, { backgroundColor: colors.primaryContainer }]}>
      <BlinkingDot />
      <Text
        role="timer"
        variant="button"
        color="onPrimaryContainer"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.timer}>
        {progress.elapsedMs < WARNING_ELAPSED_MS
          ? elapsed
          : t('media.position', {
              elapsed,
              duration: formatElapsed(MAX_VOICE_DURATION_SEC * SECOND_MS),
            })}
      </Text>
      <Waveform
        samples={getLatestSamples(progress.levels, BAR_COUNT_BY_MODE[mode])}
        progress={1}
        color="primary"
        style={isHolding ? styles.levelMeter : styles.waveform}
      />
      {isHolding ? (
        <SlideHint slideOffset={slideOffset} />
      ) : (
        <IconButton
          icon="delete-outline"
          label={t('composer.voice.discard')}
          color="onPrimaryContainer"
          onPress={cancel}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingStart: 16,
    paddingEnd: 4,
    borderRadius: MIN_TOUCH_TARGET / 2,
  },
  dot: { width: 10, height: 10, borderRadius: 5 },
  timer: { fontVariant: ['tabular-nums'] },
  waveform: { flex: 1 },
  levelMeter: { width: 30 },
  hint: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingEnd: 12,
  },
  hintText: { flexShrink: 1 },
});

export default RecordingBar;
