import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { emailSchema } from '../../../functions/shared/schemas/fields.js';
import { selectIsGuest, selectUserId } from '../../redux/session/sessionSlice';
import Screen from '../components/Screen';
import { useShowToast } from '../components/ToastProvider';
import useFormField from '../hooks/useFormField';
import useInterceptBack from '../hooks/useInterceptBack';
import AccountConflictDialog from './AccountConflictDialog';
import CodeStep from './CodeStep';
import PasswordResetStep from './PasswordResetStep';
import PasswordStep from './PasswordStep';
import SignUpStep from './SignUpStep';

const STEPS = {
  password: PasswordStep,
  signUp: SignUpStep,
  passwordReset: PasswordResetStep,
  code: CodeStep,
};

/** Whether the guest who opened the screen now has an email address, with the same uid. */
const useIsGuestLinked = () => {
  const userId = useSelector(selectUserId);
  const isGuest = useSelector(selectIsGuest);
  const [guestId] = useState(userId);
  return guestId !== null && userId === guestId && !isGuest;
};

/** A sign-in that changes the uid replaces all routes, so only a linked guest navigates back. */
const SignInScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const isGuestLinked = useIsGuestLinked();
  const email = useFormField(emailSchema);
  const [stepName, setStepName] = useState('password');
  const [conflictingAccount, setConflictingAccount] = useState(null);
  const Step = STEPS[stepName];

  useInterceptBack(stepName !== 'password' && !isGuestLinked, () => setStepName('password'));

  const handleGuestLinked = useEffectEvent(() => {
    showToast(t('signIn.guestLinked'));
    navigation.goBack();
  });

  useEffect(() => {
    if (isGuestLinked) {
      handleGuestLinked();
    }
  }, [isGuestLinked]);

  const closeConflict = () => {
    setConflictingAccount(null);
    setStepName('password');
  };

  return (
    <Screen>
      <Step email={email} onChangeStep={setStepName} onConflict={setConflictingAccount} />
      <AccountConflictDialog account={conflictingAccount} onClose={closeConflict} />
    </Screen>
  );
};

export default SignInScreen;
