import { getFirestore } from 'firebase-admin/firestore';

export const PAGE_SIZE = 100;

/** Awaits `handlePage(snapshots)` for each page of `query`. It may update or delete the page. */
export const forEachPage = async (query, handlePage, pageSize = PAGE_SIZE) => {
  let page = await query.limit(pageSize).get();
  while (!page.empty) {
    await handlePage(page.docs);
    if (page.size < pageSize) {
      return;
    }
    page = await query.startAfter(page.docs.at(-1)).limit(pageSize).get();
  }
};

/** Commits one batch, filled by `addWrite(batch, documentRef)` for each of `snapshots`. */
const writeDocuments = async (snapshots, addWrite) => {
  if (snapshots.length === 0) {
    return;
  }
  const batch = getFirestore().batch();
  snapshots.forEach(snapshot => addWrite(batch, snapshot.ref));
  await batch.commit();
};

export const deleteDocuments = snapshots =>
  writeDocuments(snapshots, (batch, ref) => batch.delete(ref));

export const deleteMatches = query => forEachPage(query, deleteDocuments);

export const updateMatches = (query, fields) =>
  forEachPage(query, snapshots =>
    writeDocuments(snapshots, (batch, ref) => batch.update(ref, fields)),
  );
