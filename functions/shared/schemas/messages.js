import Joi from 'joi';

import { ERROR_REASONS } from '../errorReasons.js';
import {
  MAX_IMAGE_EDGE_PX,
  MAX_LOCK_DURATION_SEC,
  MAX_VOICE_DURATION_SEC,
  MAX_WAVEFORM_LEVEL,
  MAX_WAVEFORM_SAMPLE_COUNT,
  MIN_LOCK_DURATION_SEC,
} from '../limits.js';
import { documentIdSchema, messageTextSchema } from './fields.js';
import { makeOptional, requireMaximum, requireMinimum, requirePattern } from './rules.js';

const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const UPLOAD_KEY_PATTERN = /^uploads\/[\w-]{1,128}\/[\da-f-]{36}$/;

export const lockDurationSchema = Joi.number()
  .custom(requireMinimum(MIN_LOCK_DURATION_SEC, ERROR_REASONS.lockTooShort))
  .custom(requireMaximum(MAX_LOCK_DURATION_SEC, ERROR_REASONS.lockTooLong))
  .label('lockDurationSec');

const voiceDurationSchema = Joi.number()
  .integer()
  .min(1)
  .custom(requireMaximum(MAX_VOICE_DURATION_SEC, ERROR_REASONS.voiceTooLong));

const imageEdgeSchema = Joi.number()
  .integer()
  .min(1)
  .custom(requireMaximum(MAX_IMAGE_EDGE_PX, ERROR_REASONS.imageDimensionsTooLarge));

const waveformSchema = Joi.array()
  .items(Joi.number().integer().min(0).max(MAX_WAVEFORM_LEVEL).optional())
  .max(MAX_WAVEFORM_SAMPLE_COUNT);

const uploadKeySchema = Joi.string().custom(
  requirePattern(UPLOAD_KEY_PATTERN, ERROR_REASONS.uploadNotFound, 'a key from createUploadLink'),
);

const restrictToKinds = (kinds, schema) =>
  schema.empty(null).when('kind', { is: Joi.valid(...kinds), otherwise: Joi.forbidden() });

export const sendMessageSchema = Joi.object({
  conversationId: documentIdSchema,
  messageId: Joi.string().custom(
    requirePattern(UUID_PATTERN, ERROR_REASONS.invalidInput, 'a lowercase uuid'),
  ),
  kind: Joi.string().valid('text', 'image', 'voice'),
  text: restrictToKinds(['text'], messageTextSchema),
  mediaKey: restrictToKinds(['image', 'voice'], uploadKeySchema),
  width: restrictToKinds(['image'], imageEdgeSchema),
  height: restrictToKinds(['image'], imageEdgeSchema),
  durationSec: restrictToKinds(['voice'], voiceDurationSchema),
  waveform: restrictToKinds(['voice'], waveformSchema),
  replyToId: makeOptional(documentIdSchema),
  lockDurationSec: makeOptional(lockDurationSchema.integer()),
  // The range of an exact time depends on the server clock, so sendMessage checks it.
  unlockAt: makeOptional(Joi.number().integer()),
}).xor('lockDurationSec', 'unlockAt');

/** The input of getContent, getMediaLink and deleteMessage. */
export const messageReferenceSchema = Joi.object({
  conversationId: documentIdSchema,
  messageId: documentIdSchema,
});
