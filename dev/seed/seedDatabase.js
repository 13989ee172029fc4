import { getPairId } from '../../functions/shared/ids.js';
import { arrangeAccount } from '../data/accounts.js';
import { arrangeFriendRequest, arrangeFriendship, arrangeGroup } from '../data/conversations.js';
import { arrangeMessage, arrangeReaction } from '../data/messages.js';
import { SEED_FRIEND_REQUESTS, SEED_PROFILES } from './accounts.js';
import { SEED_CHATS } from './chats.js';

const getTimeFromNow = minutes => Math.round(Date.now() + minutes * 60000);

const seedChat = async (objectStore, accountByUsername, { name, members, messages }) => {
  const [firstMember, ...otherMembers] = members.map(username => accountByUsername[username]);
  const conversationId = name
    ? await arrangeGroup({ name, admin: firstMember, members: otherMembers })
    : await arrangeFriendship(firstMember, otherMembers[0]);

  const messageIds = [];
  const unlockAtByMinute = {};
  for (const { from, sentMin, unlockMin, replyTo, reactions, isUnread, ...content } of messages) {
    unlockAtByMinute[unlockMin] ??= getTimeFromNow(unlockMin);
    const messageId = await arrangeMessage(objectStore, {
      ...content,
      conversationId,
      sender: accountByUsername[from],
      createdAt: getTimeFromNow(sentMin),
      unlockAt: unlockAtByMinute[unlockMin],
      replyToId: messageIds[replyTo],
      isOpened: !isUnread,
    });
    messageIds.push(messageId);
    for (const [username, emoji] of Object.entries(reactions ?? {})) {
      await arrangeReaction({
        conversationId,
        messageId,
        user: accountByUsername[username],
        emoji,
      });
    }
  }
};

/**
 * Writes the sample accounts and chats, and returns the accounts by username. `getCredentials`
 * supplies each profile's `email` and `password`, which are otherwise random.
 */
export const seedDatabase = async (objectStore, getCredentials) => {
  const accounts = await Promise.all(
    SEED_PROFILES.map(profile => arrangeAccount({ ...profile, ...getCredentials?.(profile) })),
  );
  const accountByUsername = Object.fromEntries(
    accounts.map(account => [account.username, account]),
  );

  for (const { from, to } of SEED_FRIEND_REQUESTS) {
    await arrangeFriendRequest(accountByUsername[from], accountByUsername[to]);
  }
  for (const chat of SEED_CHATS) {
    await seedChat(objectStore, accountByUsername, chat);
  }
  return accountByUsername;
};

/** Sends Mira a message that unlocks within a minute. */
export const seedImminentMessage = (objectStore, { mira, ana_m: ana }) =>
  arrangeMessage(objectStore, {
    conversationId: getPairId(mira.uid, ana.uid),
    sender: ana,
    text: 'I couldn’t wait either. I booked us a table for Friday 🍝',
    unlockAt: getTimeFromNow(0.9),
  });
