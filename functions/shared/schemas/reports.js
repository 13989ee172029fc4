import Joi from 'joi';

import { documentIdSchema, reportCommentSchema } from './fields.js';
import { makeOptional } from './rules.js';

export const REPORT_CATEGORIES = ['spam', 'harassment', 'inappropriate', 'other'];

export const createReportSchema = Joi.object({
  userId: documentIdSchema,
  conversationId: makeOptional(documentIdSchema),
  messageId: makeOptional(documentIdSchema),
  category: Joi.string().valid(...REPORT_CATEGORIES),
  comment: makeOptional(reportCommentSchema),
}).with('messageId', 'conversationId');
