import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { roundButtonStyle } from '../../assets/theme';
import useAsyncPress from '../hooks/useAsyncPress';
import Icon from './Icon';
import Spinner from './Spinner';
import Touchable from './Touchable';

/** `label` is the accessible name. `onPress` may return a promise, as with `Button`. */
const IconButton = ({
  icon,
  label,
  color = 'onSurfaceVariant',
  backgroundColor = 'transparent',
  onPress,
  style,
  ...props
}) => {
  const { colors } = useTheme();
  const { isPending, handlePress } = useAsyncPress(onPress);

  return (
    <Touchable
      aria-label={label}
      onPress={handlePress}
      style={[styles.button, { backgroundColor: colors[backgroundColor] }, style]}
      {...props}>
      {isPending ? <Spinner color={color} /> : <Icon name={icon} color={color} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: roundButtonStyle,
});

export default IconButton;
