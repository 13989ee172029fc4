import { StyleSheet } from 'react-native';

import Text from './Text';

const SectionHeader = ({ title }) => (
  <Text role="heading" aria-level={2} variant="label" color="onSurfaceVariant" style={styles.title}>
    {title}
  </Text>
);

const styles = StyleSheet.create({
  title: { paddingHorizontal: 16, paddingTop: 16, paddingBottom: 8 },
});

export default SectionHeader;
