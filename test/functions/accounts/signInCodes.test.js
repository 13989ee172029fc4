import { Timestamp } from 'firebase-admin/firestore';
import { getSignInCodeRef } from '../../../functions/accounts/signInCodes.js';
import { adminAuth } from '../../support/admin.js';
import { createClient } from '../../support/clients.js';
import { expectRefusal, getOutcomes } from '../../support/expectRefusal.js';
import { failMail, listMail } from '../../support/fakes.js';
import { createEmail, requestCode, verifyCode } from './support/signInCodes.js';

const TOKEN_RESPONSE = { customToken: expect.any(String) };

const client = createClient();
let email;

beforeEach(() => {
  email = createEmail();
});

const getWrongCode = code => (code === '000000' ? '000001' : '000000');

const submitWrongCodes = async (code, attemptCount) => {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await expectRefusal(verifyCode(client, email, getWrongCode(code)), 'signInCodeIncorrect');
  }
};

describe('requestSignInCode', () => {
  const requestSignInCode = input =>
    client.callFunction('requestSignInCode', { email, locale: 'en', ...input });

  test.each([
    ['en', 'Your Tillthen sign-in code'],
    ['fr', 'Ton code de connexion Tillthen'],
    ['es', 'Tu código para iniciar sesión en Tillthen'],
    ['ar', 'رمز تسجيل الدخول إلى Tillthen'],
  ])('mails six digits in locale %s', async (locale, subject) => {
    await requestSignInCode({ locale });

    expect(await listMail(email)).toMatchObject([
      { subject, text: expect.stringMatching(/^\d{6}$/m) },
    ]);
  });

  test('normalizes the address', async () => {
    await requestSignInCode({ email: ` ${email.toUpperCase()} ` });

    expect(await listMail(email)).toHaveLength(1);
  });

  test('stores neither the code nor the address', async () => {
    await requestCode(client, email);

    expect((await getSignInCodeRef(email).get()).data()).toEqual({
      codeHash: expect.objectContaining({ length: 32 }),
      salt: expect.objectContaining({ length: 16 }),
      failedAttemptCount: 0,
      expiresAt: expect.any(Timestamp),
    });
  });

  test('sets the expiry 10 minutes ahead', async () => {
    const startMs = Date.now();

    const { serverTime } = await requestSignInCode();

    const issuedAtMs = (await getSignInCodeRef(email).get()).get('expiresAt').toMillis() - 600_000;
    expect(issuedAtMs).toBeGreaterThanOrEqual(startMs);
    expect(issuedAtMs).toBeLessThanOrEqual(serverTime);
  });

  test.each([
    ['has an account', () => adminAuth.createUser({ email })],
    ['has no account', () => {}],
  ])('discloses nothing about an address that %s', async (_description, arrangeAccount) => {
    await arrangeAccount();

    expect(await requestSignInCode()).toEqual({ serverTime: expect.any(Number) });
  });

  test('refuses a malformed address', () =>
    expectRefusal(requestSignInCode({ email: 'mira@' }), 'emailInvalid'));

  test('refuses when the mail server fails', async () => {
    await failMail(email);

    await expectRefusal(requestSignInCode(), 'mailUnavailable');
  });

  test('leaves the previous code usable when the mail server fails', async () => {
    const code = await requestCode(client, email);
    await failMail(email);
    await expectRefusal(requestSignInCode(), 'mailUnavailable');

    expect(await verifyCode(client, email, code)).toMatchObject(TOKEN_RESPONSE);
  });
});

describe('verifySignInCode', () => {
  test('accepts a code typed in Arabic digits with a space', async () => {
    const code = await requestCode(client, email);
    const arabicCode = code.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit]);

    const response = await verifyCode(
      client,
      email,
      `${arabicCode.slice(0, 3)} ${arabicCode.slice(3)}`,
    );

    expect(response).toMatchObject(TOKEN_RESPONSE);
  });

  test('accepts the code after four wrong attempts', async () => {
    const code = await requestCode(client, email);
    await submitWrongCodes(code, 4);

    expect(await verifyCode(client, email, code)).toMatchObject(TOKEN_RESPONSE);
  });

  test('refuses the code after five wrong attempts', async () => {
    const code = await requestCode(client, email);
    await submitWrongCodes(code, 5);

    await expectRefusal(verifyCode(client, email, code), 'signInCodeExpired');
  });

  test('checks only one of two concurrent guesses at the last attempt', async () => {
    const wrongCode = getWrongCode(await requestCode(client, email));
    await getSignInCodeRef(email).update({ failedAttemptCount: 4 });

    const outcomes = await getOutcomes([
      verifyCode(client, email, wrongCode),
      verifyCode(client, email, wrongCode),
    ]);

    expect(outcomes).toEqual(['signInCodeExpired', 'signInCodeIncorrect']);
  });

  test('refuses a used code', async () => {
    const code = await requestCode(client, email);
    await verifyCode(client, email, code);

    await expectRefusal(verifyCode(client, email, code), 'signInCodeExpired');
  });

  test('refuses an expired code', async () => {
    const code = await requestCode(client, email);
    await getSignInCodeRef(email).update({ expiresAt: Timestamp.now() });

    await expectRefusal(verifyCode(client, email, code), 'signInCodeExpired');
  });

  test('refuses a code that was mailed to another address', async () => {
    const code = await requestCode(client, email);

    await expectRefusal(verifyCode(client, createEmail(), code), 'signInCodeExpired');
  });

  test('refuses a malformed code', () =>
    expectRefusal(verifyCode(client, email, '12345'), 'signInCodeMalformed'));
});
