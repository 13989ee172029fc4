import { getLoopbackUrl } from '../../dev/ports.js';
import { createFakeObjectStore } from '../../dev/servers/createFakeObjectStore.js';
import { ports } from './environment.js';
import { waitUntil } from './waitUntil.js';

export { OPERATOR_EMAIL } from '../../dev/settings.js';

const FAKES_URL = getLoopbackUrl(ports.fakes);

export const objectStore = createFakeObjectStore(FAKES_URL);

export const callFakeServers = async (method, path, query) => {
  const response = await fetch(`${FAKES_URL}${path}?${new URLSearchParams(query)}`, { method });
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  }
  return response;
};

export const listPushes = async token =>
  (await callFakeServers('GET', '/pushes', { token })).json();

export const listMail = async to => (await callFakeServers('GET', '/mail', { to })).json();

export const waitForPush = (token, isMatch = () => true) =>
  waitUntil(async () => (await listPushes(token)).findLast(isMatch));

export const waitForMail = (address, isMatch = () => true) =>
  waitUntil(async () => (await listMail(address)).findLast(isMatch));

const injectFailure = (service, prefix, options) =>
  callFakeServers('POST', '/failures', { service, prefix, ...options });

/** `options.status` defaults to 503 (410 reports a dead token), and `options.count` to unlimited. */
export const failPushes = (token, options) => injectFailure('push', token, options);

export const failMail = (address, options) => injectFailure('mail', address, options);

export const failObjectStore = (keyPrefix, options) =>
  injectFailure('objectStore', keyPrefix, options);

export const clearFailure = prefix => callFakeServers('DELETE', '/failures', { prefix });

/** Posts `bytes` to an upload link, as the app does. */
export const uploadFile = ({ url, fields }, bytes) => {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', new Blob([bytes]));
  return fetch(url, { method: 'POST', body: form });
};
