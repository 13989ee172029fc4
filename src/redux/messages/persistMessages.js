export const persistMessages = () => () => () => {};
