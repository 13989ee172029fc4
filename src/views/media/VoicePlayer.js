import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { roundButtonStyle } from '../../assets/theme';
import { SECOND_MS } from '../../time/durations';
import Icon from '../components/Icon';
import LeftToRightRow from '../components/LeftToRightRow';
import Spinner from '../components/Spinner';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import { getBubbleColors } from '../conversation/bubbles/getBubbleColors';
import useLayoutDirection from '../hooks/useLayoutDirection';
import useTimeFormatter from '../hooks/useTimeFormatter';
import SeekBar from './SeekBar';
import useVoicePlayback from './useVoicePlayback';

/**
 * A play button, a waveform and the elapsed time, followed by `footer`. `isOwn` selects the colors
 * for an outgoing bubble. Other props go to the play button.
 */
const VoicePlayer = ({ loadUri, durationSec, waveform, isOwn, footer, ...buttonProps }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatElapsed } = useTimeFormatter();
  const { status, toggle, seek, ...playback } = useVoicePlayback(loadUri);
  const { accent, secondaryText } = getBubbleColors({ isOwn, isLocked: false });
  // The controls are never mirrored, so the caption stays on the right, clear of the button.
  const captionAlignment = useLayoutDirection() === 'rtl' ? 'flex-start' : 'flex-end';
  const iconColor = isOwn ? 'outgoingBubble' : 'onPrimary';
  const isActive = status === 'playing' || status === 'loading';

  const durationMs = durationSec * SECOND_MS;
  const positionMs = Math.min(playback.positionMs, durationMs);
  const duration = formatElapsed(durationMs);
  const position = t('media.position', { elapsed: formatElapsed(positionMs), duration });

  return (
    <View>
      <LeftToRightRow style={styles.controls}>
        <Touchable
          aria-label={t(isActive ? 'media.pause' : 'media.play', { duration })}
          onPress={toggle}
          style={[styles.button, { backgroundColor: colors[accent] }]}
          {...buttonProps}>
          {status === 'loading' ? (
            <Spinner aria-hidden color={iconColor} />
          ) : (
            <Icon name={isActive ? 'pause' : 'play'} size={26} color={iconColor} />
          )}
        </Touchable>
        <SeekBar
          waveform={waveform}
          color={accent}
          positionMs={positionMs}
          durationMs={durationMs}
          valueText={position}
          onSeek={seek}
        />
      </LeftToRightRow>
      <View style={[styles.caption, { justifyContent: captionAlignment }]}>
        <Text variant="caption" color={secondaryText} style={styles.time}>
          {status === 'stopped' && positionMs === 0 ? duration : position}
        </Text>
        {footer && (
          <Text aria-hidden variant="caption" color={secondaryText}>
            ·
          </Text>
        )}
        {footer}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  controls: { alignItems: 'center', gap: 10 },
  button: roundButtonStyle,
  caption: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
  time: { fontVariant: ['tabular-nums'] },
});

export default VoicePlayer;
