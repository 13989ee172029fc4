import { StyleSheet, View } from 'react-native';

import useAsyncPress from '../hooks/useAsyncPress';
import Icon from './Icon';
import Spinner from './Spinner';
import Text from './Text';
import Touchable from './Touchable';

/** A row of a card or a sheet. `onPress` may return a promise, as with `Button`. */
const MenuRow = ({ icon, label, value, accessory, isDestructive, onPress, ...props }) => {
  const { isPending, handlePress } = useAsyncPress(onPress);

  return (
    <Touchable onPress={handlePress} style={styles.row} {...props}>
      {icon && <Icon name={icon} color={isDestructive ? 'error' : 'onSurfaceVariant'} />}
      <View style={styles.texts}>
        <Text color={isDestructive ? 'error' : 'onSurface'} style={styles.label}>
          {label}
        </Text>
        {value && (
          <Text variant="secondary" color="onSurfaceVariant" style={styles.value}>
            {value}
          </Text>
        )}
      </View>
      {isPending ? <Spinner /> : accessory}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  // With large text, the value wraps below the label.
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 16 },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
});

export default MenuRow;
