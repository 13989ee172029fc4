import Joi from 'joi';

import { documentIdSchema } from './fields.js';

/** The input of every friend and block callable. */
export const userReferenceSchema = Joi.object({ userId: documentIdSchema });
