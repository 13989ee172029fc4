import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { createSmtpMailer } from '../../functions/adapters/createSmtpMailer.js';

const MAIL = { to: 'mira@example.com', subject: 'رمز الدخول', text: '<b>{{count}} 🦊' };

let smtpServer;
let receivedMails;

const startServer = async options => {
  smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    authOptional: true,
    closeTimeout: 100,
    onData: async (stream, session, callback) => {
      receivedMails.push({ ...(await PostalMime.parse(await buffer(stream))), user: session.user });
      callback();
    },
    ...options,
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
};

const createMailer = transportOptions =>
  createSmtpMailer({
    transportOptions: {
      host: '127.0.0.1',
      port: smtpServer.server.address().port,
      ...transportOptions,
    },
    senderAddress: 'no-reply@example.com',
    operatorAddress: 'operator@example.com',
  });

beforeEach(() => {
  receivedMails = [];
});

afterEach(() => new Promise(resolve => smtpServer.close(resolve)));

test('send delivers Unicode as plain text', async () => {
  await startServer();

  await createMailer().send(MAIL);

  expect(receivedMails).toMatchObject([
    {
      from: { name: 'Tillthen', address: 'no-reply@example.com' },
      to: [{ address: MAIL.to }],
      subject: MAIL.subject,
      text: expect.stringContaining(MAIL.text),
    },
  ]);
  expect(receivedMails[0].html).toBeUndefined();
});

test('sendToOperator delivers to operatorAddress', async () => {
  await startServer();

  await createMailer().sendToOperator({ subject: 'Report', text: 'Spam' });

  expect(receivedMails).toMatchObject([{ to: [{ address: 'operator@example.com' }] }]);
});

test('send authenticates with the configured credentials', async () => {
  await startServer({
    onAuth: ({ username, password }, _session, callback) =>
      callback(null, { user: `${username}:${password}` }),
  });

  await createMailer({ auth: { user: 'tillthen', pass: 'secret' } }).send(MAIL);

  expect(receivedMails).toMatchObject([{ user: 'tillthen:secret' }]);
});

test('send rejects when the server refuses the recipient', async () => {
  await startServer({ onRcptTo: (_address, _session, callback) => callback(new Error('Refused')) });

  await expect(createMailer().send(MAIL)).rejects.toMatchObject({ code: 'EENVELOPE' });
});

test('send rejects when requireTLS is set and the server has no TLS', async () => {
  await startServer();

  await expect(createMailer({ requireTLS: true }).send(MAIL)).rejects.toMatchObject({
    code: 'ETLS',
  });
});
