import { useMemo, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useServices } from '../../../AppContext';
import Icon from '../../components/Icon';
import useLayoutDirection from '../../hooks/useLayoutDirection';

const ACTIVATION_DISTANCE = 16;
const REPLY_DISTANCE = 56;
const MAX_DISTANCE = 80;
// The stack's back gesture starts in this strip at the start edge.
const BACK_GESTURE_WIDTH = 32;

/** Calls `onReply` when `children` are dragged towards the end of the line and released. */
const SwipeToReply = ({ messageId, isEnabled, onReply, children }) => {
  const { haptics } = useServices();
  const sign = useLayoutDirection() === 'rtl' ? -1 : 1;
  const [distance] = useState(() => new Animated.Value(0));

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`swipe/${messageId}`)
        .enabled(isEnabled)
        .runOnJS(true)
        .activeOffsetX(sign * ACTIVATION_DISTANCE)
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .hitSlop({ [sign > 0 ? 'left' : 'right']: -BACK_GESTURE_WIDTH })
        .onUpdate(({ translationX }) =>
          distance.setValue(Math.min(Math.max(sign * translationX, 0), MAX_DISTANCE)),
        )
        .onEnd(({ translationX }, isSuccessful) => {
          if (isSuccessful && sign * translationX >= REPLY_DISTANCE) {
            haptics.trigger('selection');
            onReply();
          }
          Animated.spring(distance, { toValue: 0, bounciness: 4, useNativeDriver: true }).start();
        }),
    [distance, haptics, isEnabled, messageId, onReply, sign],
  );

  const progress = distance.interpolate({
    inputRange: [ACTIVATION_DISTANCE, REPLY_DISTANCE],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        <Animated.View
          style={[styles.icon, { opacity: progress, transform: [{ scale: progress }] }]}>
          <Icon name="reply" color="primary" />
        </Animated.View>
        <Animated.View style={{ transform: [{ translateX: Animated.multiply(distance, sign) }] }}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  icon: { position: 'absolute', start: 20 },
});

export default SwipeToReply;
