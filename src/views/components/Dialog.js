import { Animated, ScrollView, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import useReducedMotion from '../hooks/useReducedMotion';
import Overlay from './Overlay';
import Text from './Text';

/** A centered dialog. `children` are mounted only while it is visible. */
const Dialog = ({ isOpen, title, description, onClose, children }) => {
  const { colors } = useTheme();
  const initialScale = useReducedMotion() ? 1 : 0.94;

  const renderPanel = progress => (
    <Animated.View
      style={[
        styles.panel,
        {
          backgroundColor: colors.surface,
          opacity: progress,
          transform: [
            { scale: progress.interpolate({ inputRange: [0, 1], outputRange: [initialScale, 1] }) },
          ],
        },
      ]}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {description && <Text color="onSurfaceVariant">{description}</Text>}
        {children}
      </ScrollView>
    </Animated.View>
  );

  return (
    <Overlay
      isOpen={isOpen}
      label={title}
      onClose={onClose}
      contentStyle={styles.container}
      renderContent={renderPanel}
    />
  );
};

const styles = StyleSheet.create({
  container: {
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: 24,
    paddingVertical: 56,
  },
  panel: { flexShrink: 1, width: '100%', maxWidth: 400, borderRadius: 24 },
  content: { padding: 24, gap: 12 },
});

export default Dialog;
