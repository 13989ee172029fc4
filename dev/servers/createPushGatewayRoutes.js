import { EventEmitter, once } from 'node:events';
import { PUSH_GATEWAY_SECRET } from '../settings.js';

const LONG_POLL_TIMEOUT_MS = 25000;

/** A push gateway that records what it accepts. A cursor is an index into the recorded pushes. */
export const createPushGatewayRoutes = failures => {
  const pushes = [];
  const emitter = new EventEmitter().setMaxListeners(0);

  const listPushes = (token, cursor = 0) =>
    pushes.slice(cursor).filter(push => !token || push.token === token);

  const recordPush = push => {
    pushes.push({ ...push, sequence: pushes.length, sentAt: Date.now() });
    emitter.emit(push.token);
    return { status: 204 };
  };

  const handleSend = ({ headers, body }) => {
    if (headers.authorization !== `Bearer ${PUSH_GATEWAY_SECRET}`) {
      return { status: 401 };
    }
    const push = JSON.parse(body);
    return failures.consume('push', push.token) ?? recordPush(push);
  };

  const handleStream = async ({ query }) => {
    const cursor = query.cursor ? Number(query.cursor) : pushes.length;
    if (listPushes(query.token, cursor).length === 0) {
      const signal = AbortSignal.timeout(LONG_POLL_TIMEOUT_MS);
      // A timeout is answered with an empty page.
      await once(emitter, query.token, { signal }).catch(() => {});
    }
    return { json: { pushes: listPushes(query.token, cursor), cursor: pushes.length } };
  };

  return {
    'POST /pushes': handleSend,
    'GET /pushes': ({ query }) => ({ json: listPushes(query.token) }),
    'GET /pushes/stream': handleStream,
  };
};
