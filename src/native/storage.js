import AsyncStorage from '@react-native-async-storage/async-storage';

import { createSerialQueue } from './createSerialQueue';

// Android runs each call on a thread pool, so concurrent writes could otherwise be reordered.
const enqueue = createSerialQueue();

// Unlike a createAsyncStorage() database, the default instance is excluded from iOS backups.
export const storage = {
  getItem: key => enqueue(() => AsyncStorage.getItem(key)),
  setItem: (key, value) => enqueue(() => AsyncStorage.setItem(key, value)),
  removeItem: key => enqueue(() => AsyncStorage.removeItem(key)),
  getAllKeys: () => enqueue(() => AsyncStorage.getAllKeys()),
  getMany: keys => enqueue(() => AsyncStorage.getMany(keys)),
  removeMany: keys => enqueue(() => AsyncStorage.removeMany(keys)),
};
