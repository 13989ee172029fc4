import { createEntityAdapter, createSelector, createSlice } from '@reduxjs/toolkit';

/**
 * An item is `{ id, conversationId, kind, text, attachment, replyToId, lock, queuedAt, status,
 * reason, mediaKey, requestedAt }`, where `id` is the message's id.
 * - `status` is 'queued', 'failed' (refused), or 'cancelled' (to be deleted on the server).
 * - `reason` is why the last attempt failed.
 * - `requestedAt` is when `sendMessage` was last called, after which the message may exist.
 */
const itemsAdapter = createEntityAdapter({
  sortComparer: (first, second) => first.queuedAt - second.queuedAt,
});

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: itemsAdapter.getInitialState({ isLoaded: false, uploadProgressById: {} }),
  reducers: {
    outboxLoaded: (state, { payload: items }) => {
      itemsAdapter.addMany(state, items);
      state.isLoaded = true;
    },
    outboxItemsAdded: itemsAdapter.addMany,
    outboxItemUpdated: itemsAdapter.updateOne,
    outboxItemRemoved: (state, { payload: id }) => {
      itemsAdapter.removeOne(state, id);
      delete state.uploadProgressById[id];
    },
    uploadProgressed: (state, { payload: { id, progress } }) => {
      state.uploadProgressById[id] = progress;
    },
  },
  selectors: {
    selectIsOutboxLoaded: state => state.isLoaded,
    selectUploadProgress: (state, id) => state.uploadProgressById[id] ?? null,
  },
});

export const {
  outboxLoaded,
  outboxItemsAdded,
  outboxItemUpdated,
  outboxItemRemoved,
  uploadProgressed,
} = outboxSlice.actions;
export const { selectIsOutboxLoaded, selectUploadProgress } = outboxSlice.selectors;

export const selectOutboxItem = (state, id) => state.outbox.entities[id];

export const selectAllOutboxItems = createSelector(
  [state => state.outbox.ids, state => state.outbox.entities],
  (ids, entities) => ids.map(id => entities[id]),
);

const NO_ITEMS = [];

/** The queued and failed items of a conversation, oldest first. */
export const selectOutboxItems = createSelector(
  [selectAllOutboxItems, (_state, conversationId) => conversationId],
  (allItems, conversationId) => {
    const items = allItems.filter(
      item => item.conversationId === conversationId && item.status !== 'cancelled',
    );
    return items.length > 0 ? items : NO_ITEMS;
  },
);
