import { createRefusal } from '../callables/createRefusal.js';
import { consumeRateLimit } from '../rateLimits/consumeRateLimit.js';
import { RATE_LIMITS } from '../rateLimits/rateLimits.js';
import { ERROR_REASONS } from '../shared/errorReasons.js';
import { logFailure } from '../utilities/logFailure.js';
import { buildSignInCodeMail } from './signInCodeMail.js';
import { generateSignInCode, hashEmail, storeSignInCode } from './signInCodes.js';

/** Mails a code. It never looks the address up, so it cannot disclose whether an account has it. */
export const requestSignInCode = async ({ mailer, clock }, { input: { email, locale } }) => {
  await consumeRateLimit(RATE_LIMITS.requestSignInCode, hashEmail(email), clock.now());

  const code = generateSignInCode();
  try {
    await mailer.send({ to: email, ...buildSignInCodeMail(locale, code) });
  } catch (error) {
    // An SMTP error message can quote the address, so only the error code is logged.
    logFailure('requestSignInCode', { code: error.code });
    throw createRefusal('unavailable', ERROR_REASONS.mailUnavailable, 'SMTP delivery failed');
  }
  // Stored after delivery, so that a failed request leaves the previous code usable.
  await storeSignInCode(email, code, clock.now());
};
