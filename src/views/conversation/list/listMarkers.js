import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import Spinner from '../../components/Spinner';
import Text from '../../components/Text';
import useServerTime from '../../hooks/useServerTime';
import useTimeFormatter from '../../hooks/useTimeFormatter';

export const DaySeparator = ({ day }) => {
  const { formatDay } = useTimeFormatter();
  const text = useServerTime(nowMs => formatDay(day, nowMs));

  return (
    <Text
      role="heading"
      aria-level={2}
      variant="caption"
      color="onSurfaceVariant"
      style={[styles.marker, styles.label]}>
      {text}
    </Text>
  );
};

export const UnreadDivider = ({ count }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const line = <View style={[styles.line, { backgroundColor: colors.primary }]} />;

  return (
    <View style={[styles.marker, styles.divider]}>
      {line}
      <Text variant="caption" color="primary" style={styles.label}>
        {t('conversation.unreadCount', { count })}
      </Text>
      {line}
    </View>
  );
};

export const OlderMessagesIndicator = ({ canLoad }) => {
  const { t } = useTranslation();
  return canLoad ? (
    <Spinner style={styles.marker} />
  ) : (
    <Text variant="caption" color="onSurfaceVariant" style={[styles.marker, styles.label]}>
      {t('conversation.connectForEarlier')}
    </Text>
  );
};

const styles = StyleSheet.create({
  marker: { paddingHorizontal: 12, paddingTop: 16, paddingBottom: 4 },
  label: { flexShrink: 1, fontWeight: '600', textAlign: 'center' },
  divider: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  line: { flex: 1, height: 1, opacity: 0.35 },
});
