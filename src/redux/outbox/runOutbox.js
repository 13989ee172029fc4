export const runOutbox = () => () => () => {};
