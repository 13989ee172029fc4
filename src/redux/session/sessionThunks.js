import { signInAsGuest } from '../../firebase/auth';

export const continueAsGuest =
  () =>
  (_dispatch, _getState, { firebase }) =>
    signInAsGuest(firebase);
