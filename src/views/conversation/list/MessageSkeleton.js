import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

const PLACEHOLDERS = [
  { width: '52%', height: 56, alignSelf: 'flex-start' },
  { width: '64%', height: 72, alignSelf: 'flex-end' },
  { width: '40%', height: 56, alignSelf: 'flex-start' },
  { width: '68%', height: 96, alignSelf: 'flex-start' },
  { width: '60%', height: 96, alignSelf: 'flex-end' },
];

const MessageSkeleton = () => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {PLACEHOLDERS.map(layout => (
        <View
          key={layout.width}
          style={[styles.bubble, layout, { backgroundColor: colors.surfaceVariant }]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { flex: 1, justifyContent: 'flex-end', gap: 8, padding: 12, overflow: 'hidden' },
  bubble: { borderRadius: 18 },
});

export default MessageSkeleton;
