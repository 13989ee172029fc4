import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { deleteAuthUser } from '../accounts/authUsers.js';
import { isActiveUser } from '../accounts/userChecks.js';
import { deleteMatches, forEachPage, PAGE_SIZE, updateMatches } from '../firestore/pages.js';
import { getUserRef } from '../firestore/references.js';
import { leaveGroup } from '../groups/members.js';
import { removeUserMedia } from '../media/removeUserMedia.js';
import { eraseMessages, eraseReactions } from '../messages/eraseMessages.js';
import { rebuildDeviceList } from '../notifications/deviceLists.js';
import { splitIntoChunks } from '../utilities/splitIntoChunks.js';
import { enqueueConversationDeletion } from './enqueueDeletionJob.js';

// The query for sent messages returns only ids, so its pages can be larger than an erase batch.
export const MESSAGE_ID_PAGE_SIZE = 1000;

const PRIVATE_COLLECTION_IDS = ['devices', 'settings', 'conversationSettings', 'blocks'];

/** Keeps the conversation readable for the other user, or deletes it if they are deleted too. */
const closeDirectConversation = (clock, conversationRef) =>
  getFirestore().runTransaction(async transaction => {
    const conversation = await transaction.get(conversationRef);
    if (!conversation.exists) {
      return;
    }
    const members = await transaction.getAll(...conversation.get('memberIds').map(getUserRef));
    if (members.some(isActiveUser)) {
      transaction.update(conversationRef, { isReadOnly: true });
    } else {
      enqueueConversationDeletion(transaction, conversationRef, Timestamp.fromMillis(clock.now()));
    }
  });

const leaveConversations = (clock, userId) =>
  forEachPage(
    getFirestore().collection('conversations').where('memberIds', 'array-contains', userId),
    conversations =>
      Promise.all(
        conversations.map(conversation =>
          conversation.get('type') === 'group'
            ? leaveGroup({ clock }, { userId, input: { conversationId: conversation.id } })
            : closeDirectConversation(clock, conversation.ref),
        ),
      ),
  );

// Erased messages no longer match, so a resumed job continues where the interrupted one stopped.
const eraseSentMessages = (objectStore, userId) =>
  forEachPage(
    getFirestore()
      .collectionGroup('messages')
      .where('senderId', '==', userId)
      .where('state', 'in', ['locked', 'unlocked'])
      .select(),
    async page => {
      for (const messages of splitIntoChunks(page, PAGE_SIZE)) {
        await eraseReactions(messages.map(message => message.ref));
        await eraseMessages(objectStore, messages);
      }
    },
    MESSAGE_ID_PAGE_SIZE,
  );

// A comment can name or quote either user, so it is erased with either account.
const redactReports = async userId => {
  const reports = getFirestore().collection('reports');
  await updateMatches(reports.where('reporterId', '==', userId), { comment: null });
  await updateMatches(reports.where('reportedUserId', '==', userId), {
    comment: null,
    reportedProfile: null,
    reportedMessage: null,
  });
};

/** Erases everything that deleteMyData leaves, one page at a time. Idempotent. */
export const eraseAccount = async ({ objectStore, clock }, userId) => {
  const firestore = getFirestore();

  await deleteAuthUser(userId);
  for (const collectionId of PRIVATE_COLLECTION_IDS) {
    await deleteMatches(getUserRef(userId).collection(collectionId));
  }
  await rebuildDeviceList(userId);
  await deleteMatches(
    firestore.collection('friendships').where('userIds', 'array-contains', userId),
  );
  await deleteMatches(firestore.collectionGroup('blocks').where('blockedId', '==', userId));
  await leaveConversations(clock, userId);
  await eraseSentMessages(objectStore, userId);
  await deleteMatches(firestore.collectionGroup('receipts').where('userId', '==', userId));
  await deleteMatches(firestore.collectionGroup('reactions').where('userId', '==', userId));
  await redactReports(userId);
  await removeUserMedia(objectStore, userId);
};
