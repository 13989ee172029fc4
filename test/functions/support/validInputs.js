import { randomUUID } from 'node:crypto';

import { createFunctions } from '../../../functions/createFunctions.js';

export const listCallableNames = () =>
  Object.entries(createFunctions({}))
    .filter(([, cloudFunction]) => cloudFunction.__endpoint.callableTrigger)
    .map(([name]) => name);

/** A well-formed input for every callable, aimed at `userId`'s message where it takes ids. */
export const buildValidInputs = ({ userId, conversationId, messageId }) => {
  const username = `u${randomUUID().slice(0, 8)}`;
  const email = `${username}@example.com`;
  return {
    serverTime: {},
    checkUsername: { username },
    searchUsers: { usernamePrefix: username },
    saveProfile: { username, displayName: 'Mira', emoji: '🦊' },
    syncAccountStatus: {},
    requestSignInCode: { email, locale: 'en' },
    verifySignInCode: { email, code: '123456' },
    deleteMyData: { username: 'mistyped' },
    getContent: { conversationId, messageId },
    getMediaLink: { conversationId, messageId },
    createUploadLink: { contentType: 'image/png', sizeBytes: 100 },
    sendMessage: { conversationId, messageId, kind: 'text', text: 'Hello', lockDurationSec: 300 },
    createReport: { userId, conversationId, messageId, category: 'spam' },
    createGroup: { name: 'Book club', memberIds: [userId] },
    renameGroup: { conversationId, name: 'Book club' },
    addMember: { conversationId, userId },
    removeMember: { conversationId, userId },
    sendFriendRequest: { userId },
    cancelFriendRequest: { userId },
    acceptFriendRequest: { userId },
    declineFriendRequest: { userId },
    removeFriend: { userId },
    blockUser: { userId },
    unblockUser: { userId },
    deleteMessage: { conversationId, messageId },
    leaveGroup: { conversationId },
  };
};
