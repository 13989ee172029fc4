import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import KeyboardSafeView from './KeyboardSafeView';

/**
 * The root of every screen. `hasBottomInset` is false where a tab bar, or a footer of the
 * screen's own, already keeps clear of the home bar.
 */
const Screen = ({ color = 'background', hasBottomInset = true, children }) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardSafeView
      style={{ backgroundColor: colors[color] }}
      contentStyle={hasBottomInset && { paddingBottom: insets.bottom }}>
      {children}
    </KeyboardSafeView>
  );
};

export default Screen;
