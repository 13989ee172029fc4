import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { getLoopbackUrl, HOST } from '../ports.js';
import { createFailures } from './createFailures.js';
import { createMailbox } from './createMailbox.js';
import { createObjectStoreRoutes } from './createObjectStoreRoutes.js';
import { createPushGatewayRoutes } from './createPushGatewayRoutes.js';

const KEEP_ALIVE_TIMEOUT_MS = 10 * 60 * 1000;

const callRoute = async (routes, request) => {
  if (request.method === 'OPTIONS') {
    return { status: 204 };
  }
  const { pathname, searchParams } = new URL(request.url, `http://${HOST}`);
  const handleRoute = routes[`${request.method} ${pathname}`];
  if (!handleRoute) {
    return { status: 404 };
  }
  try {
    const query = Object.fromEntries(searchParams);
    return await handleRoute({ query, headers: request.headers, body: await buffer(request) });
  } catch (error) {
    return { status: 400, json: { message: error.message } };
  }
};

/**
 * Serves the fake object store, push gateway and mailbox until this process exits. Function
 * workers share no memory, so all of them reach this one instance over loopback.
 *
 * A route maps 'METHOD /path' to ({ query, headers, body }) → { status, headers, json | bytes }.
 */
export const startFakeServers = async (ports, additionalRoutes = {}) => {
  const failures = createFailures();
  const mailbox = createMailbox(failures);
  const routes = {
    ...failures.routes,
    ...mailbox.routes,
    ...createObjectStoreRoutes(failures),
    ...createPushGatewayRoutes(failures),
    ...additionalRoutes,
  };

  const httpServer = createServer(async (request, response) => {
    const { status = 200, headers, json, bytes } = await callRoute(routes, request);
    response.writeHead(status, {
      'Access-Control-Allow-Origin': getLoopbackUrl(ports.preview),
      'Access-Control-Allow-Headers': '*',
      'Cache-Control': 'no-store',
      'Content-Type': 'application/json',
      ...headers,
    });
    response.end(bytes ?? JSON.stringify(json));
  });
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;

  await Promise.all([
    once(httpServer.listen(ports.fakes, HOST), 'listening'),
    once(mailbox.smtpServer.listen(ports.smtp, HOST), 'listening'),
  ]);
};
