import { createAccountFunctions } from './accounts/createAccountFunctions.js';
import { createDeletionFunctions } from './deletions/createDeletionFunctions.js';
import { createFriendFunctions } from './friends/createFriendFunctions.js';
import { createGroupFunctions } from './groups/createGroupFunctions.js';
import { createReportFunctions } from './reports/createReportFunctions.js';

export const createSocialFunctions = services => ({
  ...createAccountFunctions(services),
  ...createFriendFunctions(services),
  ...createGroupFunctions(services),
  ...createReportFunctions(services),
  ...createDeletionFunctions(services),
});
