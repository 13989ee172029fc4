import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectAuthUser, selectIsGuest } from '../../redux/session/sessionSlice';
import { formatUsername } from '../../text/bidi';
import Avatar from '../components/Avatar';
import Card from '../components/Card';
import IconButton from '../components/IconButton';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import useLayoutDirection from '../hooks/useLayoutDirection';

const ProfileCard = ({ profile }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGuest = useSelector(selectIsGuest);
  const { email } = useSelector(selectAuthUser);
  const username = formatUsername(profile.username, useLayoutDirection());

  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityHint={t('profile.editTitle')}
        onPress={() => navigation.navigate('EditProfile')}
        style={styles.profile}>
        <Avatar emoji={profile.emoji} colorSeed={profile.id} />
        <View style={styles.names}>
          <Text variant="rowTitle" numberOfLines={1} isUserText>
            {profile.displayName}
          </Text>
          <Text variant="secondary" color="onSurfaceVariant">
            {isGuest ? t('settings.guestUsername', { username }) : username}
          </Text>
          {email && (
            <Text variant="secondary" color="onSurfaceVariant" numberOfLines={1} isUserText>
              {email}
            </Text>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="qrcode"
        label={t('friends.myQr.title')}
        color="primary"
        onPress={() => navigation.navigate('MyQr')}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingEnd: 6 },
  profile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingStart: 16,
    paddingVertical: 16,
  },
  names: { flex: 1 },
});

export default ProfileCard;
