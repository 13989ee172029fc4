import { getFirestore } from 'firebase-admin/firestore';

/** Reads `refs` in one request, all at the same read time. */
export const getDocuments = async refs => (refs.length === 0 ? [] : getFirestore().getAll(...refs));
