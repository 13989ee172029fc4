import { createSelector } from '@reduxjs/toolkit';

import { getUnlockNotificationId } from '../../../functions/shared/ids.js';
import { selectConversationSettingsById } from '../conversations/conversationSettingsSlice';
import { selectFriendshipsCollection } from '../friends/friendshipsSlice';
import { selectAreNotificationsEnabled } from '../preferences/preferencesSlice';
import { selectProfileById } from '../profiles/profilesSlice';
import { selectIncomingReceipts } from '../receipts/selectIncomingReceipts';
import { selectUserId } from '../session/sessionSlice';

// An event is { id, type, occursAt, senderId }, plus `receipt` if it is about a message. Its id is
// the `notificationId` of the server's push for the same event.

const selectUnmutedReceipts = createSelector(
  [selectIncomingReceipts, selectConversationSettingsById, selectAreNotificationsEnabled],
  (receipts, settingsById, areNotificationsEnabled) =>
    receipts.filter(
      ({ conversationId }) => areNotificationsEnabled && !settingsById[conversationId]?.isMuted,
    ),
);

/** One event for all the messages of a conversation that unlock at the same time. */
export const selectUnlockEvents = createSelector([selectUnmutedReceipts], receipts => {
  const eventsById = new Map();
  receipts.forEach(receipt => {
    const id = getUnlockNotificationId(receipt.conversationId, receipt.unlockAt);
    const event = eventsById.get(id) ?? {
      id,
      type: 'unlock',
      occursAt: receipt.unlockAt,
      senderId: receipt.senderId,
      receipt,
      messageCount: 0,
    };
    eventsById.set(id, { ...event, messageCount: event.messageCount + 1 });
  });
  return [...eventsById.values()];
});

const selectNewMessageEvents = createSelector([selectUnmutedReceipts], receipts =>
  receipts
    .filter(({ seenAt }) => seenAt === null)
    .map(receipt => ({
      id: receipt.messageId,
      type: 'newMessage',
      occursAt: receipt.messageCreatedAt,
      senderId: receipt.senderId,
      receipt,
    })),
);

const selectFriendRequestEvents = createSelector(
  [selectFriendshipsCollection, selectUserId, selectAreNotificationsEnabled],
  (friendships, userId, areNotificationsEnabled) =>
    friendships.list
      .filter(
        ({ state, addresseeId }) =>
          areNotificationsEnabled && state === 'pending' && addresseeId === userId,
      )
      .map(({ requesterId, createdAt }) => ({
        id: `friendRequest_${requesterId}`,
        type: 'friendRequest',
        occursAt: createdAt,
        senderId: requesterId,
      })),
);

export const selectEvents = createSelector(
  [selectNewMessageEvents, selectUnlockEvents, selectFriendRequestEvents],
  (...eventLists) => eventLists.flat(),
);

export const selectHasSenderProfile = (state, { senderId }) =>
  selectProfileById(state, senderId) !== undefined;
