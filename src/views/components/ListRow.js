import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import Text from './Text';
import Touchable from './Touchable';

const MIN_TEXT_WIDTH = 96;

/**
 * A full-width row. `subtitle` is a string or an element, `accessory` an element inside the
 * pressable area, and `actions` are buttons, which wrap below the text when the row is narrow.
 * Other props go to the pressable area.
 */
const ListRow = ({ avatar, title, subtitle, accessory, actions, ...pressProps }) => {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const Main = pressProps.onPress ? Touchable : View;

  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      <Main style={[styles.main, { flexBasis: 64 + MIN_TEXT_WIDTH * fontScale }]} {...pressProps}>
        {avatar}
        <View style={styles.text}>
          <Text variant="rowTitle" numberOfLines={1} isUserText>
            {title}
          </Text>
          {typeof subtitle === 'string' ? (
            <Text variant="secondary" color="onSurfaceVariant" numberOfLines={1} isUserText>
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </View>
        {accessory}
      </Main>
      {actions && <View style={styles.actions}>{actions}</View>}
      <View style={[styles.divider, { backgroundColor: colors.outlineVariant }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
    paddingHorizontal: 16,
  },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
  },
  text: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 8 },
  divider: { position: 'absolute', bottom: 0, start: 80, end: 0, height: StyleSheet.hairlineWidth },
});

export default ListRow;
