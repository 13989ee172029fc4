import { getDocuments } from '../firestore/getDocuments.js';
import { getBlockRef, getUserRef } from '../firestore/references.js';
import { canSeeMessage } from '../messages/messageAccess.js';

const getSettingsRef = (userId, conversationId) =>
  getUserRef(userId).collection('conversationSettings').doc(conversationId);

/** Returns `{ userId, messages }` for each current member who can see another sender's message. */
export const listRecipients = (conversation, messages) =>
  conversation.memberIds
    .map(userId => ({
      userId,
      messages: messages.filter(
        message => message.senderId !== userId && canSeeMessage(conversation, userId, message),
      ),
    }))
    .filter(member => member.messages.length > 0);

/**
 * Returns `{ userId, isMuted, messages }` for each current member who receives any of `messages`:
 * those sent by someone else, after the member joined, whom the member does not block.
 */
export const loadAudience = async (conversation, messages) => {
  const members = listRecipients(conversation, messages);
  const snapshots = await getDocuments(
    members.flatMap(member => [
      getSettingsRef(member.userId, conversation.id),
      ...[...new Set(member.messages.map(message => message.senderId))].map(senderId =>
        getBlockRef(member.userId, senderId),
      ),
    ]),
  );
  const snapshotsByPath = new Map(snapshots.map(snapshot => [snapshot.ref.path, snapshot]));
  const getSnapshot = ref => snapshotsByPath.get(ref.path);

  return members
    .map(member => ({
      userId: member.userId,
      isMuted: getSnapshot(getSettingsRef(member.userId, conversation.id)).get('isMuted') === true,
      messages: member.messages.filter(
        message => !getSnapshot(getBlockRef(member.userId, message.senderId)).exists,
      ),
    }))
    .filter(member => member.messages.length > 0);
};
