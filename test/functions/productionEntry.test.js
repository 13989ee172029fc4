import { readConfiguration } from '../../functions/configuration.js';
import { createFunctions } from '../../functions/createFunctions.js';
import * as deployedFunctions from '../../functions/index.js';

jest.mock('firebase-functions/logger');

const ENVIRONMENT = {
  S3_ENDPOINT: 'https://s3.example',
  S3_REGION: 'us-east-1',
  S3_BUCKET: 'media',
  S3_ACCESS_KEY: 'access-key',
  S3_SECRET_KEY: 'secret-key',
  PUSH_GATEWAY_URL: 'https://push.example/send',
  PUSH_GATEWAY_SECRET: 'gateway-secret',
  SMTP_HOST: 'smtp.example',
  SMTP_PORT: '587',
  SMTP_USER: 'mailer',
  SMTP_PASSWORD: 'password',
  MAIL_FROM: 'no-reply@tillthen.example',
  OPERATOR_EMAIL: 'operator@tillthen.example',
};

beforeEach(() => {
  Object.assign(process.env, ENVIRONMENT);
});

test('the entry exports every function by name', () => {
  expect(Object.keys(deployedFunctions).sort()).toEqual(Object.keys(createFunctions({})).sort());
});

test('every function is bound to the secrets that its initialization reads', () => {
  const boundSecrets = Object.values(deployedFunctions).map(({ __endpoint }) =>
    __endpoint.secretEnvironmentVariables.map(secret => secret.key).join(),
  );

  expect(new Set(boundSecrets)).toEqual(
    new Set(['S3_ACCESS_KEY,S3_SECRET_KEY,PUSH_GATEWAY_SECRET,SMTP_PASSWORD']),
  );
});

test('a configured entry handles a call', async () => {
  expect(await deployedFunctions.serverTime.run({ data: null })).toEqual({
    serverTime: expect.any(Number),
  });
});

test.each(Object.keys(ENVIRONMENT))('a missing %s fails by name', name => {
  delete process.env[name];

  expect(readConfiguration).toThrow(`${name} is not set`);
});

test.each(['S3_ENDPOINT', 'PUSH_GATEWAY_URL'])('%s without TLS is refused', name => {
  process.env[name] = 'http://plain.example';

  expect(readConfiguration).toThrow(`${name} must be an https:// address`);
});

test('mail requires TLS', () => {
  expect(readConfiguration().mailer.transportOptions.requireTLS).toBe(true);
});
