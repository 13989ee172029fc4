const values = new Map();

export default {
  getItem: async key => values.get(key) ?? null,
  setItem: async (key, value) => {
    values.set(key, value);
  },
  removeItem: async key => {
    values.delete(key);
  },
  getAllKeys: async () => [...values.keys()],
  getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
  removeMany: async keys => keys.forEach(key => values.delete(key)),
  clear: async () => values.clear(),
};
