import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MAX_BAR_FONT_SCALE, MIN_TOUCH_TARGET } from '../../assets/theme';
import Text from '../components/Text';
import Touchable from '../components/Touchable';

const MODES = ['duration', 'unlockTime'];

const ModeTabs = ({ selectedMode, onSelect }) => {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const selectedStyle = {
    backgroundColor: dark ? colors.surfaceVariant : colors.surface,
    borderColor: colors.outlineVariant,
  };

  return (
    <View role="tablist" style={[styles.tabs, { backgroundColor: colors.background }]}>
      {MODES.map(mode => (
        <Touchable
          key={mode}
          role="tab"
          aria-selected={mode === selectedMode}
          onPress={() => onSelect(mode)}
          style={[
            styles.tab,
            mode === selectedMode ? selectedStyle : { borderColor: colors.transparent },
          ]}>
          <Text
            variant="label"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            color={mode === selectedMode ? 'onSurface' : 'onSurfaceVariant'}
            style={styles.label}>
            {t(`composer.picker.modes.${mode}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', padding: 2, borderRadius: 12 },
  tab: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderWidth: 1,
    borderRadius: 10,
  },
  label: { textAlign: 'center' },
});

export default ModeTabs;
