import { StyleSheet, View } from 'react-native';

import Avatar from '../components/Avatar';
import Text from '../components/Text';

const MAX_TITLE_LENGTH = 24;

/** The large avatar and the name of a user or a group. `avatar` has the props of `Avatar`. */
const IdentityHeader = ({ avatar, name, subtitle }) => (
  <View style={styles.container}>
    <Avatar size={88} {...avatar} />
    <Text
      role="heading"
      aria-level={2}
      variant={name.length > MAX_TITLE_LENGTH ? 'rowTitle' : 'title'}
      isUserText
      style={styles.name}>
      {name}
    </Text>
    {subtitle && (
      <Text color="onSurfaceVariant" style={styles.subtitle}>
        {subtitle}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: 24 },
  name: { maxWidth: '100%', marginTop: 12, textAlign: 'center' },
  subtitle: { maxWidth: '100%', textAlign: 'center' },
});

export default IdentityHeader;
