/** The part of Map that the fakes use, kept in localStorage so that it survives a restart. */
export const createStoredMap = (namespace, name) => {
  const prefix = `${namespace}:${name}:`;
  return {
    get: key => JSON.parse(localStorage.getItem(prefix + key)) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, JSON.stringify(value)),
    delete: key => localStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
};

/** Removes a phone's maps, and its Auth session, whose key ends with the Firebase app's name. */
export const clearNamespace = namespace =>
  Object.keys(localStorage)
    .filter(key => key.startsWith(`${namespace}:`) || key.endsWith(`:${namespace}`))
    .forEach(key => localStorage.removeItem(key));
