import AsyncStorage from '@react-native-async-storage/async-storage';

import { storage } from '../../src/native/storage';

jest.mock('@react-native-async-storage/async-storage', () => require('./support/asyncStorageMock'));

test('a slow write does not overwrite a later one', async () => {
  const { setItem } = AsyncStorage;
  jest.spyOn(AsyncStorage, 'setItem').mockImplementationOnce(async (key, value) => {
    await new Promise(resolve => setTimeout(resolve, 100));
    await setItem(key, value);
  });

  storage.setItem('draft', 'Hel');
  storage.setItem('draft', 'Hello');
  await jest.runAllTimersAsync();

  expect(await storage.getItem('draft')).toBe('Hello');
});

test('getMany returns null for a removed key', async () => {
  await storage.setItem('draft', 'Hello');
  await storage.setItem('outbox', '[]');

  await storage.removeMany(['outbox']);

  expect(await storage.getMany(['draft', 'outbox'])).toEqual({ draft: 'Hello', outbox: null });
});
