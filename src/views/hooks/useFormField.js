import { useState } from 'react';

import { validateInput } from '../../../functions/shared/validateInput.js';
import useErrorText from './useErrorText';

/**
 * The state of one text field, validated by a shared `schema`. `value` is the normalized text, or
 * undefined while the text is invalid. The error shows once the user leaves a field that has text,
 * or `validate` is called. `inputProps` are for a `TextField`.
 */
const useFormField = (schema, initialText = '') => {
  const getErrorText = useErrorText();
  const [text, setText] = useState(initialText);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const { value, reason } = validateInput(schema, text);

  const handleChangeText = nextText => {
    setText(nextText);
    setIsErrorVisible(false);
  };

  return {
    text,
    value,
    reason,
    validate: () => {
      setIsErrorVisible(true);
      return !reason;
    },
    inputProps: {
      value: text,
      onChangeText: handleChangeText,
      onBlur: () => text !== '' && setIsErrorVisible(true),
      errorText: isErrorVisible && reason ? getErrorText({ reason }) : undefined,
    },
  };
};

/** Shows the error of each invalid field, and returns whether all are valid. */
export const validateFields = fields => fields.map(field => field.validate()).every(Boolean);

export default useFormField;
