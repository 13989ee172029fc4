import { Platform, TextInput as NativeTextInput, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { typography } from '../../assets/theme';
import useLayoutDirection from '../hooks/useLayoutDirection';

/** A themed text input without a frame. Unlike `Text`, an input is not mirrored by the layout. */
const TextInput = ({ style, ...props }) => {
  const { colors, dark } = useTheme();
  const textAlign = useLayoutDirection() === 'rtl' ? 'right' : 'left';

  return (
    <NativeTextInput
      placeholderTextColor={colors.onSurfaceVariant}
      // Android paints the selection opaque, and takes the cursor's color separately.
      selectionColor={Platform.OS === 'android' ? colors.primaryContainer : colors.primary}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      keyboardAppearance={dark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      style={[styles.input, { color: colors.onSurface, textAlign }, style]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  input: { fontSize: typography.body.fontSize, padding: 0 },
});

export default TextInput;
