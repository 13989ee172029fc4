const NO_OP_TRANSPORT = {
  download: async url => ({ uri: url, sizeBytes: 1 }),
  upload: async () => {},
};

/**
 * A file is a { uri, sizeBytes, modifiedAt } entry under its path. `transport` performs transfers;
 * the default one succeeds without a request.
 */
export const createFakeFiles = ({ entries = new Map(), transport = NO_OP_TRANSPORT } = {}) => {
  const uploads = [];
  const downloads = [];
  const nextTransferErrors = [];

  const listPaths = directory =>
    [...entries.keys()].filter(path => path.startsWith(`${directory}/`));

  const writeFile = (path, file) => {
    entries.set(path, { ...file, modifiedAt: Date.now() });
  };

  const throwNextTransferError = () => {
    if (nextTransferErrors.length > 0) {
      throw nextTransferErrors.shift();
    }
  };

  return {
    importFile: async (uri, path) => writeFile(path, { uri, sizeBytes: uri.length }),
    getUri: path => entries.get(path)?.uri ?? `file:///missing/${path}`,
    exists: async path => Boolean(entries.get(path)) || listPaths(path).length > 0,
    remove: async path => [path, ...listPaths(path)].forEach(key => entries.delete(key)),
    list: async directory =>
      listPaths(directory).map(path => {
        const { sizeBytes, modifiedAt } = entries.get(path);
        return { path, sizeBytes, modifiedAt };
      }),
    download: async (url, path) => {
      throwNextTransferError();
      writeFile(path, await transport.download(url));
      downloads.push({ url, path });
    },
    upload: async ({ path, contentType, url, fields, onProgress, signal }) => {
      throwNextTransferError();
      const file = entries.get(path);
      if (!file) {
        throw new Error(`No file at path ${path}`);
      }
      onProgress?.(0);
      await transport.upload({ uri: file.uri, url, fields, signal });
      onProgress?.(1);
      uploads.push({ path, contentType, url, fields });
    },
    getPaths: () => [...entries.keys()],
    uploads,
    downloads,
    /** Without `status`, the failure is a network error. */
    failNextTransfer: status =>
      nextTransferErrors.push(Object.assign(new Error('Injected transfer failure'), { status })),
  };
};
