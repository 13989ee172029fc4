import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** An SMTP server that keeps what it receives, and the HTTP route that lists it. */
export const createMailbox = failures => {
  const mails = [];

  const recordMail = async (stream, { envelope }) => {
    const { subject, text } = await PostalMime.parse(await buffer(stream));
    for (const { address } of envelope.rcptTo) {
      mails.push({ to: address, subject, text, sequence: mails.length, sentAt: Date.now() });
    }
  };

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, callback) =>
      callback(failures.consume('mail', address) && new Error(`Injected failure for ${address}`)),
    onData: (stream, session, callback) =>
      recordMail(stream, session).then(() => callback(), callback),
  });
  smtpServer.on('error', error => console.error(`Fake SMTP server: ${error.message}`));

  const routes = {
    'GET /mail': ({ query }) => ({ json: mails.filter(mail => !query.to || mail.to === query.to) }),
  };
  return { smtpServer, routes };
};
