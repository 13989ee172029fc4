import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

const LINE_WIDTHS = ['42%', '56%', '34%', '48%', '38%', '52%'];

const SkeletonList = ({ rowCount = LINE_WIDTHS.length }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.surfaceVariant };

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ backgroundColor: colors.surface }}>
      {LINE_WIDTHS.slice(0, rowCount).map(width => (
        <View key={width} style={styles.row}>
          <View style={[styles.avatar, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, fill, { width }]} />
            <View style={[styles.line, styles.subtitle, fill]} />
          </View>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  avatar: { width: 52, height: 52, borderRadius: 26 },
  lines: { flex: 1, gap: 12 },
  line: { height: 12, borderRadius: 6 },
  subtitle: { width: '72%' },
});

export default SkeletonList;
