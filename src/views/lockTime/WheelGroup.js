import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { ROW_HEIGHT } from './useWheelScroll';
import { WHEEL_HEIGHT } from './Wheel';

/** A row of wheels over the band that marks the selection, fading at the top and bottom. */
const WheelGroup = ({ children }) => {
  const { colors } = useTheme();

  return (
    <View style={styles.group}>
      <View style={[styles.band, { backgroundColor: colors.primaryContainer }]} />
      {children}
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.fade]}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="wheelFade" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.surface} stopOpacity={0.95} />
              <Stop offset="0.18" stopColor={colors.surface} stopOpacity={0} />
              <Stop offset="0.82" stopColor={colors.surface} stopOpacity={0} />
              <Stop offset="1" stopColor={colors.surface} stopOpacity={0.95} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#wheelFade)" />
        </Svg>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  group: { height: WHEEL_HEIGHT, flexDirection: 'row' },
  band: {
    position: 'absolute',
    start: 0,
    end: 0,
    top: (WHEEL_HEIGHT - ROW_HEIGHT) / 2,
    height: ROW_HEIGHT,
    borderRadius: 12,
  },
  fade: { pointerEvents: 'none' },
});

export default WheelGroup;
