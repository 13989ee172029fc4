import { ERROR_REASONS } from '../../../functions/shared/errorReasons.js';
import { getMessageContent, subscribeToMessage } from '../../firebase/messages';
import { startWhenReceiptsSynced } from '../receipts/startWhenReceiptsSynced';
import { selectUserId } from '../session/sessionSlice';
import { messageDeleted, messagesReceived, messageUnavailable } from './messagesSlice';

const CONTENT_RETRY_DELAY_MS = 2000;
const MAX_CONTENT_RETRY_COUNT = 5;

const storeMessage = message =>
  messagesReceived({ conversationId: message.conversationId, messages: [message] });

const getMessageInput = ({ conversationId, id }) => ({ conversationId, messageId: id });

/** Keeps one message up to date in the store. Returns a stop function. */
export const watchMessage =
  (conversationId, messageId) =>
  (dispatch, _getState, { firebase }) => {
    const markUnavailable = () => dispatch(messageUnavailable({ conversationId, messageId }));

    const stop = dispatch(
      startWhenReceiptsSynced(() =>
        subscribeToMessage(firebase, conversationId, messageId, {
          onData: message => (message ? dispatch(storeMessage(message)) : markUnavailable()),
          onError: ({ reason }) => {
            if (reason === 'permissionDenied') {
              stop();
              markUnavailable();
            }
          },
        }),
      ),
    );
    return stop;
  };

/**
 * Fetches the content of a message whose countdown has reached zero. While the server reports it
 * as locked or cannot be reached, this retries after 2 s, up to 5 times, and then calls
 * `onFailure`. Returns a function that cancels it.
 */
export const fetchMessageContent =
  (message, onFailure) =>
  (dispatch, _getState, { callFunction }) => {
    let isCancelled = false;
    let retryTimer = null;

    const attemptFetch = async retryCount => {
      const result = await callFunction('getContent', getMessageInput(message)).catch(error => ({
        error,
      }));
      if (isCancelled) {
        return;
      }
      const content = result.message && getMessageContent(result.message);
      if (content) {
        dispatch(storeMessage({ ...message, state: 'unlocked', content }));
      } else if (result.error?.reason === ERROR_REASONS.messageDeleted) {
        dispatch(messageDeleted(message));
      } else if (retryCount < MAX_CONTENT_RETRY_COUNT) {
        retryTimer = setTimeout(() => attemptFetch(retryCount + 1), CONTENT_RETRY_DELAY_MS);
      } else {
        onFailure();
      }
    };

    attemptFetch(0);
    return () => {
      isCancelled = true;
      clearTimeout(retryTimer);
    };
  };

export const deleteMessage =
  message =>
  async (dispatch, getState, { callFunction }) => {
    await callFunction('deleteMessage', getMessageInput(message));
    if (selectUserId(getState()) === message.senderId) {
      dispatch(messageDeleted(message));
    }
  };
