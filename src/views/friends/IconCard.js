import { StyleSheet } from 'react-native';

import Card from '../components/Card';
import Icon from '../components/Icon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';

const IconCard = ({ icon, label, onPress }) => (
  <Card style={styles.card}>
    <Touchable aria-label={label} onPress={onPress} style={styles.content}>
      <Icon name={icon} size={48} color="primary" />
      <Text variant="button" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  </Card>
);

const styles = StyleSheet.create({
  card: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', gap: 8, paddingHorizontal: 8, paddingVertical: 20 },
  label: { textAlign: 'center' },
});

export default IconCard;
