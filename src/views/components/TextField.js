import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import useAnnouncement from '../hooks/useAnnouncement';
import Text from './Text';
import TextInput from './TextInput';

/** A labeled input. `errorText` replaces `helperText`; other props go to the input. */
const TextField = ({
  label,
  errorText,
  helperText,
  helperColor = 'onSurfaceVariant',
  accessory,
  onBlur,
  style,
  ...props
}) => {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const accentColor = (errorText && 'error') || (isFocused && 'primary');
  useAnnouncement(errorText);

  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <View>
      <View
        style={[
          styles.frame,
          { backgroundColor: colors.surface, borderColor: colors[accentColor || 'outlineVariant'] },
        ]}>
        <View style={styles.content}>
          <Text
            aria-hidden
            variant="caption"
            color={accentColor || 'onSurfaceVariant'}
            style={styles.label}>
            {label}
          </Text>
          <TextInput
            aria-label={label}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            hitSlop={{ top: 24 }}
            style={[styles.input, style]}
            {...props}
          />
        </View>
        {accessory}
      </View>
      {Boolean(errorText || helperText) && (
        <Text
          role={errorText ? 'alert' : undefined}
          variant="caption"
          color={errorText ? 'error' : helperColor}
          style={styles.helper}>
          {errorText || helperText}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: 14,
    borderWidth: 1,
  },
  content: { flex: 1 },
  label: { paddingTop: 8 },
  input: { minHeight: 32, paddingBottom: 6 },
  helper: { paddingHorizontal: 14, paddingTop: 4 },
});

export default TextField;
