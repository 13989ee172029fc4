import { useTranslation } from 'react-i18next';

import IdentifierField from '../components/IdentifierField';

/** `field` comes from `useFormField`. */
const EmailField = ({ field, ...props }) => {
  const { t } = useTranslation();

  return (
    <IdentifierField
      {...field.inputProps}
      label={t('signIn.email')}
      keyboardType="email-address"
      autoComplete="email"
      // iOS pairs a saved password only with a field of the type `username`.
      textContentType="username"
      {...props}
    />
  );
};

export default EmailField;
