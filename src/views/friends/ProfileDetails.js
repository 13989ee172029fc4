import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatUsername } from '../../text/bidi';
import Button from '../components/Button';
import MenuRow from '../components/MenuRow';
import Text from '../components/Text';
import useLayoutDirection from '../hooks/useLayoutDirection';
import IdentityHeader from './IdentityHeader';
import useFriendActions from './useFriendActions';

const ICON_BY_OVERLAY = {
  unfriend: 'account-minus-outline',
  block: 'cancel',
  report: 'flag-outline',
};

const getOverlayNames = status => {
  switch (status) {
    case 'self':
    case 'deleted':
      return [];
    case 'blocked':
      return ['report'];
    case 'friend':
      return ['unfriend', 'block', 'report'];
    default:
      return ['block', 'report'];
  }
};

const ProfileDetails = ({ profile, isFromLink, onOpenOverlay, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const direction = useLayoutDirection();
  const { relationship, actions } = useFriendActions(profile.id, onClose);
  const status = profile.isDeleted ? 'deleted' : relationship;

  const openMyQr = () => {
    onClose();
    navigation.navigate('MyQr', undefined, { pop: true });
  };

  const buttonsByStatus = {
    self: [{ icon: 'qrcode', label: t('friends.myQr.title'), variant: 'tonal', onPress: openMyQr }],
    deleted: [{ label: t('common.close'), variant: 'tonal', onPress: onClose }],
  };

  return (
    <>
      <IdentityHeader
        avatar={{ emoji: profile.emoji, colorSeed: profile.id }}
        name={profile.displayName}
        subtitle={profile.username && formatUsername(profile.username, direction)}
      />
      <Text aria-live="polite" variant="secondary" color="onSurfaceVariant" style={styles.status}>
        {t(`friends.profile.status.${status}`, { context: isFromLink ? 'link' : undefined })}
      </Text>
      <View style={styles.buttons}>
        {(buttonsByStatus[status] ?? actions).map(({ icon, label, variant, onPress }) => (
          <Button
            key={label}
            icon={icon}
            label={label}
            variant={variant}
            onPress={onPress}
            style={styles.button}
          />
        ))}
      </View>
      {getOverlayNames(status).map(name => (
        <MenuRow
          key={name}
          icon={ICON_BY_OVERLAY[name]}
          label={t(`friends.actions.${name}`)}
          isDestructive={name !== 'unfriend'}
          onPress={() => onOpenOverlay(name)}
        />
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  status: { paddingHorizontal: 24, paddingTop: 12, textAlign: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 12, padding: 16, paddingBottom: 8 },
  button: { flexGrow: 1, flexShrink: 1 },
});

export default ProfileDetails;
