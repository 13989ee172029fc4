import { useTranslation } from 'react-i18next';

import TextField from '../components/TextField';

/** `field` comes from `useFormField`. */
const EmailField = ({ field, ...props }) => {
  const { t } = useTranslation();

  return (
    <TextField
      {...field.inputProps}
      label={t('signIn.email')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      // iOS pairs a saved password only with a field of the type `username`.
      textContentType="username"
      autoCorrect={false}
      spellCheck={false}
      {...props}
    />
  );
};

export default EmailField;
