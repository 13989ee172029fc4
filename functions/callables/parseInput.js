import { validateInput } from '../shared/validateInput.js';
import { createRefusal } from './createRefusal.js';

/** Returns the normalized `input`, or throws the refusal for its first violation of `schema`. */
export const parseInput = (schema, input) => {
  const { value, reason, message } = validateInput(schema, input);
  if (reason) {
    throw createRefusal('invalid-argument', reason, message);
  }
  return value;
};
