import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { HOUR_MS, MINUTE_MS } from '../../time/durations';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import useTimeFormatter from '../hooks/useTimeFormatter';

const MIN_WIDTH = 48;
const PRESETS_MS = [5 * MINUTE_MS, HOUR_MS, 12 * HOUR_MS, 24 * HOUR_MS, 48 * HOUR_MS];

const DurationPresets = ({ selectedMs, onSelect }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { formatDuration } = useTimeFormatter();

  return (
    <View role="radiogroup" aria-label={t('composer.picker.presets')} style={styles.presets}>
      {PRESETS_MS.map(durationMs => {
        const isSelected = durationMs === selectedMs;
        return (
          <Touchable
            key={durationMs}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(durationMs)}
            style={[
              styles.preset,
              { flexBasis: MIN_WIDTH * fontScale },
              isSelected
                ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
                : { borderColor: colors.outlineVariant },
            ]}>
            <Text variant="label" color={isSelected ? 'onPrimaryContainer' : 'onSurface'}>
              {formatDuration(durationMs)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  preset: {
    flexGrow: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 12,
  },
});

export default DurationPresets;
