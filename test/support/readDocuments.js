import { getFirestore } from 'firebase-admin/firestore';

/** Returns the document's data through the Admin SDK, or undefined if it does not exist. */
export const readDocument = async path => (await getFirestore().doc(path).get()).data();

export const readCollection = async path =>
  (await getFirestore().collection(path).get()).docs.map(snapshot => snapshot.data());
