import { getFirestore } from 'firebase-admin/firestore';

export const PAGE_SIZE = 100;

/** Yields the snapshots of `query`, a page at a time. The caller may update or delete a page. */
export async function* readPages(query, pageSize = PAGE_SIZE) {
  let page = await query.limit(pageSize).get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < pageSize) {
      return;
    }
    page = await query.startAfter(page.docs.at(-1)).limit(pageSize).get();
  }
}

/**
 * Like `readPages`, from a single request: a page costs no round trip, but can be as old as the
 * request. The stream's backpressure bounds the memory.
 */
export async function* streamPages(query, pageSize) {
  let page = [];
  for await (const snapshot of query.stream()) {
    page.push(snapshot);
    if (page.length === pageSize) {
      yield page;
      page = [];
    }
  }
  if (page.length > 0) {
    yield page;
  }
}

export const forEachPage = async (query, handlePage, pageSize) => {
  for await (const snapshots of readPages(query, pageSize)) {
    await handlePage(snapshots);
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
