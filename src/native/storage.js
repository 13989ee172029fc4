import AsyncStorage from '@react-native-async-storage/async-storage';

// Unlike a createAsyncStorage() database, the default instance is excluded from iOS backups.
export const storage = {
  getItem: key => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: key => AsyncStorage.removeItem(key),
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getMany: keys => AsyncStorage.getMany(keys),
  removeMany: keys => AsyncStorage.removeMany(keys),
};
