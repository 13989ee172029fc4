import { objectStore } from '../../support/fakes.js';

export const listObjectKeys = async prefix => {
  const keys = [];
  for await (const { key } of objectStore.list(prefix)) {
    keys.push(key);
  }
  return keys;
};
