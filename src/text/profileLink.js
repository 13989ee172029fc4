import { documentIdSchema } from '../../functions/shared/schemas/fields.js';
import { validateInput } from '../../functions/shared/validateInput.js';

// React Native's URL class does not parse the host or path of a custom scheme.
const APP_LINK_PATTERN = /^tillthen:/i;
const PROFILE_LINK_PATTERN = /^tillthen:\/\/user\/([^/?#]+)\/?(?:[?#].*)?$/i;

export const buildProfileLink = ({ id, username }) => `tillthen://user/${id}?username=${username}`;

/**
 * Returns `{ userId }`, or `{ reason }` if `text` is not a profile link. The link's username is
 * ignored, because it can be outdated or forged.
 */
export const parseProfileLink = text => {
  const link = text.trim();
  if (!APP_LINK_PATTERN.test(link)) {
    return { reason: 'profileLinkForeign' };
  }
  const { value: userId } = validateInput(documentIdSchema, link.match(PROFILE_LINK_PATTERN)?.[1]);
  return userId ? { userId } : { reason: 'profileLinkMalformed' };
};
