import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import Icon from '../components/Icon';
import ProgressRing from '../components/ProgressRing';
import Text from '../components/Text';
import useTimeFormatter from '../hooks/useTimeFormatter';
import { DURATION_RANGE } from './wheelColumns';

const UnlockSummary = ({ unlockAt, nowMs }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatRemaining, formatUnlockTime } = useTimeFormatter();

  return (
    <View
      accessible
      aria-live="polite"
      style={[styles.summary, { backgroundColor: colors.lockedBubble }]}>
      <ProgressRing progress={(unlockAt - nowMs) / DURATION_RANGE.maxMs} size={42} strokeWidth={3}>
        <Icon name="lock-clock" size={18} color="lockedRing" />
      </ProgressRing>
      <View style={styles.lines}>
        <Text variant="button" color="onLockedBubble">
          {formatUnlockTime(unlockAt, nowMs)}
        </Text>
        <Text variant="caption" color="onLockedBubbleVariant">
          {t('composer.picker.summary', { remaining: formatRemaining(unlockAt - nowMs) })}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: 16,
  },
  lines: { flex: 1, gap: 2 },
});

export default UnlockSummary;
