export const persistDrafts = () => () => () => {};
