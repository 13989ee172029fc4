import { Pressable, StyleSheet } from 'react-native';

/** A button without an appearance of its own, which dims while it is pressed or disabled. */
const Touchable = ({ style, disabled, ...props }) => (
  <Pressable
    role="button"
    disabled={disabled}
    style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    {...props}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});

export default Touchable;
