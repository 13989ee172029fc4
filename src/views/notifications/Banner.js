import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '../components/Icon';
import ProgressRing from '../components/ProgressRing';
import Text from '../components/Text';

const RING_BY_TYPE = {
  newMessage: { icon: 'lock', progress: 0.05 },
  unlock: { icon: 'lock-open-variant', progress: 1 },
  friendRequest: { icon: 'account-plus', progress: 1 },
};

const Banner = ({ title, description, type }) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { icon, progress } = RING_BY_TYPE[type];

  return (
    <View
      style={[
        styles.banner,
        {
          marginTop: insets.top + 4,
          backgroundColor: colors.lockedBubble,
          boxShadow: `0 6px 20px ${colors.backdrop}`,
        },
      ]}>
      <ProgressRing progress={progress} size={40} strokeWidth={3}>
        <Icon name={icon} size={18} color="lockedRing" />
      </ProgressRing>
      <View style={styles.text}>
        <Text variant="button" color="onLockedBubble" numberOfLines={1} isUserText>
          {title}
        </Text>
        <Text variant="secondary" color="onLockedBubbleVariant" numberOfLines={3}>
          {description}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: 8,
    padding: 12,
    borderRadius: 18,
  },
  text: { flex: 1 },
});

export default Banner;
