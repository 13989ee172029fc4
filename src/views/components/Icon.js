import MaterialDesignIcon from '@react-native-vector-icons/material-design-icons/static';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import useLayoutDirection from '../hooks/useLayoutDirection';

const DIRECTIONAL_ICON_NAMES = new Set([
  'arrow-left',
  'chevron-left',
  'chevron-right',
  'logout',
  'reply',
  'send',
  'text',
]);

/** A decorative Material Design icon. `color` is a theme color name. */
const Icon = ({ name, size = 24, color = 'onSurfaceVariant' }) => {
  const { colors } = useTheme();
  const isMirrored = useLayoutDirection() === 'rtl' && DIRECTIONAL_ICON_NAMES.has(name);

  return (
    <MaterialDesignIcon
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={[{ lineHeight: size }, isMirrored && styles.mirrored]}
    />
  );
};

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});

export default Icon;
