import Joi from 'joi';

import { ERROR_REASONS } from '../errorReasons.js';
import { MAX_GROUP_MEMBER_COUNT } from '../limits.js';
import { documentIdSchema, groupNameSchema } from './fields.js';
import { createRule } from './rules.js';

const MAX_INVITED_MEMBER_COUNT = MAX_GROUP_MEMBER_COUNT - 1;

/** The members of a new group, without its creator. */
const memberIdsSchema = Joi.array()
  .items(documentIdSchema.optional())
  .custom(
    createRule(
      ids => ids.length > 0,
      ERROR_REASONS.groupMembersRequired,
      () => 'must not be empty',
    ),
  )
  .custom(
    createRule(
      ids => ids.length <= MAX_INVITED_MEMBER_COUNT,
      ERROR_REASONS.groupFull,
      ids => `must have at most ${MAX_INVITED_MEMBER_COUNT} ids, received ${ids.length}`,
    ),
  )
  .custom(
    createRule(
      ids => new Set(ids).size === ids.length,
      ERROR_REASONS.duplicateMember,
      () => 'must not repeat an id',
    ),
  );

export const createGroupSchema = Joi.object({
  name: groupNameSchema,
  memberIds: memberIdsSchema,
  requestId: documentIdSchema.optional(),
});

/** The input of addMember and removeMember. */
export const memberReferenceSchema = Joi.object({
  conversationId: documentIdSchema,
  userId: documentIdSchema,
});

export const renameGroupSchema = Joi.object({
  conversationId: documentIdSchema,
  name: groupNameSchema,
});

export const leaveGroupSchema = Joi.object({ conversationId: documentIdSchema });
