import { getFirestore } from 'firebase-admin/firestore';

const DELETE_PAGE_SIZE = 400;

/** Calls `handlePage` with each page of `query`'s snapshots, holding one page at a time. */
export const forEachPage = async (query, pageSize, handlePage) => {
  let pageQuery = query.limit(pageSize);
  while (pageQuery) {
    const { docs } = await pageQuery.get();
    if (docs.length > 0) {
      await handlePage(docs);
    }
    pageQuery = docs.length === pageSize ? query.limit(pageSize).startAfter(docs.at(-1)) : null;
  }
};

export const deleteDocuments = async snapshots => {
  if (snapshots.length === 0) {
    return;
  }
  const batch = getFirestore().batch();
  snapshots.forEach(snapshot => batch.delete(snapshot.ref));
  await batch.commit();
};

export const deleteQueryResults = query => forEachPage(query, DELETE_PAGE_SIZE, deleteDocuments);

/** Reads `refs` in one request, all at the same read time. */
export const getDocuments = async refs => (refs.length === 0 ? [] : getFirestore().getAll(...refs));
