import { Animated, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import Icon from '../../components/Icon';
import ProgressRing from '../../components/ProgressRing';
import { COVER_RING_SIZE } from './CoverLayout';

/** The share of `progress` at which the ring is complete and the lock opens. */
export const LOCK_OPENING_PROGRESS = 0.45;

const ICON_SIZE = 24;
const PARTICLE_COUNT = 12;
const PARTICLE_INDEXES = Array.from({ length: PARTICLE_COUNT }, (_value, index) => index);
const RING_RADIUS = COVER_RING_SIZE / 2;

/** Returns a function that maps `progress` through `[progress, value]` keyframes. */
const createInterpolator =
  progress =>
  (...keyframes) =>
    progress.interpolate({
      inputRange: keyframes.map(([input]) => input),
      outputRange: keyframes.map(([, output]) => output),
      extrapolate: 'clamp',
    });

const Burst = ({ progress, color }) => {
  const { colors } = useTheme();
  const interpolate = createInterpolator(progress);
  const opacity = interpolate([LOCK_OPENING_PROGRESS, 0], [0.5, 1], [0.8, 1], [1, 0]);

  return PARTICLE_INDEXES.map(index => {
    const isLarge = index % 2 === 0;
    const travel = isLarge ? 10 : 7;
    const translateY = interpolate(
      [LOCK_OPENING_PROGRESS, RING_RADIUS],
      [0.7, RING_RADIUS + travel * 0.8],
      [1, RING_RADIUS + travel],
    );
    const rotate = `${(index * 360) / PARTICLE_COUNT}deg`;

    return (
      <Animated.View
        key={index}
        style={[
          styles.particle,
          {
            backgroundColor: colors[color],
            opacity,
            transform: [{ rotate }, { translateY }, { scale: isLarge ? 1 : 0.6 }],
          },
        ]}
      />
    );
  });
};

/** As `progress` goes from 0 to 1, a marker completes the ring, the lock opens, and dots burst. */
const RevealRing = ({ progress, color }) => {
  const { colors } = useTheme();
  const interpolate = createInterpolator(progress);
  const opening = LOCK_OPENING_PROGRESS;

  const ringStyle = {
    transform: [{ scale: interpolate([0, 1], [opening, 0.9], [0.62, 1.16], [0.9, 1]) }],
  };
  const orbitStyle = {
    opacity: interpolate([0, 0], [0.05, 1], [opening, 1], [0.5, 0]),
    transform: [{ rotate: interpolate([0, '0deg'], [opening, '360deg']) }],
  };
  const closedLockStyle = { opacity: interpolate([opening, 1], [0.5, 0]) };
  const openLockStyle = {
    opacity: interpolate([opening, 0], [0.5, 1]),
    transform: [{ rotate: interpolate([opening, '0deg'], [0.62, '-12deg'], [0.9, '0deg']) }],
  };

  return (
    <View aria-hidden style={styles.center}>
      <Burst progress={progress} color={color} />
      <Animated.View style={[styles.center, ringStyle]}>
        <ProgressRing progress={1} size={COVER_RING_SIZE} color={color}>
          <Animated.View style={closedLockStyle}>
            <Icon name="lock" size={ICON_SIZE} color={color} />
          </Animated.View>
          <Animated.View style={[styles.layer, openLockStyle]}>
            <Icon name="lock-open-variant" size={ICON_SIZE} color={color} />
          </Animated.View>
        </ProgressRing>
        <Animated.View style={[StyleSheet.absoluteFill, orbitStyle]}>
          <View style={[styles.marker, { backgroundColor: colors[color] }]} />
        </Animated.View>
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute' },
  marker: { alignSelf: 'center', top: -3, width: 10, height: 10, borderRadius: 5 },
  particle: { position: 'absolute', width: 6, height: 6, borderRadius: 3 },
});

export default RevealRing;
