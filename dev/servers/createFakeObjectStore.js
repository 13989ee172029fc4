import { signPolicy } from './signedPolicy.js';

/** The functions' `objectStore`, backed by the fake servers at `url`. `put` is for arranging data. */
export const createFakeObjectStore = url => {
  const sendRequest = async (method, path, query, options) => {
    const response = await fetch(`${url}${path}?${new URLSearchParams(query)}`, {
      method,
      ...options,
    });
    if (!response.ok) {
      throw new Error(`${method} ${path} ${JSON.stringify(query)} returned ${response.status}`);
    }
    return response;
  };

  const listObjects = async prefix => (await sendRequest('GET', '/objects', { prefix })).json();

  return {
    createUploadLink: async conditions => ({
      url: `${url}/upload`,
      fields: {
        key: conditions.key,
        'Content-Type': conditions.contentType,
        policy: signPolicy({ ...conditions, operation: 'upload' }),
      },
    }),
    createDownloadLink: async conditions =>
      `${url}/download?policy=${signPolicy({ ...conditions, operation: 'download' })}`,
    getMetadata: async key => {
      const object = (await listObjects(key)).find(candidate => candidate.key === key);
      return object ? { sizeBytes: object.sizeBytes } : null;
    },
    readRange: async (key, start, length) => {
      const headers = { Range: `bytes=${start}-${start + length - 1}` };
      const response = await sendRequest('GET', '/object', { key }, { headers });
      return Buffer.from(await response.arrayBuffer());
    },
    copy: async (sourceKey, destinationKey) => {
      await sendRequest('POST', '/object/copy', { key: sourceKey, destinationKey });
    },
    remove: async keys => {
      await Promise.all(keys.map(key => sendRequest('DELETE', '/object', { key })));
    },
    async *list(prefix) {
      for (const { key, modifiedAt } of await listObjects(prefix)) {
        yield { key, modifiedAt };
      }
    },
    put: async (key, body, contentType) => {
      await sendRequest('PUT', '/object', { key, contentType }, { body });
    },
  };
};
