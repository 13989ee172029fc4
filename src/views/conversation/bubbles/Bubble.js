import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { getBubbleColors } from './getBubbleColors';

const CORNER_RADIUS = 18;
const TAIL_RADIUS = 5;

/** The frame of a message. `isGrouped` is true below another bubble of the same run. */
const Bubble = ({ isOwn, isLocked, isGrouped, style, ...props }) => {
  const { colors } = useTheme();
  const { background } = getBubbleColors({ isOwn, isLocked });

  return (
    <View
      style={[
        styles.bubble,
        isLocked && styles.locked,
        isOwn ? styles.own : styles.incoming,
        isGrouped && (isOwn ? styles.groupedOwn : styles.groupedIncoming),
        { backgroundColor: colors[background] },
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '100%',
    gap: 4,
    paddingHorizontal: 12,
    paddingTop: 8,
    paddingBottom: 6,
    borderRadius: CORNER_RADIUS,
  },
  locked: { paddingTop: 12 },
  own: { borderBottomEndRadius: TAIL_RADIUS },
  incoming: { borderBottomStartRadius: TAIL_RADIUS },
  groupedOwn: { borderTopEndRadius: TAIL_RADIUS },
  groupedIncoming: { borderTopStartRadius: TAIL_RADIUS },
});

export default Bubble;
