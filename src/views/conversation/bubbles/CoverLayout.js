import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { typography } from '../../../assets/theme';
import Text from '../../components/Text';
import { getBubbleColors } from './getBubbleColors';

export const COVER_RING_SIZE = 52;

const PREFERRED_WIDTH = 240;
const MIN_WINDOW_WIDTH_FOR_FULL_SIZE = 360;
const NARROW_WINDOW_SCALE = 0.83;
const MAX_FULL_SIZE_LENGTH = 12;

/** One line of large text. It is smaller on a narrow phone, and with a language's longer units. */
export const CoverHeadline = props => {
  const isNarrow = useWindowDimensions().width < MIN_WINDOW_WIDTH_FOR_FULL_SIZE;
  const lengthScale = Math.min(MAX_FULL_SIZE_LENGTH / props.children.length, 1);
  const scale = lengthScale * (isNarrow ? NARROW_WINDOW_SCALE : 1);
  const fontSize = Math.round(typography.countdown.fontSize * scale);
  return <Text variant="countdown" style={{ fontSize }} {...props} />;
};

/**
 * The inside of a locked bubble: a `ring` beside a `title`, `children` and a `caption`. With large
 * text, the lines wrap below the ring.
 */
const CoverLayout = ({ isOwn, ring, title, caption, children }) => {
  const { fontScale } = useWindowDimensions();
  const { secondaryText } = getBubbleColors({ isOwn, isLocked: true });

  return (
    <View style={[styles.cover, { width: PREFERRED_WIDTH * fontScale }]}>
      {ring}
      <View style={[styles.lines, { flexBasis: 112 * fontScale }]}>
        <Text variant="caption" color={secondaryText} numberOfLines={2}>
          {title}
        </Text>
        {children}
        {caption && (
          <Text variant="caption" color={secondaryText}>
            {caption}
          </Text>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  cover: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: 4,
  },
  lines: { flexGrow: 1, flexShrink: 1 },
});

export default CoverLayout;
