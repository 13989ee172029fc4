import { createUsername } from '../../../support/arrange.js';
import { listMail } from '../../../support/fakes.js';

export const createEmail = () => `${createUsername()}@example.com`;

/** Requests a code, and returns it as read from the mail. */
export const requestCode = async (client, email) => {
  await client.callFunction('requestSignInCode', { email, locale: 'en' });
  const mails = await listMail(email);
  return mails.at(-1).text.match(/\d{6}/)[0];
};

export const verifyCode = (client, email, code) =>
  client.callFunction('verifySignInCode', { email, code });
