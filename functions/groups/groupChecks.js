import { createRefusal } from '../callables/createRefusal.js';
import { ERROR_REASONS } from '../shared/errorReasons.js';

export const isMember = (conversation, userId) =>
  conversation.exists && conversation.get('memberIds').includes(userId);

export const assertGroup = conversation => {
  if (conversation.get('type') !== 'group') {
    throw createRefusal(
      'failed-precondition',
      ERROR_REASONS.notGroup,
      `conversation ${conversation.id} is not a group`,
    );
  }
};

export const assertGroupAdmin = (conversation, userId) => {
  if (!isMember(conversation, userId)) {
    throw createRefusal(
      'permission-denied',
      ERROR_REASONS.notMember,
      `the caller is not a member of conversation ${conversation.id}`,
    );
  }
  assertGroup(conversation);
  if (conversation.get('adminId') !== userId) {
    throw createRefusal(
      'permission-denied',
      ERROR_REASONS.notAdmin,
      `the caller is not the admin of conversation ${conversation.id}`,
    );
  }
};
