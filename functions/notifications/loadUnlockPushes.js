import { getDocuments } from '../firestore/getDocuments.js';
import { getConversationRef } from '../firestore/references.js';
import { getUnlockNotificationId } from '../shared/ids.js';
import { buildUnlockText } from '../shared/notificationText.js';
import { groupBy } from '../utilities/groupBy.js';
import { buildMessagePushData } from './buildMessagePushData.js';
import { listRecipients, loadAudience } from './loadAudience.js';
import { loadDisplayNames } from './loadDisplayNames.js';
import { loadPushTargets } from './loadPushTargets.js';

const compareByUnlockOrder = (first, second) =>
  first.unlockAt.toMillis() - second.unlockAt.toMillis() ||
  first.createdAt.toMillis() - second.createdAt.toMillis();

const loadRecipients = async messagesByConversationId => {
  const snapshots = await getDocuments(
    [...messagesByConversationId.keys()].map(getConversationRef),
  );
  return snapshots
    .filter(snapshot => snapshot.exists)
    .flatMap(snapshot =>
      listRecipients(
        { id: snapshot.id, ...snapshot.data() },
        messagesByConversationId.get(snapshot.id).toSorted(compareByUnlockOrder),
      ),
    );
};

const isAlreadyPushed = (messages, device) =>
  messages.every(message => message.pushedDevicePaths.includes(device.ref.path));

const buildUnlockPush = ({ userId, conversation, messages }, locale, displayNames) => {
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

/**
 * Returns one `{ conversationId, device, push }` for each recipient device in each conversation,
 * whose messages were released together. All conversations share the same two round trips.
 */
export const loadUnlockPushes = async messagesByConversationId => {
  const [recipients, displayNames] = await Promise.all([
    loadRecipients(messagesByConversationId),
    loadDisplayNames([...messagesByConversationId.values()].flat().map(({ senderId }) => senderId)),
  ]);
  // Devices load beside the audience and not after it, which saves a round trip at unlockAt.
  const [audience, targets] = await Promise.all([
    loadAudience(recipients),
    loadPushTargets([...new Set(recipients.map(recipient => recipient.userId))]),
  ]);
  const targetsByUserId = groupBy(targets, target => target.userId);

  return audience
    .filter(recipient => !recipient.isMuted)
    .flatMap(recipient =>
      (targetsByUserId.get(recipient.userId) ?? [])
        .filter(({ device }) => !isAlreadyPushed(recipient.messages, device))
        .map(({ device, locale }) => ({
          conversationId: recipient.conversation.id,
          device,
          push: buildUnlockPush(recipient, locale, displayNames),
        })),
    );
};
