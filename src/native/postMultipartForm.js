import { createHttpError } from './errors';

const UPLOAD_TIMEOUT_MS = 5 * 60 * 1000;

/**
 * Posts `fields`, then `file` ({ uri, type, name }), which React Native reads natively from its
 * URI. It uses XMLHttpRequest because fetch reports no upload progress.
 */
export const postMultipartForm = ({ url, fields, file, onProgress, signal }) =>
  new Promise((resolve, reject) => {
    const rejectAsAborted = () =>
      reject(Object.assign(new Error('Upload was aborted'), { name: 'AbortError' }));
    if (signal?.aborted) {
      rejectAsAborted();
      return;
    }

    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    form.append('file', file);

    const request = new XMLHttpRequest();
    const abortRequest = () => request.abort();
    signal?.addEventListener('abort', abortRequest);

    request.upload.onprogress = ({ loaded, total }) => {
      if (total > 0) {
        onProgress?.(loaded / total);
      }
    };
    request.onload = () => {
      if (request.status >= 200 && request.status < 300) {
        resolve();
      } else {
        reject(createHttpError('Upload', request.status));
      }
    };
    request.onerror = () => reject(new Error('Upload failed with a network error'));
    request.ontimeout = () => reject(new Error(`Upload timed out after ${UPLOAD_TIMEOUT_MS} ms`));
    request.onabort = rejectAsAborted;
    request.onloadend = () => signal?.removeEventListener('abort', abortRequest);

    request.open('POST', url);
    request.timeout = UPLOAD_TIMEOUT_MS;
    request.send(form);
  });
