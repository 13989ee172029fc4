import Joi from 'joi';

import { countCodePoints, hasVisibleCharacters, replaceLoneSurrogates } from '../normalize.js';

/** Builds a joi `custom` rule that fails with `reason` unless `isValid(value)`. */
export const createRule = (isValid, reason, describeViolation) => (value, helpers) =>
  isValid(value) ? value : helpers.message(`{{#label}} ${describeViolation(value)}`, { reason });

/** A string that is normalized before later rules run. `min(0)` lets '' reach those rules. */
export const createTextSchema = (normalize = text => text) =>
  Joi.string()
    .min(0)
    .custom(text => normalize(replaceLoneSurrogates(text)));

// The callable protocol encodes undefined as null, so null counts as absent.
export const makeOptional = schema => schema.empty(null).optional();

export const requireVisibleText = reason =>
  createRule(hasVisibleCharacters, reason, () => 'must contain a visible character');

export const requireMinLength = (minLength, reason) =>
  createRule(
    text => countCodePoints(text) >= minLength,
    reason,
    text => `must have at least ${minLength} code points, received ${countCodePoints(text)}`,
  );

export const requireMaxLength = (maxLength, reason) =>
  createRule(
    text => countCodePoints(text) <= maxLength,
    reason,
    text => `must have at most ${maxLength} code points, received ${countCodePoints(text)}`,
  );

export const requireMinimum = (minimum, reason) =>
  createRule(
    value => value >= minimum,
    reason,
    value => `must be at least ${minimum}, received ${value}`,
  );

export const requireMaximum = (maximum, reason) =>
  createRule(
    value => value <= maximum,
    reason,
    value => `must be at most ${maximum}, received ${value}`,
  );

export const requirePattern = (pattern, reason, description) =>
  createRule(
    text => pattern.test(text),
    reason,
    () => `must be ${description}`,
  );
