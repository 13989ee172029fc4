import { getDocuments } from '../firestore/getDocuments.js';
import { getBlockRef, getConversationSettingsRef } from '../firestore/references.js';
import { canSeeMessage } from '../messages/messageAccess.js';

/**
 * Returns `{ userId, conversation, messages }` for each current member who can see any of
 * `messages` that someone else sent.
 */
export const listRecipients = (conversation, messages) =>
  conversation.memberIds
    .map(userId => ({
      userId,
      conversation,
      messages: messages.filter(
        message => message.senderId !== userId && canSeeMessage(conversation, userId, message),
      ),
    }))
    .filter(recipient => recipient.messages.length > 0);

const listSenderIds = messages => [...new Set(messages.map(message => message.senderId))];

/**
 * Adds `isMuted` to each of `recipients`, from `listRecipients` of any conversations, and removes
 * the messages of senders whom they block. A recipient with no remaining message is left out.
 */
export const loadAudience = async recipients => {
  const snapshots = await getDocuments(
    recipients.flatMap(({ userId, conversation, messages }) => [
      getConversationSettingsRef(userId, conversation.id),
      ...listSenderIds(messages).map(senderId => getBlockRef(userId, senderId)),
    ]),
  );
  const snapshotsByPath = new Map(snapshots.map(snapshot => [snapshot.ref.path, snapshot]));
  const getSnapshot = ref => snapshotsByPath.get(ref.path);

  return recipients
    .map(({ userId, conversation, messages }) => ({
      userId,
      conversation,
      isMuted:
        getSnapshot(getConversationSettingsRef(userId, conversation.id)).get('isMuted') === true,
      messages: messages.filter(
        ({ senderId }) => !getSnapshot(getBlockRef(userId, senderId)).exists,
      ),
    }))
    .filter(recipient => recipient.messages.length > 0);
};
