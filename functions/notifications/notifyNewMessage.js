import { buildNewMessageText } from '../shared/notificationText.js';
import { buildMessagePushData } from './buildMessagePushData.js';
import { loadDisplayNames } from './loadDisplayNames.js';
import { loadPushTargets } from './loadPushTargets.js';
import { sendPush } from './sendPush.js';

/** `audience` is the result of `loadAudience` for `message`. */
export const notifyNewMessage = async (services, { conversation, message, audience }) => {
  const [targets, displayNames] = await Promise.all([
    loadPushTargets(audience.filter(member => !member.isMuted).map(member => member.userId)),
    loadDisplayNames([message.senderId]),
  ]);
  await Promise.all(
    targets.map(({ userId, locale, device }) =>
      sendPush(services, device, {
        ...buildNewMessageText({
          locale,
          senderName: displayNames.get(message.senderId),
          groupName: conversation.name,
          remainingMs: message.unlockAt.toMillis() - services.clock.now(),
        }),
        data: buildMessagePushData({
          type: 'newMessage',
          notificationId: message.id,
          recipientId: userId,
          conversation,
          message,
        }),
      }),
    ),
  );
};
