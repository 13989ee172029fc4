import { onSchedule } from 'firebase-functions/scheduler';

import { createCallable } from '../callables/createCallable.js';
import { RATE_LIMITS } from '../rateLimits/rateLimits.js';
import { createUploadLinkSchema } from '../shared/schemas/media.js';
import { messageReferenceSchema } from '../shared/schemas/messages.js';
import { cleanUpMedia } from './cleanUpMedia.js';
import { createUploadLink, getMediaLink } from './mediaLinks.js';

export const createMediaFunctions = services => ({
  createUploadLink: createCallable({
    name: 'createUploadLink',
    clock: services.clock,
    schema: createUploadLinkSchema,
    rateLimit: RATE_LIMITS.createUploadLink,
    read: context => createUploadLink(services, context),
  }),

  getMediaLink: createCallable({
    name: 'getMediaLink',
    clock: services.clock,
    schema: messageReferenceSchema,
    read: context => getMediaLink(services, context),
  }),

  cleanUpMedia: onSchedule({ schedule: 'every 60 minutes', timeoutSeconds: 540 }, () =>
    cleanUpMedia(services),
  ),
});
