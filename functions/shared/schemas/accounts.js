import Joi from 'joi';

import { normalizeUsername } from '../normalize.js';
import {
  displayNameSchema,
  emailSchema,
  emojiSchema,
  localeSchema,
  signInCodeSchema,
  usernamePrefixSchema,
  usernameSchema,
} from './fields.js';
import { createTextSchema, makeOptional } from './rules.js';

export const checkUsernameSchema = Joi.object({ username: usernameSchema });

export const searchUsersSchema = Joi.object({ usernamePrefix: usernamePrefixSchema });

export const saveProfileSchema = Joi.object({
  username: usernameSchema,
  displayName: displayNameSchema,
  emoji: emojiSchema,
});

export const requestSignInCodeSchema = Joi.object({ email: emailSchema, locale: localeSchema });

export const verifySignInCodeSchema = Joi.object({ email: emailSchema, code: signInCodeSchema });

/** `username` is the typed confirmation. An account without a profile has none to type. */
export const deleteMyDataSchema = Joi.object({
  username: makeOptional(createTextSchema(normalizeUsername)),
});
