import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { createCallable } from '../callables/createCallable.js';
import { RATE_LIMITS } from '../rateLimits/rateLimits.js';
import { emptyInputSchema } from '../shared/schemas/fields.js';
import { messageReferenceSchema, sendMessageSchema } from '../shared/schemas/messages.js';
import { logFailure } from '../utilities/logFailure.js';
import { announceMessage } from './announceMessage.js';
import { deleteMessage } from './deleteMessage.js';
import { getContent } from './getContent.js';
import { loadVisibleMessage } from './loadAccessibleMessage.js';
import { loadSendState } from './loadSendState.js';
import { sendMessage } from './sendMessage.js';
import { runUnlockJob } from './unlockJob.js';

export const createMessageFunctions = services => ({
  serverTime: createCallable({
    name: 'serverTime',
    clock: services.clock,
    schema: emptyInputSchema,
    isPublic: true,
  }),

  sendMessage: createCallable({
    name: 'sendMessage',
    clock: services.clock,
    schema: sendMessageSchema,
    rateLimit: RATE_LIMITS.sendMessage,
    read: loadSendState,
    write: (context, state) => sendMessage(services, context, state),
  }),

  getContent: createCallable({
    name: 'getContent',
    clock: services.clock,
    schema: messageReferenceSchema,
    read: context => getContent(services, context),
  }),

  deleteMessage: createCallable({
    name: 'deleteMessage',
    clock: services.clock,
    schema: messageReferenceSchema,
    read: ({ userId, input }) => loadVisibleMessage({ userId, ...input }),
    write: (context, loadedMessage) => deleteMessage(services, context, loadedMessage),
  }),

  // Only a send creates a content document, so restoring released messages sends no push.
  announceMessage: onDocumentCreated(
    'conversations/{conversationId}/messages/{messageId}/content/body',
    ({ params }) =>
      announceMessage(services, params).catch(error =>
        logFailure('announceMessage', error, params),
      ),
  ),

  unlockMessages: onSchedule({ schedule: '* * * * *', timeoutSeconds: 180, memory: '1GiB' }, () =>
    runUnlockJob(services),
  ),
});
