import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { signInCodeSchema } from '../../../functions/shared/schemas/fields.js';
import { validateInput } from '../../../functions/shared/validateInput.js';
import { requestSignInCode, signInWithCode } from '../../redux/session/signInThunks';
import Button from '../components/Button';
import FormMessage from '../components/FormMessage';
import TextField from '../components/TextField';
import useErrorText from '../hooks/useErrorText';
import useFormField from '../hooks/useFormField';
import useSubmission from '../hooks/useSubmission';
import StepLayout from './StepLayout';

const CodeStep = ({ email, onChangeStep, onConflict }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const getErrorText = useErrorText();
  const code = useFormField(signInCodeSchema);
  const [isResent, setIsResent] = useState(false);

  const verification = useSubmission(async completeCode => {
    resend.clearError();
    setIsResent(false);
    onConflict(await dispatch(signInWithCode(email.value, completeCode)));
  });

  const resend = useSubmission(async () => {
    verification.clearError();
    setIsResent(false);
    await dispatch(requestSignInCode(email.value));
    code.inputProps.onChangeText('');
    setIsResent(true);
  });

  const submitCode = () => code.validate() && verification.submit(code.value);

  const submitWhenComplete = text => {
    code.inputProps.onChangeText(text);
    const { value } = validateInput(signInCodeSchema, text);
    if (value && value !== code.value) {
      verification.submit(value);
    }
  };

  const error = verification.error ?? resend.error;

  return (
    <StepLayout
      title={t('signIn.code.title')}
      icon="email-lock"
      description={t('signIn.code.description', { email: email.value })}>
      <TextField
        {...code.inputProps}
        label={t('signIn.code.label')}
        onChangeText={submitWhenComplete}
        onSubmitEditing={submitCode}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        style={styles.code}
      />
      <FormMessage text={error && getErrorText(error)} />
      <FormMessage isSuccess text={isResent && t('signIn.code.resent')} />
      <Button label={t('signIn.title')} isBusy={verification.isPending} onPress={submitCode} />
      <Button
        variant="tonal"
        label={t('signIn.code.resend')}
        isBusy={resend.isPending}
        onPress={resend.submit}
      />
      <Button
        variant="text"
        label={t('signIn.useAnotherAddress')}
        onPress={() => onChangeStep('password')}
      />
    </StepLayout>
  );
};

const styles = StyleSheet.create({
  code: {
    minHeight: 44,
    fontSize: 24,
    fontWeight: '600',
    fontVariant: ['tabular-nums'],
    letterSpacing: 8,
  },
});

export default CodeStep;
