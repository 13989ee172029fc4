export const runNotifications = () => () => () => {};
