import Joi from 'joi';

import { ERROR_REASONS } from '../errorReasons.js';
import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_GROUP_NAME_LENGTH,
  MAX_MESSAGE_TEXT_LENGTH,
  MAX_PASSWORD_LENGTH,
  MAX_REPORT_COMMENT_LENGTH,
  MAX_USERNAME_LENGTH,
  MIN_PASSWORD_LENGTH,
  MIN_USERNAME_LENGTH,
  SIGN_IN_CODE_LENGTH,
} from '../limits.js';
import { LOCALES } from '../locales.js';
import {
  isSingleEmoji,
  normalizeEmail,
  normalizeEmoji,
  normalizeName,
  normalizeSignInCode,
  normalizeUsername,
} from '../normalize.js';
import { RESERVED_USERNAMES } from '../reservedUsernames.js';
import {
  createRule,
  createTextSchema,
  requireMaxLength,
  requireMinLength,
  requirePattern,
  requireVisibleText,
} from './rules.js';

const EMAIL_PATTERN =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@[a-z\d-]+(\.[a-z\d-]+)+$/;
const SIGN_IN_CODE_PATTERN = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`);

// Excludes "/", "." and the reserved "__name__" form, so an id is exactly one path segment.
const DOCUMENT_ID_PATTERN = /^[A-Za-z\d][\w-]{0,127}$/;

const trimText = text => text.trim();

const usernameCharactersSchema = createTextSchema(normalizeUsername)
  .custom(
    requirePattern(/^[a-z\d_]*$/, ERROR_REASONS.usernameInvalidCharacters, 'only a-z, 0-9 and _'),
  )
  .custom(requireMaxLength(MAX_USERNAME_LENGTH, ERROR_REASONS.usernameTooLong));

export const usernamePrefixSchema = usernameCharactersSchema.custom(
  requireMinLength(1, ERROR_REASONS.usernameTooShort),
);

export const usernameSchema = usernameCharactersSchema
  .custom(requireMinLength(MIN_USERNAME_LENGTH, ERROR_REASONS.usernameTooShort))
  .custom(
    createRule(
      // Firestore reserves ids of the form "__name__", and a username is a document id.
      username => !RESERVED_USERNAMES.has(username) && !/^__.*__$/.test(username),
      ERROR_REASONS.usernameReserved,
      () => 'is a reserved word',
    ),
  );

export const displayNameSchema = createTextSchema(normalizeName)
  .custom(requireVisibleText(ERROR_REASONS.displayNameEmpty))
  .custom(requireMaxLength(MAX_DISPLAY_NAME_LENGTH, ERROR_REASONS.displayNameTooLong));

export const groupNameSchema = createTextSchema(normalizeName)
  .custom(requireVisibleText(ERROR_REASONS.groupNameEmpty))
  .custom(requireMaxLength(MAX_GROUP_NAME_LENGTH, ERROR_REASONS.groupNameTooLong));

export const messageTextSchema = createTextSchema(trimText)
  .custom(requireVisibleText(ERROR_REASONS.textEmpty))
  .custom(requireMaxLength(MAX_MESSAGE_TEXT_LENGTH, ERROR_REASONS.textTooLong));

export const reportCommentSchema = createTextSchema(trimText).custom(
  requireMaxLength(MAX_REPORT_COMMENT_LENGTH, ERROR_REASONS.reportCommentTooLong),
);

export const emojiSchema = createTextSchema(normalizeEmoji).custom(
  createRule(isSingleEmoji, ERROR_REASONS.emojiInvalid, () => 'must be exactly one emoji'),
);

export const emailSchema = createTextSchema(normalizeEmail)
  .custom(requireMaxLength(MAX_EMAIL_LENGTH, ERROR_REASONS.emailInvalid))
  .custom(requirePattern(EMAIL_PATTERN, ERROR_REASONS.emailInvalid, 'an email address'));

export const passwordSchema = createTextSchema()
  .custom(requireMinLength(MIN_PASSWORD_LENGTH, ERROR_REASONS.passwordTooShort))
  .custom(requireMaxLength(MAX_PASSWORD_LENGTH, ERROR_REASONS.passwordTooLong));

export const signInCodeSchema = createTextSchema(normalizeSignInCode).custom(
  requirePattern(
    SIGN_IN_CODE_PATTERN,
    ERROR_REASONS.signInCodeMalformed,
    `${SIGN_IN_CODE_LENGTH} digits`,
  ),
);

export const localeSchema = Joi.string().valid(...LOCALES);

export const documentIdSchema = Joi.string().custom(
  requirePattern(DOCUMENT_ID_PATTERN, ERROR_REASONS.invalidInput, 'a document id'),
);

export const emptyInputSchema = Joi.object({});
