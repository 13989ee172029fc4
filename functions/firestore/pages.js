export const PAGE_SIZE = 100;

/** Awaits `handlePage(snapshots)` for each page of `query`. It may update or delete the page. */
export const forEachPage = async (query, handlePage) => {
  let page = await query.limit(PAGE_SIZE).get();
  while (!page.empty) {
    await handlePage(page.docs);
    if (page.size < PAGE_SIZE) {
      return;
    }
    page = await query.startAfter(page.docs.at(-1)).limit(PAGE_SIZE).get();
  }
};

/** Commits one batch per page of `query`, filled by `addWrite(batch, documentRef)`. */
const writeMatches = (query, addWrite) =>
  forEachPage(query, snapshots => {
    const batch = query.firestore.batch();
    snapshots.forEach(snapshot => addWrite(batch, snapshot.ref));
    return batch.commit();
  });

export const deleteMatches = query => writeMatches(query, (batch, ref) => batch.delete(ref));

export const updateMatches = (query, fields) =>
  writeMatches(query, (batch, ref) => batch.update(ref, fields));
