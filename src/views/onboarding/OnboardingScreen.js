import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { continueAsGuest } from '../../redux/session/sessionThunks';
import Button from '../components/Button';
import Screen from '../components/Screen';

const OnboardingScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  return (
    <Screen color="brand">
      <Button
        variant="onBrand"
        label={t('onboarding.continueAsGuest')}
        onPress={() => dispatch(continueAsGuest())}
      />
    </Screen>
  );
};

export default OnboardingScreen;
