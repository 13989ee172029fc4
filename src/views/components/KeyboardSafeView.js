import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Fills a full-screen parent and keeps `children` above the keyboard. The content is expected to
 * end with the bottom safe-area inset, which the keyboard then covers. Android draws edge to edge
 * and does not resize the window, so both platforms need the padding.
 */
const KeyboardSafeView = ({ style, contentStyle, children }) => {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, style]}>
      <View style={[styles.container, contentStyle]}>{children}</View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
});

export default KeyboardSafeView;
