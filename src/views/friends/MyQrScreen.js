import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { useServices } from '../../AppContext';
import { selectOwnProfile } from '../../redux/profiles/profilesSlice';
import { formatUsername } from '../../text/bidi';
import { buildProfileLink } from '../../text/profileLink';
import Button from '../components/Button';
import Header from '../components/Header';
import Screen from '../components/Screen';
import Text from '../components/Text';
import { useShowToast } from '../components/ToastProvider';
import useLayoutDirection from '../hooks/useLayoutDirection';
import QrCard from './QrCard';

const MyQrScreen = () => {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const { clipboard, sharing } = useServices();
  const showToast = useShowToast();
  const direction = useLayoutDirection();
  const profile = useSelector(selectOwnProfile);
  const buttonVariant = dark ? 'tonal' : 'onBrandOutline';

  const copyUsername = () => {
    clipboard.setText(`@${profile.username}`);
    showToast(t('friends.myQr.copied'));
  };

  // The link is not interpolated: bidi isolates next to it would become part of the address.
  const shareLink = () => {
    const username = formatUsername(profile.username, direction);
    return sharing.shareText(
      `${t('friends.myQr.invitation', { username })}\n${buildProfileLink(profile)}`,
    );
  };

  return (
    <Screen color="header">
      <Header title={t('friends.myQr.title')} hasBackButton />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.column}>
          <QrCard profile={profile} />
          <Text color="onHeader" style={styles.hint}>
            {t('friends.myQr.hint')}
          </Text>
          <View style={styles.buttons}>
            <Button
              variant={buttonVariant}
              icon="content-copy"
              label={t('friends.myQr.copy')}
              onPress={copyUsername}
              style={styles.button}
            />
            <Button
              variant={buttonVariant}
              icon="share-variant"
              label={t('friends.myQr.share')}
              onPress={shareLink}
              style={styles.button}
            />
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingBottom: 24,
  },
  column: { width: '100%', maxWidth: 328, gap: 16 },
  hint: { textAlign: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 8 },
});

export default MyQrScreen;
