import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { createTextSchema, requireMinLength } from '../../../functions/shared/schemas/rules.js';
import { selectIsGuest } from '../../redux/session/sessionSlice';
import { requestSignInCode, signInWithPassword } from '../../redux/session/signInThunks';
import Button from '../components/Button';
import FormMessage from '../components/FormMessage';
import Text from '../components/Text';
import useErrorText from '../hooks/useErrorText';
import useFormField, { validateFields } from '../hooks/useFormField';
import useSubmission from '../hooks/useSubmission';
import CredentialFields from './CredentialFields';
import StepLayout from './StepLayout';

// Firebase's reset page accepts passwords shorter than the sign-up minimum.
const existingPasswordSchema = createTextSchema().custom(requireMinLength(1, 'passwordMissing'));

const PasswordStep = ({ email, onChangeStep, onConflict }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const getErrorText = useErrorText();
  const isGuest = useSelector(selectIsGuest);
  const password = useFormField(existingPasswordSchema);

  const signIn = useSubmission(async () => {
    codeRequest.clearError();
    if (validateFields([email, password])) {
      onConflict(await dispatch(signInWithPassword(email.value, password.value)));
    }
  });

  const codeRequest = useSubmission(async () => {
    signIn.clearError();
    if (email.validate()) {
      await dispatch(requestSignInCode(email.value));
      onChangeStep('code');
    }
  });

  const error = signIn.error ?? codeRequest.error;
  const separatorLine = <View style={[styles.line, { backgroundColor: colors.outlineVariant }]} />;

  return (
    <StepLayout
      title={t('signIn.title')}
      icon="account-lock"
      description={t(isGuest ? 'signIn.guestDescription' : 'signIn.description')}>
      <CredentialFields email={email} password={password} onSubmit={signIn.submit} />
      <Button
        variant="text"
        isCompact
        label={t('signIn.forgotPassword')}
        onPress={() => onChangeStep('passwordReset')}
        style={styles.resetButton}
      />
      <FormMessage text={error && getErrorText(error)} />
      <Button label={t('signIn.title')} isBusy={signIn.isPending} onPress={signIn.submit} />
      <View style={styles.separator}>
        {separatorLine}
        <Text variant="secondary" color="onSurfaceVariant">
          {t('signIn.or')}
        </Text>
        {separatorLine}
      </View>
      <Button
        variant="tonal"
        icon="email-outline"
        label={t('signIn.code.request')}
        isBusy={codeRequest.isPending}
        onPress={codeRequest.submit}
      />
      <Button
        variant="text"
        label={t('signIn.signUp.open')}
        onPress={() => onChangeStep('signUp')}
      />
    </StepLayout>
  );
};

const styles = StyleSheet.create({
  resetButton: { alignSelf: 'flex-end', marginVertical: -8 },
  separator: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  line: { flex: 1, height: 1 },
});

export default PasswordStep;
