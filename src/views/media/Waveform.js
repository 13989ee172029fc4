import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MAX_WAVEFORM_LEVEL } from '../../../functions/shared/limits.js';
import LeftToRightRow from '../components/LeftToRightRow';

const BAR_WIDTH = 3;
const HEIGHT = 28;

/** One bar per sample (0 to 100). The bars past `progress` (0 to 1) are dimmed. */
const Waveform = ({ samples, progress, color, style }) => {
  const { colors } = useTheme();

  return (
    <LeftToRightRow aria-hidden style={[styles.waveform, style]}>
      {samples.map((sample, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index >= progress * samples.length && styles.dimmed,
            {
              height: BAR_WIDTH + (sample / MAX_WAVEFORM_LEVEL) * (HEIGHT - BAR_WIDTH),
              backgroundColor: colors[color],
            },
          ]}
        />
      ))}
    </LeftToRightRow>
  );
};

const styles = StyleSheet.create({
  waveform: {
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  bar: { width: BAR_WIDTH, flexShrink: 1, borderRadius: BAR_WIDTH / 2 },
  dimmed: { opacity: 0.4 },
});

export default Waveform;
