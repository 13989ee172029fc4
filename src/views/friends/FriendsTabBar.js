import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { selectIncomingRequestUserIds } from '../../redux/friends/friendshipsSlice';
import Badge from '../components/Badge';
import Text from '../components/Text';
import Touchable from '../components/Touchable';

const TopTab = ({ title, isSelected, badgeCount, onPress }) => {
  const { colors } = useTheme();

  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <Text
        variant="label"
        color={isSelected ? 'primary' : 'onSurfaceVariant'}
        maxFontSizeMultiplier={1.3}
        style={styles.title}>
        {title}
      </Text>
      <Badge count={badgeCount} />
      {isSelected && <View style={[styles.indicator, { backgroundColor: colors.primary }]} />}
    </Touchable>
  );
};

const FriendsTabBar = ({ state, descriptors, navigation }) => {
  const { colors } = useTheme();
  const requestCount = useSelector(selectIncomingRequestUserIds).length;

  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
      {state.routes.map(({ key, name }, index) => (
        <TopTab
          key={key}
          title={descriptors[key].options.title}
          isSelected={index === state.index}
          badgeCount={name === 'Requests' ? requestCount : 0}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderBottomWidth: StyleSheet.hairlineWidth },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 8,
  },
  title: { flexShrink: 1 },
  indicator: {
    position: 'absolute',
    bottom: 0,
    start: 8,
    end: 8,
    height: 3,
    borderTopStartRadius: 3,
    borderTopEndRadius: 3,
  },
});

export default FriendsTabBar;
