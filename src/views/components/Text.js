import { Text as NativeText } from 'react-native';
import { useTheme } from 'react-native-paper';

import { typography } from '../../assets/theme';
import { isolateText } from '../../text/bidi';
import useLayoutDirection from '../hooks/useLayoutDirection';

const MAX_FONT_SCALE = 2;

/**
 * `variant` is a key of `typography` and `color` a theme color name. The text aligns to the start
 * of the layout; `isUserText` lets a string such as a name keep its own direction.
 */
const Text = ({ variant = 'body', color = 'onSurface', isUserText, style, children, ...props }) => {
  const { colors } = useTheme();
  const direction = useLayoutDirection();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], writingDirection: direction }, style]}
      {...props}>
      {isUserText && typeof children === 'string' ? isolateText(children, direction) : children}
    </NativeText>
  );
};

export default Text;
