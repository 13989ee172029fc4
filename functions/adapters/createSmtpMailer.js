import nodemailer from 'nodemailer';

// Nodemailer waits for minutes by default, and the app's requests time out after 15 s.
const TIMEOUT_MS = 10000;

/**
 * Sends plain-text mail over SMTP.
 *
 * @param {object} settings
 * @param {object} settings.transportOptions Nodemailer's SMTP options: host, port, TLS and auth.
 * @param {string} settings.senderAddress
 * @param {string} settings.operatorAddress The recipient of `sendToOperator`.
 */
export const createSmtpMailer = ({ transportOptions, senderAddress, operatorAddress }) => {
  const transport = nodemailer.createTransport({
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
    ...transportOptions,
  });

  const send = async ({ to, subject, text }) => {
    await transport.sendMail({
      from: { name: 'Tillthen', address: senderAddress },
      to,
      subject,
      text,
    });
  };

  return {
    send,
    sendToOperator: ({ subject, text }) => send({ to: operatorAddress, subject, text }),
  };
};
