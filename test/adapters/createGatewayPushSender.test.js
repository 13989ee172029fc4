import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { createGatewayPushSender } from '../../functions/adapters/createGatewayPushSender.js';

let server;

const startGateway = async (handleRequest, options) => {
  server = createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}/push`;
  return createGatewayPushSender({ url, secret: 'gateway-secret', timeoutMs: 30000, ...options });
};

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

test('a push is posted as JSON with the secret as a bearer token', async () => {
  const requests = [];
  const pushSender = await startGateway(async (request, response) => {
    const { method, headers } = request;
    requests.push({ method, authorization: headers.authorization, body: await json(request) });
    response.end();
  });

  await pushSender.send('token', 'Title', 'Body', { type: 'unlock' });

  expect(requests).toEqual([
    {
      method: 'POST',
      authorization: 'Bearer gateway-secret',
      body: { token: 'token', title: 'Title', body: 'Body', data: { type: 'unlock' } },
    },
  ]);
});

test.each([
  [410, true],
  [404, false],
  [503, false],
])('status %i rejects with isTokenInvalid %s', async (status, isTokenInvalid) => {
  const pushSender = await startGateway((_request, response) => response.writeHead(status).end());

  await expect(pushSender.send('token', 'Title', 'Body', {})).rejects.toMatchObject({
    isTokenInvalid,
  });
});

test('a gateway that never responds times out', async () => {
  const pushSender = await startGateway(() => {}, { timeoutMs: 50 });

  await expect(pushSender.send('token', 'Title', 'Body', {})).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});

test('a redirect is not followed', async () => {
  const pushSender = await startGateway((request, response) =>
    response.writeHead(request.url === '/push' ? 307 : 200, { Location: '/moved' }).end(),
  );

  await expect(pushSender.send('token', 'Title', 'Body', {})).rejects.toThrow();
});
