import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { MAX_BAR_FONT_SCALE } from '../assets/theme';
import { selectIncomingRequestUserIds } from '../redux/friends/friendshipsSlice';
import Badge from '../views/components/Badge';
import Icon from '../views/components/Icon';
import Text from '../views/components/Text';
import Touchable from '../views/components/Touchable';

const TABS = {
  Chats: { icon: 'chat', labelKey: 'common.tabs.chats' },
  Friends: { icon: 'account-multiple', labelKey: 'common.tabs.friends' },
  Settings: { icon: 'cog', labelKey: 'common.tabs.settings' },
};

const TabButton = ({ icon, labelKey, isSelected, badgeCount, onPress }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const color = isSelected ? 'primary' : 'onSurfaceVariant';

  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <View style={[styles.pill, isSelected && { backgroundColor: colors.primaryContainer }]}>
        <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
        <Badge count={badgeCount} style={styles.badge} />
      </View>
      <Text
        variant="caption"
        color={color}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}>
        {t(labelKey)}
      </Text>
    </Touchable>
  );
};

const MainTabBar = ({ state, navigation, insets }) => {
  const { colors } = useTheme();
  const requestCount = useSelector(selectIncomingRequestUserIds).length;

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderTopColor: colors.outlineVariant,
          paddingBottom: insets.bottom,
        },
      ]}>
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          {...TABS[name]}
          isSelected={index === state.index}
          badgeCount={name === 'Friends' ? requestCount : 0}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: 'center', gap: 4, paddingTop: 8, paddingBottom: 4 },
  pill: { width: 60, height: 30, borderRadius: 15, alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: -6, start: 36 },
  label: { fontWeight: '600' },
});

export default MainTabBar;
