import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle } from 'react-native-svg';

/** A ring that is filled clockwise to `progress` (0 to 1), around `children`. */
const ProgressRing = ({ progress, size = 52, strokeWidth = 4, color = 'lockedRing', children }) => {
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    stroke: colors[color],
    strokeWidth,
  };

  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} strokeOpacity={0.22} />
          <Circle
            {...circleProps}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            strokeDashoffset={circumference * (1 - Math.min(Math.max(progress, 0), 1))}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

export default ProgressRing;
