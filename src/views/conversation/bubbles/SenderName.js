import { StyleSheet } from 'react-native';

import Text from '../../components/Text';
import useMemberName from '../useMemberName';

const SenderName = ({ userId, color = 'primary' }) => (
  <Text variant="caption" color={color} numberOfLines={1} isUserText style={styles.name}>
    {useMemberName(userId)}
  </Text>
);

const styles = StyleSheet.create({
  name: { fontWeight: '600' },
});

export default SenderName;
