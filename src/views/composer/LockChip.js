import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MAX_BAR_FONT_SCALE, MIN_TOUCH_TARGET } from '../../assets/theme';
import { getLockErrorReason } from '../../time/lockRange';
import Icon from '../components/Icon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import useServerTime from '../hooks/useServerTime';
import useLockText from './useLockText';

const LockChip = ({ lock, onPress }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const lockText = useLockText(lock);
  const isOutOfRange = useServerTime(nowMs => getLockErrorReason(lock, nowMs) !== null);
  const color = isOutOfRange ? 'onError' : 'onPrimaryContainer';
  const backgroundColor = isOutOfRange ? colors.error : colors.primaryContainer;

  return (
    <Touchable
      accessibilityHint={t('composer.lock.changeHint')}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.chip, { backgroundColor }]}>
        <Icon name={isOutOfRange ? 'clock-alert-outline' : 'lock-clock'} size={16} color={color} />
        <Text
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          variant="label"
          color={color}
          style={styles.label}>
          {isOutOfRange ? t('composer.lock.tooSoon') : lockText}
        </Text>
        <Icon name="chevron-down" size={18} color={color} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingVertical: 6,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 16,
  },
  label: { flexShrink: 1, fontSize: 13 },
});

export default LockChip;
