import { MINUTE_MS } from '../time/durations';

const MIN_LINK_LIFETIME_MS = MINUTE_MS;

// S3 servers answer an expired signature with 403, and some with 400.
const isLinkRejected = error => error.status === 403 || error.status === 400;

/** Runs `transfer`, and runs it once more if its link was rejected. */
const retryWithNewLink = async transfer => {
  try {
    return await transfer();
  } catch (error) {
    if (!isLinkRejected(error)) {
      throw error;
    }
    return transfer();
  }
};

/** Moves files to and from private storage through short-lived signed links. */
export const createMediaStore = ({ files, callFunction, serverClock }) => {
  // Each link counts against the daily upload limit, so the retries of one file share a link.
  const uploadLinkByPath = new Map();

  const getUploadLink = async ({ path, contentType, sizeBytes }) => {
    const link = uploadLinkByPath.get(path);
    if (!link || link.expiresAt - serverClock.getNow() < MIN_LINK_LIFETIME_MS) {
      uploadLinkByPath.set(
        path,
        await callFunction('createUploadLink', { contentType, sizeBytes }),
      );
    }
    return uploadLinkByPath.get(path);
  };

  const uploadOnce = async (file, { onProgress, signal }) => {
    const { path, contentType } = file;
    const { mediaKey, url, fields } = await getUploadLink(file);
    try {
      await files.upload({ path, contentType, url, fields, onProgress, signal });
    } catch (error) {
      if (isLinkRejected(error)) {
        uploadLinkByPath.delete(path);
      }
      throw error;
    }
    uploadLinkByPath.delete(path);
    return mediaKey;
  };

  const getLink = async ({ conversationId, id: messageId }) =>
    (await callFunction('getMediaLink', { conversationId, messageId })).url;

  return {
    /** Uploads `{ path, contentType, sizeBytes }`, and resolves to its `mediaKey`. */
    upload: (file, options = {}) => retryWithNewLink(() => uploadOnce(file, options)),

    /** Resolves to a download URL. It rejects with `messageLocked` before the unlock time. */
    getLink,

    download: (message, path) =>
      retryWithNewLink(async () => files.download(await getLink(message), path)),
  };
};
