import { StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';
import Text from '../../components/Text';

/** The last line of a bubble, such as its time, with an optional `icon` at the end. */
const BubbleFooter = ({ text, icon, color, style }) => (
  <View style={[styles.footer, style]}>
    <Text variant="caption" color={color} style={styles.text}>
      {text}
    </Text>
    {icon && <Icon name={icon} size={16} color={color} />}
  </View>
);

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 4 },
  text: { flexShrink: 1 },
});

export default BubbleFooter;
