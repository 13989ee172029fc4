import { getConversationRef } from '../firestore/references.js';
import { getUnlockNotificationId } from '../shared/ids.js';
import { buildUnlockText } from '../shared/notificationText.js';
import { buildMessagePushData } from './buildMessagePushData.js';
import { listRecipients, loadAudience } from './loadAudience.js';
import { loadDisplayNames } from './loadDisplayNames.js';
import { loadPushTargets } from './loadPushTargets.js';
import { sendPush } from './sendPush.js';

const compareByUnlockOrder = (first, second) =>
  first.unlockAt.toMillis() - second.unlockAt.toMillis() ||
  first.createdAt.toMillis() - second.createdAt.toMillis();

const buildUnlockPush = (conversation, displayNames, { userId, locale, messages }) => {
  const [message] = messages;
  return {
    ...buildUnlockText({
      locale,
      senderName: displayNames.get(message.senderId),
      groupName: conversation.name,
      messageCount: messages.length,
    }),
    data: buildMessagePushData({
      type: 'unlock',
      notificationId: getUnlockNotificationId(conversation.id, message.unlockAt.toMillis()),
      recipientId: userId,
      conversation,
      message,
    }),
  };
};

const loadRemainingTargets = async (conversation, messages) => {
  // Devices load beside the audience and not after it, which saves a round trip at unlockAt.
  const [audience, recipientTargets] = await Promise.all([
    loadAudience(conversation, [...messages].sort(compareByUnlockOrder)),
    loadPushTargets(listRecipients(conversation, messages)),
  ]);
  const targets = audience
    .filter(member => !member.isMuted)
    .flatMap(member =>
      recipientTargets
        .filter(target => target.userId === member.userId)
        .map(target => ({ ...target, messages: member.messages })),
    );
  return targets.filter(target =>
    target.messages.some(message => !message.pushedDevicePaths.includes(target.device.ref.path)),
  );
};

/**
 * Sends one push per recipient device for `messages`, which were released together in one
 * conversation. A device in every message's `pushedDevicePaths` already has its push.
 */
export const notifyUnlock = async (services, conversationId, messages) => {
  const [conversationSnapshot, displayNames] = await Promise.all([
    getConversationRef(conversationId).get(),
    loadDisplayNames(messages.map(message => message.senderId)),
  ]);
  const conversation = { id: conversationId, ...conversationSnapshot.data() };
  const targets = conversationSnapshot.exists
    ? await loadRemainingTargets(conversation, messages)
    : [];
  const outcomes = await Promise.all(
    targets.map(target =>
      sendPush(services, target.device, buildUnlockPush(conversation, displayNames, target)),
    ),
  );
  const pushedTargets = targets.filter((_, index) => outcomes[index]);
  return {
    failureCount: targets.length - pushedTargets.length,
    pushedDevicePaths: pushedTargets.map(target => target.device.ref.path),
  };
};
