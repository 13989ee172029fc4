import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MAX_BAR_FONT_SCALE } from '../../assets/theme';
import Text from './Text';

const MAX_DISPLAYED_COUNT = 99;

const Badge = ({ count, isMuted, style }) => {
  const { colors } = useTheme();
  if (count === 0) {
    return null;
  }
  const backgroundColor = isMuted ? colors.onSurfaceVariant : colors.primary;

  return (
    <View style={[styles.badge, { backgroundColor }, style]}>
      <Text
        variant="caption"
        color={isMuted ? 'surface' : 'onPrimary'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.count}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: 6,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { fontWeight: '700' },
});

export default Badge;
