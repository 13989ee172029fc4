/** The version of every key and file that the app stores on the device. */
export const STORAGE_FORMAT_VERSION = 1;

const parseStoredValue = text => {
  try {
    return JSON.parse(text) ?? undefined;
  } catch {
    return undefined;
  }
};

/** JSON storage under the keys `<scope>/<name>`. A missing or corrupt key reads as undefined. */
const createScopedStorage = (storage, scope) => {
  const getKey = name => `${scope}/${name}`;

  const listNames = async (namePrefix = '') =>
    (await storage.getAllKeys())
      .filter(key => key.startsWith(getKey(namePrefix)))
      .map(key => key.slice(getKey('').length));

  const readMany = async names => {
    const textByKey = await storage.getMany(names.map(getKey));
    return Object.fromEntries(names.map(name => [name, parseStoredValue(textByKey[getKey(name)])]));
  };

  /** Reads every name that starts with `namePrefix`. The result's keys omit that prefix. */
  const readByPrefix = async namePrefix => {
    const valueByName = await readMany(await listNames(namePrefix));
    return Object.fromEntries(
      Object.entries(valueByName).map(([name, value]) => [name.slice(namePrefix.length), value]),
    );
  };

  return {
    read: async name => parseStoredValue(await storage.getItem(getKey(name))),
    readMany,
    readByPrefix,
    write: (name, value) => storage.setItem(getKey(name), JSON.stringify(value)),
    remove: name => storage.removeItem(getKey(name)),
    clear: async () => storage.removeMany((await listNames()).map(getKey)),
  };
};

export const getDeviceStorage = ({ storage }) => createScopedStorage(storage, 'device');

export const getUserStorage = ({ storage }, userId) =>
  createScopedStorage(storage, `users/${userId}`);
