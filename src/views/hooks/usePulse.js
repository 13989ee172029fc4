import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import useReducedMotion from './useReducedMotion';

/**
 * Returns an animated value that goes from `restValue` to `peakValue` and back in each `periodMs`.
 * It rests while `isActive` is false, and with reduced motion.
 */
const usePulse = ({ restValue, peakValue, periodMs, isActive = true }) => {
  const [value] = useState(() => new Animated.Value(restValue));
  const isPulsing = !useReducedMotion() && isActive;

  useEffect(() => {
    if (!isPulsing) {
      return undefined;
    }
    const animateTo = toValue =>
      Animated.timing(value, {
        toValue,
        duration: periodMs / 2,
        easing: Easing.inOut(Easing.quad),
        useNativeDriver: true,
      });
    const animation = Animated.loop(
      Animated.sequence([animateTo(peakValue), animateTo(restValue)]),
    );
    animation.start();
    return () => animation.reset();
  }, [isPulsing, peakValue, periodMs, restValue, value]);

  return value;
};

export default usePulse;
