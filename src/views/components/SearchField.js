import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import Icon from './Icon';
import IconButton from './IconButton';
import TextInput from './TextInput';

const SearchField = ({ label, value, onChangeText, style, ...props }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        style,
      ]}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...props}
      />
      {value !== '' && (
        <IconButton icon="close" label={t('common.clear')} onPress={() => onChangeText('')} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingStart: 14,
    paddingEnd: 4,
    borderRadius: 14,
    borderWidth: 1,
  },
  input: { flex: 1, minWidth: 0, minHeight: 50 },
});

export default SearchField;
