import { getAuth } from 'firebase-admin/auth';

const ignoreUserNotFound = error => {
  if (error.code !== 'auth/user-not-found') {
    throw error;
  }
  return null;
};

export const findAuthUserById = userId => getAuth().getUser(userId).catch(ignoreUserNotFound);

export const findAuthUserByEmail = email =>
  getAuth().getUserByEmail(email).catch(ignoreUserNotFound);

export const deleteAuthUser = userId => getAuth().deleteUser(userId).catch(ignoreUserNotFound);

/** Every sign-in method besides the anonymous one has an email address. */
export const isGuestAuthUser = authUser => !authUser.email;
