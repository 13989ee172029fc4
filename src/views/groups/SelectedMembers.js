import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MIN_TOUCH_TARGET } from '../../assets/theme';
import Avatar from '../components/Avatar';
import Icon from '../components/Icon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import useProfile from '../hooks/useProfile';

const SelectedMember = ({ userId, onPress }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const profile = useProfile(userId);

  return (
    <Touchable
      aria-label={t('groups.remove.label', { name: profile?.displayName })}
      onPress={onPress}
      style={styles.member}>
      <Avatar emoji={profile?.emoji} colorSeed={userId} size={40} />
      <View style={[styles.removeMark, { backgroundColor: colors.onSurfaceVariant }]}>
        <Icon name="close" size={12} color="surface" />
      </View>
    </Touchable>
  );
};

/** The avatars of the selected friends, newest first. A tap deselects one. */
const SelectedMembers = ({ userIds, onRemove }) => {
  const { t } = useTranslation();

  if (userIds.length === 0) {
    return (
      <Text variant="secondary" color="onSurfaceVariant" numberOfLines={2} style={styles.container}>
        {t('groups.picker.hint')}
      </Text>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.container}>
      {[...userIds].reverse().map(userId => (
        <SelectedMember key={userId} userId={userId} onPress={() => onRemove(userId)} />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  member: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    marginEnd: 4,
  },
  removeMark: { position: 'absolute', top: 0, end: 0, padding: 2, borderRadius: 8 },
});

export default SelectedMembers;
