import { Text as NativeText, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { typography } from '../../assets/theme';
import { getTextDirection, isolateText } from '../../text/bidi';
import useLayoutDirection from '../hooks/useLayoutDirection';

const MAX_FONT_SCALE = 2;

/**
 * `variant` is a key of `typography` and `color` a theme color name. The text aligns to the start
 * of the layout; `isUserText` lets a string such as a name keep its own direction.
 */
const Text = ({ variant = 'body', color = 'onSurface', isUserText, style, children, ...props }) => {
  const { colors } = useTheme();
  const layoutDirection = useLayoutDirection();
  const isUserString = isUserText && typeof children === 'string';
  // A single line takes the direction of its text, so that truncation cuts the text's end.
  const direction =
    isUserString && props.numberOfLines === 1
      ? getTextDirection(children, layoutDirection)
      : layoutDirection;

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], writingDirection: direction },
        direction !== layoutDirection && styles.oppositeDirection,
        style,
      ]}
      {...props}>
      {isUserString ? isolateText(children, direction) : children}
    </NativeText>
  );
};

const styles = StyleSheet.create({
  oppositeDirection: { alignSelf: 'flex-start', maxWidth: '100%' },
});

export default Text;
