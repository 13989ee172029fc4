import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import IconButton from '../components/IconButton';
import TextField from '../components/TextField';
import EmailField from './EmailField';

/** The email and password fields. `email` and `password` come from `useFormField`. */
const CredentialFields = ({ email, password, isNewPassword, onSubmit }) => {
  const { t } = useTranslation();
  const passwordRef = useRef(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  return (
    <>
      <EmailField
        field={email}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current.focus()}
      />
      <TextField
        {...password.inputProps}
        ref={passwordRef}
        label={t('signIn.password')}
        helperText={isNewPassword ? t('signIn.signUp.passwordHint') : undefined}
        secureTextEntry={!isPasswordVisible}
        autoCapitalize="none"
        autoComplete={isNewPassword ? 'new-password' : 'current-password'}
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={onSubmit}
        accessory={
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={t(isPasswordVisible ? 'signIn.hidePassword' : 'signIn.showPassword')}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            style={styles.visibilityButton}
          />
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  visibilityButton: { marginEnd: -8 },
});

export default CredentialFields;
