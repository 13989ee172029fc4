/** `entries` is a Map, or an object with a Map's get, set, delete and keys. */
export const createFakeStorage = (entries = new Map()) => {
  const getValue = key => entries.get(key) ?? null;
  const removeMany = async keys => keys.forEach(key => entries.delete(key));

  return {
    getItem: async key => getValue(key),
    setItem: async (key, value) => {
      if (typeof value !== 'string') {
        throw new TypeError(`The value of ${key} must be a string, received ${typeof value}`);
      }
      entries.set(key, value);
    },
    removeItem: key => removeMany([key]),
    getAllKeys: async () => [...entries.keys()],
    getMany: async keys => Object.fromEntries(keys.map(key => [key, getValue(key)])),
    removeMany,
    entries,
  };
};
