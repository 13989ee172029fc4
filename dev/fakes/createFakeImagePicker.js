const createDefaultImage = pickIndex => ({
  uri: `file:///picked/${pickIndex}.jpg`,
  contentType: 'image/jpeg',
  width: 1600,
  height: 1200,
  sizeBytes: 240000,
});

/** Each pick resolves to `createImage(pickIndex)`, unless a control has replaced the next one. */
export const createFakeImagePicker = (createImage = createDefaultImage) => {
  const nextOutcomes = [];
  let pickCount = 0;

  return {
    pickImage: async () => {
      const image = createImage(pickCount++);
      const getOutcome = nextOutcomes.shift();
      return getOutcome ? getOutcome(image) : image;
    },
    overrideNextPick: fields => nextOutcomes.push(image => ({ ...image, ...fields })),
    cancelNextPick: () => nextOutcomes.push(() => null),
    failNextPick: reason =>
      nextOutcomes.push(() => {
        throw Object.assign(new Error(`pickImage failed: ${reason}`), { reason });
      }),
  };
};
