import { getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { createRefusal } from '../callables/createRefusal.js';
import { getUsernameRef, getUserRef } from '../firestore/references.js';
import { ERROR_REASONS } from '../shared/errorReasons.js';
import { isGuestAuthUser } from './authUsers.js';
import { createAccountDeletedRefusal, isActiveUser } from './userChecks.js';

const isAvailableTo = (userId, usernameSnapshot) =>
  !usernameSnapshot.exists || usernameSnapshot.get('userId') === userId;

export const checkUsername = async ({ userId, input }) => ({
  isAvailable: isAvailableTo(userId, await getUsernameRef(input.username).get()),
});

/** Creates or updates the caller's profile. A rename frees the previous username. */
export const saveProfile = async ({ clock }, { userId, input }) => {
  const isGuest = isGuestAuthUser(await getAuth().getUser(userId));
  const userRef = getUserRef(userId);
  const usernameRef = getUsernameRef(input.username);

  await getFirestore().runTransaction(async transaction => {
    const [user, username] = await transaction.getAll(userRef, usernameRef);
    if (user.get('deletedAt')) {
      throw createAccountDeletedRefusal();
    }
    if (!isAvailableTo(userId, username)) {
      throw createRefusal('already-exists', ERROR_REASONS.usernameTaken, 'username is in use');
    }

    if (user.exists && user.get('username') !== input.username) {
      transaction.delete(getUsernameRef(user.get('username')));
    }
    transaction.set(usernameRef, { userId });
    transaction.set(userRef, {
      ...input,
      authSubject: userId,
      isGuest,
      createdAt: user.get('createdAt') ?? Timestamp.fromMillis(clock.now()),
      deletedAt: null,
    });
  });
};

/** Copies the guest status from the Auth record to the profile, if there is one. */
export const syncAccountStatus = async ({ userId }) => {
  const [authUser, user] = await Promise.all([getAuth().getUser(userId), getUserRef(userId).get()]);
  const isGuest = isGuestAuthUser(authUser);
  if (isActiveUser(user)) {
    await user.ref.update({ isGuest });
  }
  return { isGuest };
};
