import { getPairId, getReceiptId } from '../../../functions/shared/ids.js';
import { HOUR_MS } from '../../../src/time/durations';

export const MIRA = {
  id: 'mira',
  username: 'mira_2',
  displayName: 'Mira',
  emoji: '🦉',
  isGuest: true,
};
export const ANA = {
  id: 'ana',
  username: 'ana_m',
  displayName: 'Ana',
  emoji: '🦊',
  isGuest: false,
};
export const YUSUF = {
  id: 'yusuf',
  username: 'yusuf',
  displayName: 'Yusuf',
  emoji: '🌵',
  isGuest: false,
};

const createConversation = (memberIds, overrides) => ({
  name: null,
  adminId: null,
  memberIds,
  joinedAtByUserId: Object.fromEntries(memberIds.map(memberId => [memberId, 0])),
  isReadOnly: false,
  createdAt: 0,
  lastMessageAt: 0,
  lastMessage: null,
  ...overrides,
});

/** Mira's direct chat with `otherUser`. */
export const createDirectConversation = (otherUser = ANA, overrides = {}) =>
  createConversation([MIRA.id, otherUser.id], {
    id: getPairId(MIRA.id, otherUser.id),
    type: 'direct',
    ...overrides,
  });

/** A group of Mira (the admin), Ana and Yusuf. */
export const createGroupConversation = overrides =>
  createConversation([MIRA.id, ANA.id, YUSUF.id], {
    id: 'group',
    type: 'group',
    name: 'Cup final',
    adminId: MIRA.id,
    ...overrides,
  });

/** A text from Ana to Mira, sent now and locked for an hour. */
export const createMessage = overrides => ({
  id: 'message',
  conversationId: getPairId(MIRA.id, ANA.id),
  senderId: ANA.id,
  kind: 'text',
  replyToId: null,
  createdAt: Date.now(),
  unlockAt: Date.now() + HOUR_MS,
  state: 'locked',
  content: null,
  ...overrides,
});

/** Mira's receipt for `message`. */
export const createReceipt = (message, overrides) => ({
  id: getReceiptId(message.id, MIRA.id),
  userId: MIRA.id,
  conversationId: message.conversationId,
  messageId: message.id,
  senderId: message.senderId,
  kind: message.kind,
  messageCreatedAt: message.createdAt,
  unlockAt: message.unlockAt,
  deliveredAt: null,
  seenAt: null,
  revealedAt: null,
  ...overrides,
});

export const createFriendship = (requester, addressee, state = 'accepted') => ({
  id: getPairId(requester.id, addressee.id),
  userIds: [requester.id, addressee.id],
  requesterId: requester.id,
  addresseeId: addressee.id,
  state,
});
