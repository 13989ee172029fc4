import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import MenuRow from '../components/MenuRow';
import useLayoutDirection from '../hooks/useLayoutDirection';
import useReducedMotion from '../hooks/useReducedMotion';

const THUMB_TRAVEL = 20;
const TRANSITION_DURATION_MS = 150;

const SwitchIndicator = ({ isOn }) => {
  const { colors } = useTheme();
  const duration = useReducedMotion() ? 0 : TRANSITION_DURATION_MS;
  const onOffset = useLayoutDirection() === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const offset = isOn ? onOffset : 0;
  const [translateX] = useState(() => new Animated.Value(offset));

  useEffect(() => {
    Animated.timing(translateX, { toValue: offset, duration, useNativeDriver: true }).start();
  }, [duration, offset, translateX]);

  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.outline }]}>
      <Animated.View
        style={[
          styles.thumb,
          {
            backgroundColor: isOn ? colors.onPrimary : colors.surface,
            transform: [{ translateX }],
          },
        ]}
      />
    </View>
  );
};

/** The whole row is the switch, so it is one touch target and one stop for a screen reader. */
const SwitchRow = ({ isOn, onChange, ...props }) => (
  <MenuRow
    role="switch"
    aria-checked={isOn}
    accessory={<SwitchIndicator isOn={isOn} />}
    onPress={() => onChange(!isOn)}
    {...props}
  />
);

const styles = StyleSheet.create({
  track: { flexDirection: 'row', width: 48, height: 28, padding: 3, borderRadius: 14 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});

export default SwitchRow;
