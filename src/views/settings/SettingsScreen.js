import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { selectOwnProfile } from '../../redux/profiles/profilesSlice';
import { selectIsGuest } from '../../redux/session/sessionSlice';
import Header from '../components/Header';
import OfflineNotice from '../components/OfflineNotice';
import Screen from '../components/Screen';
import AccountCard from './AccountCard';
import GuestCard from './GuestCard';
import PreferencesCard from './PreferencesCard';
import ProfileCard from './ProfileCard';

const SettingsScreen = () => {
  const { t } = useTranslation();
  const profile = useSelector(selectOwnProfile);
  const isGuest = useSelector(selectIsGuest);

  // After a sign-out the screen stays mounted, without a profile, until its transition ends.
  return (
    <Screen hasBottomInset={false}>
      <Header title={t('common.tabs.settings')} />
      <OfflineNotice />
      {profile?.username && (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <ProfileCard profile={profile} />
          {isGuest && <GuestCard />}
          <PreferencesCard />
          <AccountCard username={profile.username} />
        </ScrollView>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: 12, padding: 16 },
});

export default SettingsScreen;
