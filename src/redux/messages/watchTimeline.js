import { subscribeToMessages } from '../../firebase/messages';
import { selectConversationById } from '../conversations/conversationsSlice';
import { watchReactions } from '../reactions/reactionThunks';
import { startWhenReceiptsSynced } from '../receipts/startWhenReceiptsSynced';
import { selectUserId } from '../session/sessionSlice';
import { combineStopFunctions } from '../startTasks';
import { watchState } from '../watchState';
import {
  messagesReceived,
  pageFailed,
  pageReceived,
  selectHistory,
  watcherAdded,
  watcherRemoved,
} from './messagesSlice';

export const PAGE_SIZE = 30;

const PRELOAD_DURATION_MS = 2000;

/** Returns where a page begins, and whether older messages may exist. */
const getPageBoundary = (messages, { startAt, maxCount }, joinedAt) => {
  if (messages.length === maxCount) {
    const { createdAt, id } = messages.at(-1);
    return { startCursor: { createdAt, id }, hasOlderMessages: true };
  }
  return { startCursor: { createdAt: startAt, id: '' }, hasOlderMessages: startAt > joinedAt };
};

const startListeners =
  conversationId =>
  (dispatch, getState, { firebase, serverClock }) => {
    const { joinedAtByUserId } = selectConversationById(getState(), conversationId);
    const joinedAt = joinedAtByUserId[selectUserId(getState())];
    const openedAt = Math.max(serverClock.getNow(), joinedAt);
    const stopFunctions = [];

    const storeMessages = messages => dispatch(messagesReceived({ conversationId, messages }));

    const watchPage = (range, onLoad) => {
      let isFirstSnapshot = true;
      const onData = messages => {
        if (!isFirstSnapshot) {
          storeMessages(messages);
          return;
        }
        isFirstSnapshot = false;
        const boundary = getPageBoundary(messages, range, joinedAt);
        const reactionRange = {
          startAt: boundary.startCursor.createdAt,
          endBefore: range.olderThan?.createdAt,
        };
        stopFunctions.push(dispatch(watchReactions(conversationId, reactionRange)));
        dispatch(pageReceived({ conversationId, messages, ...boundary }));
        onLoad?.();
      };
      const onError = ({ reason }) => dispatch(pageFailed({ conversationId, error: { reason } }));
      stopFunctions.push(subscribeToMessages(firebase, conversationId, range, { onData, onError }));
    };

    const handlePageRequest = request => {
      if (request) {
        watchPage({
          olderThan: selectHistory(getState(), conversationId).startCursor,
          ...(request.startAt
            ? { startAt: request.startAt }
            : { startAt: joinedAt, maxCount: PAGE_SIZE }),
        });
      }
    };

    // New messages have a listener of their own, so they never push older ones out of a page.
    const watchNewMessages = () =>
      stopFunctions.push(
        subscribeToMessages(
          firebase,
          conversationId,
          { startAt: openedAt },
          { onData: storeMessages },
        ),
      );

    watchPage({ startAt: joinedAt, endBefore: openedAt, maxCount: PAGE_SIZE }, watchNewMessages);
    stopFunctions.push(
      dispatch(
        watchState(state => selectHistory(state, conversationId).pageRequest, handlePageRequest),
      ),
    );

    return combineStopFunctions(stopFunctions);
  };

const listenWhileWatched = conversationId => dispatch => {
  const selectIsWatched = state => selectHistory(state, conversationId).watcherCount > 0;
  const stop = combineStopFunctions([
    dispatch(startWhenReceiptsSynced(() => dispatch(startListeners(conversationId)))),
    dispatch(watchState(selectIsWatched, () => stop())),
  ]);
};

/**
 * Listens to the latest page of a conversation, to new messages, to each older page that
 * `olderMessagesRequested` asks for, and to the reactions of all of them. Concurrent callers share
 * the listeners. Returns a stop function.
 */
export const watchTimeline = conversationId => (dispatch, getState) => {
  dispatch(watcherAdded(conversationId));
  if (selectHistory(getState(), conversationId).watcherCount === 1) {
    dispatch(listenWhileWatched(conversationId));
  }
  return () => dispatch(watcherRemoved(conversationId));
};

/** Starts the listeners of a conversation ahead of its screen, and holds them until it mounts. */
export const preloadTimeline = conversationId => dispatch => {
  setTimeout(dispatch(watchTimeline(conversationId)), PRELOAD_DURATION_MS);
};

/** For a touch that may become a scroll: it costs reads only while the device has no page. */
export const preloadUncachedTimeline = conversationId => (dispatch, getState) => {
  if (selectHistory(getState(), conversationId).startCursor === null) {
    dispatch(preloadTimeline(conversationId));
  }
};
