import { createRefusal } from '../callables/createRefusal.js';
import { ERROR_REASONS } from '../shared/errorReasons.js';

export const isActiveUser = userSnapshot => userSnapshot.exists && !userSnapshot.get('deletedAt');

export const createAccountDeletedRefusal = () =>
  createRefusal('unauthenticated', ERROR_REASONS.accountDeleted, 'account is deleted');

export const createUserNotFoundRefusal = userId =>
  createRefusal('not-found', ERROR_REASONS.userNotFound, `user ${userId} was not found`);

export const assertActiveUser = userSnapshot => {
  if (!isActiveUser(userSnapshot)) {
    throw createUserNotFoundRefusal(userSnapshot.id);
  }
};

export const assertHasProfile = account => {
  if (!account) {
    throw createRefusal(
      'failed-precondition',
      ERROR_REASONS.profileRequired,
      'caller has no profile',
    );
  }
};

export const assertOtherUser = (callerId, targetId) => {
  if (callerId === targetId) {
    throw createRefusal(
      'invalid-argument',
      ERROR_REASONS.cannotTargetSelf,
      "userId must differ from the caller's id",
    );
  }
};
