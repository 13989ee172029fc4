import { ScrollView, StyleSheet } from 'react-native';

import useIsScreenShort from '../hooks/useIsScreenShort';
import Button from './Button';
import Icon from './Icon';
import ProgressRing from './ProgressRing';
import Text from './Text';

const REGULAR_SIZES = { ring: 120, stroke: 6, icon: 52, spacing: 24 };
const COMPACT_SIZES = { ring: 80, stroke: 4, icon: 36, spacing: 16 };

/** Fills its parent with an icon, a sentence and the next `action` (the props of a `Button`). */
const EmptyState = ({ icon, title, description, action }) => {
  const sizes = useIsScreenShort() ? COMPACT_SIZES : REGULAR_SIZES;
  const spacingStyle = { marginTop: sizes.spacing };

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
      <ProgressRing progress={0.25} size={sizes.ring} strokeWidth={sizes.stroke} color="primary">
        <Icon name={icon} size={sizes.icon} color="primary" />
      </ProgressRing>
      <Text role="heading" aria-level={2} variant="heading" style={[styles.title, spacingStyle]}>
        {title}
      </Text>
      {description && (
        <Text variant="secondary" color="onSurfaceVariant" style={styles.description}>
          {description}
        </Text>
      )}
      {action && <Button style={spacingStyle} {...action} />}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 32,
    paddingVertical: 16,
  },
  title: { textAlign: 'center' },
  description: { marginTop: 8, textAlign: 'center' },
});

export default EmptyState;
