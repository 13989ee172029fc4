import { ScrollView, StyleSheet, View } from 'react-native';

import Header from '../components/Header';
import Icon from '../components/Icon';
import ProgressRing from '../components/ProgressRing';
import Text from '../components/Text';
import useIsScreenShort from '../hooks/useIsScreenShort';

const StepLayout = ({ title, icon, description, children }) => {
  // On a short screen the icon would push the fields under the keyboard.
  const hasIcon = !useIsScreenShort();

  return (
    <>
      <Header title={title} hasBackButton />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          {hasIcon && (
            <ProgressRing progress={0.75} size={72} color="primary">
              <Icon name={icon} size={32} color="primary" />
            </ProgressRing>
          )}
          <Text color="onSurfaceVariant" style={styles.description}>
            {description}
          </Text>
        </View>
        {children}
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({
  content: { gap: 12, padding: 16 },
  introduction: { alignItems: 'center', gap: 16, padding: 8 },
  description: { maxWidth: '100%', textAlign: 'center' },
});

export default StepLayout;
