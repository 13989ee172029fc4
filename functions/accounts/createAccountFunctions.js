import { createCallable } from '../callables/createCallable.js';
import { RATE_LIMITS } from '../rateLimits/rateLimits.js';
import {
  checkUsernameSchema,
  deleteMyDataSchema,
  requestSignInCodeSchema,
  saveProfileSchema,
  searchUsersSchema,
  verifySignInCodeSchema,
} from '../shared/schemas/accounts.js';
import { emptyInputSchema } from '../shared/schemas/fields.js';
import { deleteMyData } from './deleteMyData.js';
import { checkUsername, saveProfile, syncAccountStatus } from './profiles.js';
import { requestSignInCode } from './requestSignInCode.js';
import { searchUsers } from './searchUsers.js';
import { verifySignInCode } from './verifySignInCode.js';

export const createAccountFunctions = ({ clock, mailer }) => ({
  checkUsername: createCallable({
    name: 'checkUsername',
    clock,
    schema: checkUsernameSchema,
    read: checkUsername,
  }),
  searchUsers: createCallable({
    name: 'searchUsers',
    clock,
    schema: searchUsersSchema,
    rateLimit: RATE_LIMITS.searchUsers,
    read: searchUsers,
  }),
  saveProfile: createCallable({
    name: 'saveProfile',
    clock,
    schema: saveProfileSchema,
    write: context => saveProfile({ clock }, context),
  }),
  syncAccountStatus: createCallable({
    name: 'syncAccountStatus',
    clock,
    schema: emptyInputSchema,
    write: syncAccountStatus,
  }),
  requestSignInCode: createCallable({
    name: 'requestSignInCode',
    clock,
    schema: requestSignInCodeSchema,
    isPublic: true,
    write: context => requestSignInCode({ clock, mailer }, context),
  }),
  verifySignInCode: createCallable({
    name: 'verifySignInCode',
    clock,
    schema: verifySignInCodeSchema,
    isPublic: true,
    write: context => verifySignInCode({ clock }, context),
  }),
  deleteMyData: createCallable({
    name: 'deleteMyData',
    clock,
    schema: deleteMyDataSchema,
    allowsDeletedAccount: true,
    write: context => deleteMyData({ clock }, context),
  }),
});
