import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { requestPasswordReset } from '../../redux/session/signInThunks';
import Button from '../components/Button';
import FormMessage from '../components/FormMessage';
import useErrorText from '../hooks/useErrorText';
import useSubmission from '../hooks/useSubmission';
import EmailField from './EmailField';
import StepLayout from './StepLayout';

const PasswordResetStep = ({ email, onChangeStep }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const getErrorText = useErrorText();
  const [recipient, setRecipient] = useState(null);

  const { submit, isPending, error } = useSubmission(async () => {
    setRecipient(null);
    if (email.validate()) {
      await dispatch(requestPasswordReset(email.value));
      setRecipient(email.value);
    }
  });

  return (
    <StepLayout
      title={t('signIn.reset.title')}
      icon="lock-reset"
      description={t('signIn.reset.description')}>
      <EmailField field={email} enterKeyHint="send" onSubmitEditing={submit} />
      <FormMessage text={error && getErrorText(error)} />
      <FormMessage isSuccess text={recipient && t('signIn.reset.sent', { email: recipient })} />
      <Button label={t('signIn.reset.submit')} isBusy={isPending} onPress={submit} />
      <Button
        variant="text"
        label={t('signIn.reset.backToSignIn')}
        onPress={() => onChangeStep('password')}
      />
    </StepLayout>
  );
};

export default PasswordResetStep;
