import Joi from 'joi';

import { documentIdSchema, reportCommentSchema } from './fields.js';

export const REPORT_CATEGORIES = ['spam', 'harassment', 'inappropriate', 'other'];

export const createReportSchema = Joi.object({
  userId: documentIdSchema,
  conversationId: documentIdSchema.empty(null).optional(),
  messageId: documentIdSchema.empty(null).optional(),
  category: Joi.string().valid(...REPORT_CATEGORIES),
  comment: reportCommentSchema.empty(null).optional(),
}).with('messageId', 'conversationId');
