import { ERROR_REASONS } from './errorReasons.js';

const VALIDATION_OPTIONS = {
  convert: false,
  presence: 'required',
  errors: { wrap: { label: false } },
};

// The message of an unknown field quotes its name, which the caller chooses.
const MAX_ERROR_MESSAGE_LENGTH = 200;

const getReason = ({ type, context }) => {
  if (type === 'object.unknown') {
    return ERROR_REASONS.unknownField;
  }
  return context?.reason ?? ERROR_REASONS.invalidInput;
};

/**
 * Validates and normalizes `input`. Every key is required unless its schema is `optional()`.
 * Returns `{ value }`, or `{ reason, message }` for the first violation.
 */
export const validateInput = (schema, input) => {
  const { value, error } = schema.validate(input, VALIDATION_OPTIONS);
  if (!error) {
    return { value };
  }
  return {
    reason: getReason(error.details[0]),
    message: error.message.slice(0, MAX_ERROR_MESSAGE_LENGTH),
  };
};
