import { buildFriendRequestText } from '../shared/notificationText.js';
import { logFailure } from '../utilities/logFailure.js';
import { loadDisplayNames } from './loadDisplayNames.js';
import { loadPushTargets } from './loadPushTargets.js';
import { sendPush } from './sendPush.js';

/** Never rejects: the request stands even when its push cannot be sent. */
export const notifyFriendRequest = async (services, { requesterId, addresseeId }) => {
  try {
    const [targets, displayNames] = await Promise.all([
      loadPushTargets([addresseeId]),
      loadDisplayNames([requesterId]),
    ]);
    await Promise.all(
      targets.map(({ locale, device }) =>
        sendPush(services, device, {
          ...buildFriendRequestText({ locale, senderName: displayNames.get(requesterId) }),
          data: {
            type: 'friendRequest',
            notificationId: `friendRequest_${requesterId}`,
            recipientId: addresseeId,
            userId: requesterId,
          },
        }),
      ),
    );
  } catch (error) {
    logFailure('notifyFriendRequest', error, { requesterId, addresseeId });
  }
};
