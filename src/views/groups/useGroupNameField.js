import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ERROR_REASONS } from '../../../functions/shared/errorReasons.js';
import { groupNameSchema } from '../../../functions/shared/schemas/fields.js';
import { validateInput } from '../../../functions/shared/validateInput.js';
import useErrorText from '../hooks/useErrorText';

/**
 * Returns the `fieldProps` of a group name's `TextField`, and `validateName`, which returns the
 * normalized name, or undefined if it is invalid. An empty name is reported only after that call.
 */
const useGroupNameField = (initialName = '') => {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const [text, setText] = useState(initialName);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { value: name, reason } = validateInput(groupNameSchema, text);
  const isErrorVisible = reason && (wasSubmitted || reason !== ERROR_REASONS.groupNameEmpty);

  const validateName = () => {
    setWasSubmitted(true);
    return name;
  };

  const fieldProps = {
    label: t('groups.name.label'),
    helperText: t('groups.name.hint'),
    errorText: isErrorVisible ? getErrorText({ reason }) : undefined,
    value: text,
    onChangeText: setText,
    enterKeyHint: 'done',
  };
  return { fieldProps, validateName };
};

export default useGroupNameField;
