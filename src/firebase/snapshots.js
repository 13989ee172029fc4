import { Timestamp } from 'firebase/firestore';

const toPlainValue = value => {
  if (value instanceof Timestamp) {
    return Math.floor(value.toMillis());
  }
  if (value === null || typeof value !== 'object' || Array.isArray(value)) {
    return value;
  }
  return Object.fromEntries(
    Object.entries(value).map(([fieldName, fieldValue]) => [fieldName, toPlainValue(fieldValue)]),
  );
};

/** Returns a document's id and fields, with times in ms, or null if it does not exist. */
export const toPlainDocument = snapshot =>
  snapshot.exists()
    ? { id: snapshot.id, ...toPlainValue(snapshot.data({ serverTimestamps: 'estimate' })) }
    : null;
