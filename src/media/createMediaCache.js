const MAX_MEDIA_CACHE_BYTES = 200 * 1024 * 1024;

// Image decoders detect PNG from the bytes, whereas the audio players rely on the extension.
const EXTENSION_BY_KIND = { image: 'jpg', voice: 'm4a' };

const getCacheDirectory = userId => `${userId}/media`;

const getCachePath = (userId, { conversationId, id, kind }) =>
  `${getCacheDirectory(userId)}/${conversationId}_${id}.${EXTENSION_BY_KIND[kind]}`;

/** Keeps the media of unlocked messages on the device, and evicts the oldest downloads first. */
export const createMediaCache = ({ files, mediaStore, maxSizeBytes = MAX_MEDIA_CACHE_BYTES }) => {
  const loadByPath = new Map();

  const evictOldestFiles = async (userId, newPath) => {
    const entries = await files.list(getCacheDirectory(userId));
    let totalBytes = entries.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
    for (const { path, sizeBytes } of entries.sort((a, b) => a.modifiedAt - b.modifiedAt)) {
      if (totalBytes > maxSizeBytes && path !== newPath) {
        await files.remove(path);
        totalBytes -= sizeBytes;
      }
    }
  };

  const downloadIfMissing = async (userId, message, path) => {
    if (!(await files.exists(path))) {
      await mediaStore.download(message, path);
      await evictOldestFiles(userId, path);
    }
    return files.getUri(path);
  };

  return {
    /** Resolves to the local URI of the message's media. Concurrent calls share one download. */
    load: (userId, message) => {
      const path = getCachePath(userId, message);
      if (!loadByPath.has(path)) {
        const load = downloadIfMissing(userId, message, path);
        loadByPath.set(
          path,
          load.finally(() => loadByPath.delete(path)),
        );
      }
      return loadByPath.get(path);
    },

    remove: async (userId, message) => {
      const path = getCachePath(userId, message);
      await loadByPath.get(path)?.catch(() => {});
      await files.remove(path);
    },
  };
};
