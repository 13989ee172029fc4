import { createSelector } from '@reduxjs/toolkit';

import { selectConversationSettingsById } from '../conversations/conversationSettingsSlice';
import { selectConversations } from '../conversations/conversationsSlice';
import { selectIncomingReceipts } from '../receipts/selectIncomingReceipts';
import { selectUserId } from '../session/sessionSlice';

const MAX_UPCOMING_UNLOCK_COUNT = 12;

const getIncomingUnlockAt = ({ lastMessage }, userId) =>
  lastMessage && lastMessage.senderId !== userId && !lastMessage.isDeleted
    ? lastMessage.unlockAt
    : Infinity;

/** Every time at which an unlock changes the list's order or badges, in ascending order. */
export const selectUnlockTimes = createSelector(
  [selectIncomingReceipts, selectConversations, selectUserId],
  (receipts, conversations, userId) =>
    [
      ...receipts.map(({ unlockAt }) => unlockAt),
      ...conversations.map(conversation => getIncomingUnlockAt(conversation, userId)),
    ].sort((first, second) => first - second),
);

const selectReceiptsByConversationId = createSelector([selectIncomingReceipts], receipts => {
  const receiptsByConversationId = {};
  receipts.forEach(receipt =>
    (receiptsByConversationId[receipt.conversationId] ??= []).push(receipt),
  );
  return receiptsByConversationId;
});

/** A message is unread until it is seen, and again from its unlock until it is opened. */
const isUnread = ({ unlockAt, seenAt, messageCreatedAt }, markedReadAt, nowMs) =>
  unlockAt <= nowMs ? unlockAt > markedReadAt : seenAt === null && messageCreatedAt > markedReadAt;

const createChatRow = ({ conversation, receipts = [], settings = {}, userId, nowMs }) => {
  const unlockedReceipts = receipts.filter(({ unlockAt }) => unlockAt <= nowMs);
  const pastUnlockTimes = [
    getIncomingUnlockAt(conversation, userId),
    ...unlockedReceipts.map(({ unlockAt }) => unlockAt),
  ].filter(unlockAt => unlockAt <= nowMs);

  return {
    conversationId: conversation.id,
    activityAt: Math.max(
      conversation.lastMessageAt,
      conversation.joinedAtByUserId[userId],
      ...pastUnlockTimes,
    ),
    unreadCount: receipts.filter(receipt => isUnread(receipt, settings.markedReadAt ?? 0, nowMs))
      .length,
    unopenedMessageId: unlockedReceipts[0]?.messageId ?? null,
    isMuted: settings.isMuted === true,
  };
};

const selectNowMs = (_state, nowMs) => nowMs;

/** The rows of Chats at `nowMs`, most recent activity first. */
export const selectChatRows = createSelector(
  [
    selectConversations,
    selectReceiptsByConversationId,
    selectConversationSettingsById,
    selectUserId,
    selectNowMs,
  ],
  (conversations, receiptsByConversationId, settingsById, userId, nowMs) =>
    conversations
      .filter(({ isReadOnly, lastMessage }) => lastMessage || !isReadOnly)
      .map(conversation =>
        createChatRow({
          conversation,
          receipts: receiptsByConversationId[conversation.id],
          settings: settingsById[conversation.id],
          userId,
          nowMs,
        }),
      )
      .sort((first, second) => second.activityAt - first.activityAt),
);

const isSameUnlock = (first, second) =>
  first.conversationId === second?.conversationId && first.unlockAt === second.unlockAt;

/** The first receipt of each of the soonest unlocks after `nowMs`. */
export const selectUpcomingUnlocks = createSelector(
  [selectIncomingReceipts, selectNowMs],
  (receipts, nowMs) =>
    receipts
      .filter(
        (receipt, index) => receipt.unlockAt > nowMs && !isSameUnlock(receipt, receipts[index - 1]),
      )
      .slice(0, MAX_UPCOMING_UNLOCK_COUNT),
);
