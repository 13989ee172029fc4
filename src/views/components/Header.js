import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_BAR_FONT_SCALE } from '../../assets/theme';
import IconButton from './IconButton';
import Text from './Text';

/**
 * The colored bar of a screen. `children` replace the title, and `action` is
 * `{ icon, label, onPress }`. `hasDivider` separates it from scrolling content of its own color.
 */
const Header = ({ title, hasBackButton, onBack, action, hasDivider, children }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View style={{ backgroundColor: colors.header, paddingTop: insets.top }}>
      <View
        style={[
          styles.bar,
          !hasBackButton && styles.barWithoutBackButton,
          hasDivider && [styles.divider, { borderColor: colors.headerDivider }],
        ]}>
        {hasBackButton && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            color="onHeader"
            onPress={onBack ?? (() => navigation.goBack())}
          />
        )}
        <View style={styles.title}>
          {children ?? (
            <Text
              role="heading"
              variant={hasBackButton ? 'heading' : 'title'}
              color="onHeader"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {title}
            </Text>
          )}
        </View>
        {action && <IconButton color="onHeader" {...action} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 6 },
  barWithoutBackButton: { paddingStart: 16 },
  divider: { borderBottomWidth: 1 },
  title: { flex: 1 },
});

export default Header;
