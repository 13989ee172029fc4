import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { passwordSchema } from '../../../functions/shared/schemas/fields.js';
import { selectIsGuest } from '../../redux/session/sessionSlice';
import { signUp } from '../../redux/session/signInThunks';
import Button from '../components/Button';
import FormMessage from '../components/FormMessage';
import useErrorText from '../hooks/useErrorText';
import useFormField, { validateFields } from '../hooks/useFormField';
import useSubmission from '../hooks/useSubmission';
import CredentialFields from './CredentialFields';
import StepLayout from './StepLayout';

const SignUpStep = ({ email, onChangeStep }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const getErrorText = useErrorText();
  const isGuest = useSelector(selectIsGuest);
  const password = useFormField(passwordSchema);

  const { submit, isPending, error } = useSubmission(async () => {
    if (validateFields([email, password])) {
      await dispatch(signUp(email.value, password.value));
    }
  });

  const isGuestConflict = isGuest && error?.reason === 'emailInUse';

  return (
    <StepLayout
      title={t('signIn.signUp.title')}
      icon="account-plus"
      description={t(isGuest ? 'signIn.signUp.guestDescription' : 'signIn.signUp.description')}>
      <CredentialFields email={email} password={password} isNewPassword onSubmit={submit} />
      <FormMessage
        text={isGuestConflict ? t('signIn.signUp.guestConflict') : error && getErrorText(error)}
      />
      <Button label={t('signIn.signUp.title')} isBusy={isPending} onPress={submit} />
      <Button
        variant="text"
        label={t('signIn.signUp.signInInstead')}
        onPress={() => onChangeStep('password')}
      />
    </StepLayout>
  );
};

export default SignUpStep;
