import { verifyPolicy } from './signedPolicy.js';

const createObjectResponse = ({ bytes, contentType }, rangeHeader = '') => {
  const headers = { 'Content-Type': contentType, 'Accept-Ranges': 'bytes' };
  const range = /^bytes=(\d+)-(\d*)$/.exec(rangeHeader);
  if (!range) {
    return { headers, bytes };
  }
  const start = Number(range[1]);
  const end = Math.min(range[2] ? Number(range[2]) : Infinity, bytes.length - 1);
  if (start > end) {
    return { status: 416 };
  }
  return {
    status: 206,
    headers: { ...headers, 'Content-Range': `bytes ${start}-${end}/${bytes.length}` },
    bytes: bytes.subarray(start, end + 1),
  };
};

/** An in-memory bucket. Apps use the signed /upload and /download; functions use the rest. */
export const createObjectStoreRoutes = failures => {
  const objectsByKey = new Map();

  const getFailure = key => failures.consume('objectStore', key);

  const writeObject = (key, { bytes, contentType }) => {
    objectsByKey.set(key, { bytes, contentType, modifiedAt: Date.now() });
    return { status: 204 };
  };

  const readObject = (key, headers) =>
    objectsByKey.has(key)
      ? createObjectResponse(objectsByKey.get(key), headers.range)
      : { status: 404 };

  const copyObject = (key, destinationKey) =>
    objectsByKey.has(key) ? writeObject(destinationKey, objectsByKey.get(key)) : { status: 404 };

  const deleteObject = key => {
    objectsByKey.delete(key);
    return { status: 204 };
  };

  const listObjects = prefix => ({
    json: [...objectsByKey]
      .filter(([key]) => key.startsWith(prefix))
      .map(([key, { bytes, modifiedAt }]) => ({ key, modifiedAt, sizeBytes: bytes.length })),
  });

  const handleUpload = async ({ headers, body }) => {
    const form = await new Response(body, {
      headers: { 'Content-Type': headers['content-type'] },
    }).formData();
    const key = form.get('key');
    const contentType = form.get('Content-Type');
    const policy = verifyPolicy(form.get('policy'), 'upload');
    if (!policy || policy.key !== key || policy.contentType !== contentType) {
      return { status: 403 };
    }
    const bytes = Buffer.from(await form.get('file').arrayBuffer());
    if (bytes.length === 0 || bytes.length > policy.maxSizeBytes) {
      return { status: 400 };
    }
    return getFailure(key) ?? writeObject(key, { bytes, contentType });
  };

  const handleDownload = ({ query, headers }) => {
    const policy = verifyPolicy(query.policy, 'download');
    return policy ? (getFailure(policy.key) ?? readObject(policy.key, headers)) : { status: 403 };
  };

  return {
    'POST /upload': handleUpload,
    'GET /download': handleDownload,
    'GET /objects': ({ query: { prefix } }) => getFailure(prefix) ?? listObjects(prefix),
    'GET /object': ({ query: { key }, headers }) => getFailure(key) ?? readObject(key, headers),
    'PUT /object': ({ query: { key, contentType }, body }) =>
      writeObject(key, { bytes: body, contentType }),
    'POST /object/copy': ({ query: { key, destinationKey } }) =>
      getFailure(key) ?? copyObject(key, destinationKey),
    'DELETE /object': ({ query: { key } }) => getFailure(key) ?? deleteObject(key),
  };
};
