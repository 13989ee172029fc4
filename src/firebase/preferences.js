import { doc, serverTimestamp, setDoc } from 'firebase/firestore';

import { subscribeToDocument } from './subscriptions';

const getPreferencesRef = (firestore, userId) =>
  doc(firestore, 'users', userId, 'settings', 'preferences');

const omitUndefined = fields =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));

/** Calls `onData` with those of `language`, `theme` and `areNotificationsEnabled` that are set. */
export const subscribeToPreferences = ({ firestore }, userId, { onData, onError }) =>
  subscribeToDocument(getPreferencesRef(firestore, userId), {
    onData: stored => {
      const { locale, theme, areNotificationsEnabled } = stored ?? {};
      onData(omitUndefined({ language: locale, theme, areNotificationsEnabled }));
    },
    onError,
  });

/** Merges the given preferences. It resolves once the server has them, so not while offline. */
export const savePreferences = ({ firestore }, userId, { language, ...otherPreferences }) =>
  setDoc(
    getPreferencesRef(firestore, userId),
    omitUndefined({ ...otherPreferences, locale: language, updatedAt: serverTimestamp() }),
    { merge: true },
  );
