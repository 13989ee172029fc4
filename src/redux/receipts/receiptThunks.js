import { subscribeToMessageReceipts } from '../../firebase/receipts';
import { deliveryStatusReceived } from '../messages/messagesSlice';
import { getDeliveryStatus } from './deliveryStatus';
import { selectPendingReceipt } from './pendingReceiptsSlice';
import { receiptMarkQueue } from './receiptMarkQueue';

const markReceipt =
  (messageId, fieldName) =>
  (dispatch, getState, { serverClock }) => {
    const receipt = selectPendingReceipt(getState(), messageId);
    if (receipt?.[fieldName] === null) {
      const { conversationId, id: receiptId } = receipt;
      const mark = { conversationId, receiptId, fieldName, markedAt: serverClock.getNow() };
      dispatch(receiptMarkQueue.enqueueWrites([mark]));
    }
  };

export const markMessageSeen = messageId => markReceipt(messageId, 'seenAt');

export const markMessageRevealed = messageId => markReceipt(messageId, 'revealedAt');

/** Calls `onData` with the recipients' receipts for one of the user's own messages. */
export const watchRecipientReceipts =
  (message, { onData, onError }) =>
  (_dispatch, _getState, { firebase }) =>
    subscribeToMessageReceipts(firebase, message, {
      onData: receipts => onData(receipts.filter(({ userId }) => userId !== message.senderId)),
      onError,
    });

export const watchDeliveryStatus = message => dispatch =>
  dispatch(
    watchRecipientReceipts(message, {
      onData: receipts =>
        dispatch(
          deliveryStatusReceived({
            conversationId: message.conversationId,
            messageId: message.id,
            status: getDeliveryStatus(receipts),
          }),
        ),
    }),
  );
