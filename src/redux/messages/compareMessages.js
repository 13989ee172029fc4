/** Orders messages oldest first, as Firestore does: by `createdAt`, then by id. */
export const compareMessages = (first, second) =>
  first.createdAt - second.createdAt || Number(first.id > second.id) - Number(first.id < second.id);
