import { StyleSheet } from 'react-native';

import useAnnouncement from '../hooks/useAnnouncement';
import Card from './Card';
import Icon from './Icon';
import Text from './Text';

/** The outcome of a form's request, or nothing without a `text`. */
const FormMessage = ({ text, isSuccess, isOnBrand }) => {
  useAnnouncement(text);

  if (!text) {
    return null;
  }
  const iconColor = isSuccess ? 'success' : 'error';

  return (
    <Card color={isOnBrand ? 'transparent' : 'surfaceVariant'} style={styles.card}>
      <Icon
        name={isSuccess ? 'check-circle' : 'alert-circle'}
        size={20}
        color={isOnBrand ? 'onBrand' : iconColor}
      />
      <Text
        role="alert"
        variant="secondary"
        color={isOnBrand ? 'onBrand' : 'onSurface'}
        style={styles.text}>
        {text}
      </Text>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  text: { flex: 1 },
});

export default FormMessage;
