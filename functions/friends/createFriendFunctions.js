import { onDocumentWritten } from 'firebase-functions/firestore';

import { createCallable } from '../callables/createCallable.js';
import { notifyFriendRequest } from '../notifications/notifyFriendRequest.js';
import { RATE_LIMITS } from '../rateLimits/rateLimits.js';
import { userReferenceSchema } from '../shared/schemas/friends.js';
import { blockUser, unblockUser } from './blocks.js';
import {
  acceptFriendRequest,
  cancelFriendRequest,
  declineFriendRequest,
  sendFriendRequest,
} from './friendRequests.js';
import { removeFriend } from './friendships.js';

export const createFriendFunctions = ({ clock, pushSender }) => {
  const createFriendCallable = (name, write, rateLimit) =>
    createCallable({ name, clock, schema: userReferenceSchema, rateLimit, write });

  return {
    sendFriendRequest: createFriendCallable(
      'sendFriendRequest',
      context => sendFriendRequest({ clock }, context),
      RATE_LIMITS.sendFriendRequest,
    ),
    acceptFriendRequest: createFriendCallable('acceptFriendRequest', context =>
      acceptFriendRequest({ clock }, context),
    ),
    declineFriendRequest: createFriendCallable('declineFriendRequest', context =>
      declineFriendRequest({ clock }, context),
    ),
    cancelFriendRequest: createFriendCallable('cancelFriendRequest', context =>
      cancelFriendRequest({ clock }, context),
    ),
    removeFriend: createFriendCallable('removeFriend', removeFriend),
    blockUser: createFriendCallable('blockUser', context => blockUser({ clock }, context)),
    unblockUser: createFriendCallable('unblockUser', unblockUser),

    // A pending friendship is written once per request, so each request makes one push.
    notifyFriendRequest: onDocumentWritten('friendships/{pairId}', async ({ data: { after } }) => {
      if (after.exists && after.get('state') === 'pending') {
        await notifyFriendRequest({ pushSender, clock }, after.data());
      }
    }),
  };
};
