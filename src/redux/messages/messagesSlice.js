import { createSlice } from '@reduxjs/toolkit';

import { toMessage } from '../../firebase/messages';

/**
 * What is known of one conversation. `byId` also holds single messages, such as quoted ones.
 * The timeline is the part without gaps, from `startCursor` (`{ createdAt, id }`) on. The cursor is
 * null until a page has been loaded, and `isLive` is true while the pages have listeners.
 * `watcherCount` counts the callers of `watchTimeline`, which share those listeners.
 */
const createHistory = () => ({
  byId: {},
  unavailableById: {},
  deliveryStatusById: {},
  startCursor: null,
  hasOlderMessages: true,
  watcherCount: 0,
  isLive: false,
  pageRequest: null,
  error: null,
});

const EMPTY_HISTORY = createHistory();

const getHistory = (state, conversationId) => {
  state[conversationId] ??= createHistory();
  return state[conversationId];
};

const STATE_ORDER = ['locked', 'unlocked', 'deleted'];

// `getContent` can be ahead of the listener, so an earlier state never replaces a later one.
const storeMessages = (history, messages) =>
  messages.forEach(message => {
    const stored = history.byId[message.id];
    const isOutdated = STATE_ORDER.indexOf(message.state) < STATE_ORDER.indexOf(stored?.state);
    const isUnchanged = stored?.state === message.state && stored.unlockAt === message.unlockAt;
    if (!isOutdated && !isUnchanged) {
      history.byId[message.id] = message;
    }
  });

export const messagesSlice = createSlice({
  name: 'messages',
  initialState: {},
  reducers: {
    messagesReceived: (state, { payload: { conversationId, messages } }) => {
      const history = getHistory(state, conversationId);
      storeMessages(history, messages);
      history.error = null;
    },

    /** `message` is from the response of `sendMessage`. */
    messageAccepted: (state, { payload: { conversationId, message } }) => {
      getHistory(state, conversationId).byId[message.id] ??= toMessage(conversationId, message);
    },

    messageDeleted: (state, { payload: message }) =>
      storeMessages(getHistory(state, message.conversationId), [
        { ...message, state: 'deleted', content: null },
      ]),

    /** The message is covered again, until the listener or `getContent` delivers its content. */
    contentDiscarded: (state, { payload: { conversationId, messageId } }) => {
      Object.assign(state[conversationId].byId[messageId], { state: 'locked', content: null });
    },

    messageUnavailable: (state, { payload: { conversationId, messageId } }) => {
      getHistory(state, conversationId).unavailableById[messageId] = true;
    },

    deliveryStatusReceived: (state, { payload: { conversationId, messageId, status } }) => {
      getHistory(state, conversationId).deliveryStatusById[messageId] = status;
    },

    /** Without `startAt` (ms), this asks for one page. */
    olderMessagesRequested: (state, { payload: { conversationId, startAt } }) => {
      const history = getHistory(state, conversationId);
      if (history.isLive && history.hasOlderMessages) {
        history.pageRequest ??= { startAt };
      }
    },

    pageReceived: (state, { payload }) => {
      const { conversationId, messages, startCursor, hasOlderMessages } = payload;
      const history = getHistory(state, conversationId);
      storeMessages(history, messages);
      Object.assign(history, {
        startCursor,
        hasOlderMessages,
        isLive: true,
        pageRequest: null,
        error: null,
      });
    },

    pageFailed: (state, { payload: { conversationId, error } }) => {
      getHistory(state, conversationId).error = error;
    },

    watcherAdded: (state, { payload: conversationId }) => {
      getHistory(state, conversationId).watcherCount += 1;
    },

    watcherRemoved: (state, { payload: conversationId }) => {
      // The history is discarded first when the user leaves the conversation or signs out.
      const history = state[conversationId];
      if (history?.watcherCount > 1) {
        history.watcherCount -= 1;
      } else if (history) {
        Object.assign(history, { watcherCount: 0, isLive: false, pageRequest: null, error: null });
      }
    },

    messageCacheLoaded: (state, { payload: entries }) =>
      entries.forEach(({ conversationId, messages, deliveryStatusById, startCursor }) => {
        const history = getHistory(state, conversationId);
        if (!history.isLive) {
          storeMessages(history, messages);
          Object.assign(history, { deliveryStatusById, startCursor });
        }
      }),

    historiesDiscarded: (state, { payload: conversationIds }) =>
      conversationIds.forEach(conversationId => delete state[conversationId]),
  },
});

export const {
  contentDiscarded,
  deliveryStatusReceived,
  historiesDiscarded,
  messageAccepted,
  messageCacheLoaded,
  messageDeleted,
  messagesReceived,
  messageUnavailable,
  olderMessagesRequested,
  pageFailed,
  pageReceived,
  watcherAdded,
  watcherRemoved,
} = messagesSlice.actions;

export const selectHistories = state => state.messages;

export const selectHistory = (state, conversationId) =>
  selectHistories(state)[conversationId] ?? EMPTY_HISTORY;

export const selectMessageById = (state, conversationId, messageId) =>
  selectHistory(state, conversationId).byId[messageId];
