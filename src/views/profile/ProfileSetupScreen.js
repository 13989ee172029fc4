import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { cancelProfileSetup } from '../../redux/session/sessionThunks';
import DiscardDialog from '../components/DiscardDialog';
import Header from '../components/Header';
import Screen from '../components/Screen';
import { AVATAR_EMOJIS } from './EmojiGrid';
import ProfileForm from './ProfileForm';
import useProfileForm from './useProfileForm';

const EMPTY_PROFILE = { username: '', displayName: '', emoji: AVATAR_EMOJIS[0] };

const ProfileSetupScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const form = useProfileForm(EMPTY_PROFILE);
  const [isConfirming, setIsConfirming] = useState(false);

  const returnToOnboarding = () => dispatch(cancelProfileSetup());

  return (
    <Screen>
      <Header
        title={t('profile.setupTitle')}
        hasBackButton
        onBack={form.hasUnsavedChanges ? () => setIsConfirming(true) : returnToOnboarding}
      />
      <ProfileForm form={form} />
      <DiscardDialog
        isOpen={isConfirming}
        onConfirm={returnToOnboarding}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
};

export default ProfileSetupScreen;
