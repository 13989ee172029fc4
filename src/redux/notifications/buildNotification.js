import {
  buildFriendRequestText,
  buildNewMessageText,
  buildUnlockText,
} from '../../../functions/shared/notificationText.js';
import { selectConversationById } from '../conversations/conversationsSlice';
import { selectProfileById } from '../profiles/profilesSlice';
import { selectUserId } from '../session/sessionSlice';

const TEXT_BUILDERS = {
  newMessage: buildNewMessageText,
  unlock: buildUnlockText,
  friendRequest: buildFriendRequestText,
};

/** Returns `{ id, title, body, data }` for an event, with the text and data of the server's push. */
export const buildNotification = (state, event, { i18n, serverClock }) => {
  const { id, type, senderId, receipt, messageCount } = event;
  const target = receipt
    ? { conversationId: receipt.conversationId, messageId: receipt.messageId }
    : { userId: senderId };

  return {
    id,
    ...TEXT_BUILDERS[type]({
      locale: i18n.language,
      senderName: selectProfileById(state, senderId).displayName ?? null,
      groupName: selectConversationById(state, receipt?.conversationId)?.name ?? null,
      remainingMs: receipt && receipt.unlockAt - serverClock.getNow(),
      messageCount,
    }),
    data: { type, notificationId: id, recipientId: selectUserId(state), ...target },
  };
};

export const getChannelOptions = i18n => ({ channelName: i18n.t('notifications.channelName') });
