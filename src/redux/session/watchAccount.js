export const watchAccount = () => () => () => {};
