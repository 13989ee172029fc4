import { ScrollView, StyleSheet } from 'react-native';

import Button from './Button';
import Icon from './Icon';
import ProgressRing from './ProgressRing';
import Text from './Text';

/** Fills its parent with an icon, a sentence and the next `action` (the props of a `Button`). */
const EmptyState = ({ icon, title, description, action }) => (
  <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
    <ProgressRing progress={0.25} size={120} strokeWidth={6} color="primary">
      <Icon name={icon} size={52} color="primary" />
    </ProgressRing>
    <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
      {title}
    </Text>
    {description && (
      <Text variant="secondary" color="onSurfaceVariant" style={styles.description}>
        {description}
      </Text>
    )}
    {action && <Button style={styles.action} {...action} />}
  </ScrollView>
);

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 32 },
  title: { marginTop: 24, textAlign: 'center' },
  description: { marginTop: 8, textAlign: 'center' },
  action: { marginTop: 24 },
});

export default EmptyState;
