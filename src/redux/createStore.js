import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { connectionSlice } from './connection/connectionSlice';
import { muteChangeQueue } from './conversations/muteChangeQueue';
import { draftsSlice } from './drafts/draftsSlice';
import { playbackSlice } from './media/playbackSlice';
import { messagesSlice } from './messages/messagesSlice';
import { notificationsSlice } from './notifications/notificationsSlice';
import { outboxSlice } from './outbox/outboxSlice';
import { preferencesSlice } from './preferences/preferencesSlice';
import { profilesSlice } from './profiles/profilesSlice';
import { reactionChangeQueue } from './reactions/reactionChanges';
import { reactionsSlice } from './reactions/reactionsSlice';
import { receiptMarkQueue } from './receipts/receiptMarkQueue';
import { receiptMarksSlice } from './receipts/receiptMarksSlice';
import { authUserChanged, selectUserId, sessionSlice } from './session/sessionSlice';
import { SYNCED_SLICES } from './sync/syncedSlices';
import { typingSlice } from './typing/typingSlice';

const combinedReducer = combineSlices(
  connectionSlice,
  draftsSlice,
  messagesSlice,
  notificationsSlice,
  outboxSlice,
  playbackSlice,
  preferencesSlice,
  profilesSlice,
  muteChangeQueue.slice,
  reactionChangeQueue.slice,
  reactionsSlice,
  receiptMarkQueue.slice,
  receiptMarksSlice,
  sessionSlice,
  typingSlice,
  ...SYNCED_SLICES,
);

/** A change of user discards all state but the device's own. */
const rootReducer = (state, action) => {
  if (authUserChanged.match(action) && (action.payload?.id ?? null) !== selectUserId(state)) {
    const { connection, preferences } = state;
    return combinedReducer({ connection, preferences }, action);
  }
  return combinedReducer(state, action);
};

export const createStore = dependencies =>
  configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks walk the whole state on each action, which stalls debug builds on long chats.
        immutableCheck: false,
        serializableCheck: { ignoreState: true },
      }).prepend(createListenerMiddleware().middleware),
  });
