import { createHmac } from 'node:crypto';

const SIGNING_KEY = 'dev-object-store-key';

const getSignature = payload => createHmac('sha256', SIGNING_KEY).update(payload).digest('hex');

export const signPolicy = ({ expiresInSec, ...conditions }) => {
  const policy = { ...conditions, expiresAt: Date.now() + expiresInSec * 1000 };
  const payload = Buffer.from(JSON.stringify(policy)).toString('base64url');
  return `${payload}.${getSignature(payload)}`;
};

/** Returns null for a policy that is missing, altered, expired or signed for another operation. */
export const verifyPolicy = (signedPolicy, operation) => {
  const [payload, signature] = String(signedPolicy).split('.');
  if (signature !== getSignature(payload)) {
    return null;
  }
  const policy = JSON.parse(Buffer.from(payload, 'base64url').toString());
  return policy.operation === operation && Date.now() < policy.expiresAt ? policy : null;
};
