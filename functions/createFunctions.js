import { createAccountFunctions } from './accounts/createAccountFunctions.js';
import { createDeletionFunctions } from './deletions/createDeletionFunctions.js';
import { createFriendFunctions } from './friends/createFriendFunctions.js';
import { createGroupFunctions } from './groups/createGroupFunctions.js';
import { createMediaFunctions } from './media/createMediaFunctions.js';
import { createMessageFunctions } from './messages/createMessageFunctions.js';
import { createNotificationFunctions } from './notifications/createNotificationFunctions.js';
import { createReportFunctions } from './reports/createReportFunctions.js';

/**
 * Builds every Cloud Function, keyed by its deployed name. The entry initializes the default
 * Firebase app and supplies the services.
 *
 * @param {object} services
 * @param {object} services.pushSender `send(token, title, body, data)`
 * @param {object} services.objectStore The methods of `createS3ObjectStore`'s result.
 * @param {object} services.mailer `send({ to, subject, text })`, `sendToOperator({ subject, text })`
 * @param {object} services.clock `now()` in ms, `sleep(durationMs)`
 */
export const createFunctions = services => ({
  ...createAccountFunctions(services),
  ...createDeletionFunctions(services),
  ...createFriendFunctions(services),
  ...createGroupFunctions(services),
  ...createMediaFunctions(services),
  ...createMessageFunctions(services),
  ...createNotificationFunctions(),
  ...createReportFunctions(services),
});
