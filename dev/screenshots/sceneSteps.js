export const pressFirstButton = (page, name) => page.getByRole('button', { name }).first().click();

export const ignoreRequest = () => {};

export const abortRequest = route => route.abort();

/** Restarts without the cache of the slice `sliceName`, and with Firestore's requests intercepted. */
export const restartWithoutCache = async (phone, sliceName, handleFirestoreRequest) => {
  await phone.page.getByRole('tab').first().waitFor();
  await phone.setForeground(false);
  await phone.evaluate(
    async ({ storage }, keySuffix) =>
      storage.removeMany((await storage.getAllKeys()).filter(key => key.endsWith(keySuffix))),
    `/cache/${sliceName}`,
  );
  await phone.close();
  await phone.page.route(/Firestore/, handleFirestoreRequest);
  await phone.start();
};
