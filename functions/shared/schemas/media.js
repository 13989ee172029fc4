import Joi from 'joi';

import { ERROR_REASONS } from '../errorReasons.js';
import { MAX_UPLOAD_SIZE_BYTES } from '../limits.js';
import { createRule, requireMaximum, requireMinimum } from './rules.js';

const UPLOAD_CONTENT_TYPES = ['image/jpeg', 'image/png', 'audio/mp4'];

export const fileSizeSchema = Joi.number()
  .integer()
  .custom(requireMinimum(1, ERROR_REASONS.fileEmpty))
  .custom(requireMaximum(MAX_UPLOAD_SIZE_BYTES, ERROR_REASONS.fileTooLarge));

export const createUploadLinkSchema = Joi.object({
  contentType: Joi.string().custom(
    createRule(
      contentType => UPLOAD_CONTENT_TYPES.includes(contentType),
      ERROR_REASONS.fileTypeUnsupported,
      () => `must be one of ${UPLOAD_CONTENT_TYPES.join(', ')}`,
    ),
  ),
  sizeBytes: fileSizeSchema,
});
