import { createRefusal } from '../callables/createRefusal.js';
import { requireMembership } from '../messages/messageAccess.js';
import { ERROR_REASONS } from '../shared/errorReasons.js';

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
  requireMembership(conversation, userId);
  assertGroup(conversation);
  if (conversation.get('adminId') !== userId) {
    throw createRefusal(
      'permission-denied',
      ERROR_REASONS.notAdmin,
      `the caller is not the admin of conversation ${conversation.id}`,
    );
  }
};
