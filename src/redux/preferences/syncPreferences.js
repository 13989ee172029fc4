export const syncPreferences = () => () => () => {};
