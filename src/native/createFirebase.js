import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth, inMemoryPersistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import { storage } from './storage';

export const createFirebase = options => {
  const app = initializeApp(options);

  return {
    // getAuth() keeps the session in memory only, which would lose a guest on restart.
    auth: initializeAuth(app, { persistence: getReactNativePersistence(storage) }),
    verificationAuth: initializeAuth(initializeApp(options, 'verification'), {
      persistence: inMemoryPersistence,
    }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
};
