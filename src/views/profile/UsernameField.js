import { useTranslation } from 'react-i18next';

import { ERROR_REASONS } from '../../../functions/shared/errorReasons.js';
import { formatUsername } from '../../text/bidi';
import Icon from '../components/Icon';
import IdentifierField from '../components/IdentifierField';
import Spinner from '../components/Spinner';
import useErrorText from '../hooks/useErrorText';
import useLayoutDirection from '../hooks/useLayoutDirection';

const ACCESSORY_BY_STATUS = {
  checking: <Spinner />,
  available: <Icon name="check-circle" color="success" />,
  taken: <Icon name="alert-circle" color="error" />,
};

/** `field` comes from `useFormField`, and `status` from `useUsernameAvailability`. */
const UsernameField = ({ field, status, ...props }) => {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const direction = useLayoutDirection();

  const reason = status === 'taken' ? ERROR_REASONS.usernameTaken : field.reason;
  // A username is too short while it is being typed, so only that error is deferred.
  const isErrorImmediate = reason && reason !== ERROR_REASONS.usernameTooShort;

  return (
    <IdentifierField
      {...field.inputProps}
      label={t('profile.username')}
      errorText={isErrorImmediate ? getErrorText({ reason }) : field.inputProps.errorText}
      helperText={t(`profile.usernameStatus.${status ?? 'idle'}`, {
        username: formatUsername(field.value ?? '', direction),
      })}
      helperColor={status === 'available' ? 'success' : undefined}
      accessory={ACCESSORY_BY_STATUS[status]}
      {...props}
    />
  );
};

export default UsernameField;
