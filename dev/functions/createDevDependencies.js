import { createGatewayPushSender } from '../../functions/adapters/createGatewayPushSender.js';
import { createSmtpMailer } from '../../functions/adapters/createSmtpMailer.js';
import { systemClock } from '../../functions/adapters/systemClock.js';
import { getLoopbackUrl, HOST } from '../ports.js';
import { createFakeObjectStore } from '../servers/createFakeObjectStore.js';
import { OPERATOR_EMAIL, PUSH_GATEWAY_SECRET } from '../settings.js';

/** The argument of `createFunctions`, connected to the fake servers on `ports`. */
export const createDevDependencies = ports => {
  const fakesUrl = getLoopbackUrl(ports.fakes);
  return {
    pushSender: createGatewayPushSender({ url: `${fakesUrl}/pushes`, secret: PUSH_GATEWAY_SECRET }),
    objectStore: createFakeObjectStore(fakesUrl),
    mailer: createSmtpMailer({
      transportOptions: { host: HOST, port: ports.smtp, ignoreTLS: true },
      senderAddress: 'no-reply@tillthen.example',
      operatorAddress: OPERATOR_EMAIL,
    }),
    clock: systemClock,
  };
};
