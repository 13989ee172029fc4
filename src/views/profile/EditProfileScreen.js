import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectOwnProfile } from '../../redux/profiles/profilesSlice';
import DiscardGuard from '../components/DiscardGuard';
import Header from '../components/Header';
import Screen from '../components/Screen';
import ProfileForm from './ProfileForm';
import useProfileForm from './useProfileForm';

const EditProfileScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const form = useProfileForm(useSelector(selectOwnProfile));

  useEffect(() => {
    if (form.isSaved) {
      navigation.goBack();
    }
  }, [form.isSaved, navigation]);

  return (
    <Screen>
      <Header title={t('profile.editTitle')} hasBackButton />
      <ProfileForm form={form} />
      <DiscardGuard hasChanges={form.hasUnsavedChanges} />
    </Screen>
  );
};

export default EditProfileScreen;
