import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MIN_TOUCH_TARGET } from '../../assets/theme';
import useAsyncPress from '../hooks/useAsyncPress';
import Icon from './Icon';
import Spinner from './Spinner';
import Text from './Text';
import Touchable from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', content: 'onPrimary' },
  tonal: { background: 'primaryContainer', content: 'onPrimaryContainer' },
  text: { background: 'transparent', content: 'primary' },
  destructive: { background: 'error', content: 'onError' },
  onBrand: { background: 'onBrand', content: 'brand' },
  onBrandOutline: { background: 'transparent', content: 'onBrand', border: 'onBrand' },
};

/**
 * If `onPress` returns a promise, the button shows progress, ignores taps and shows a rejection.
 * `isBusy` shows progress for a request that started elsewhere, such as from the keyboard.
 */
const Button = ({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isBusy,
  onPress,
  style,
  ...props
}) => {
  const { colors } = useTheme();
  const { isPending: isPressPending, handlePress } = useAsyncPress(onPress);
  const isPending = isPressPending || Boolean(isBusy);
  const { background, content, border = 'transparent' } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      onPress={handlePress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
      {...props}>
      <View style={[styles.content, isPending && styles.hidden]}>
        {icon && <Icon name={icon} size={20} color={content} />}
        <Text variant={isCompact ? 'label' : 'button'} color={content} style={styles.label}>
          {label}
        </Text>
      </View>
      {isPending && <Spinner color={content} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: 14,
    borderWidth: 1,
  },
  compact: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: 12, borderRadius: 12 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  hidden: { opacity: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
});

export default Button;
