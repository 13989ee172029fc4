import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Text from '../../components/Text';
import { getBubbleColors } from './getBubbleColors';

export const COVER_RING_SIZE = 52;

const PREFERRED_WIDTH = 240;
const MIN_WINDOW_WIDTH_FOR_FULL_SIZE = 360;

export const CoverHeadline = props => {
  const isNarrow = useWindowDimensions().width < MIN_WINDOW_WIDTH_FOR_FULL_SIZE;
  return <Text variant="countdown" style={isNarrow && styles.narrowHeadline} {...props} />;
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
  narrowHeadline: { fontSize: 20 },
  lines: { flexGrow: 1, flexShrink: 1 },
});

export default CoverLayout;
