import { createSelector } from '@reduxjs/toolkit';

import { selectConversationsCollection } from '../conversations/conversationsSlice';
import {
  selectReactionsByConversationId,
  selectStoredReactions,
} from '../reactions/reactionsSlice';
import { selectServerReceiptsById } from '../receipts/pendingReceiptsSlice';
import { selectUserId } from '../session/sessionSlice';
import { combineStopFunctions } from '../startTasks';
import { handleUnlessCancelled } from '../storage/handleUnlessCancelled';
import { persistState } from '../storage/persistState';
import { getUserStorage } from '../storage/scopedStorage';
import { watchState } from '../watchState';
import { invalidateByConversations, invalidateByReceipts } from './cacheInvalidation';
import { selectTimeline } from './messageSelectors';
import { messageCacheLoaded, selectHistories, selectHistory } from './messagesSlice';
import { PAGE_SIZE } from './watchTimeline';

export const MAX_CACHED_CONVERSATION_COUNT = 50;

// A message takes at most 25 kB and a reaction 300 bytes, so a key stays below 1 MB.
const MAX_CACHED_REACTION_COUNT = 500;
const NAME_PREFIX = 'cache/messages/';

const selectSources = createSelector(
  [selectHistories, selectReactionsByConversationId],
  (histories, reactions) => ({ histories, reactions }),
);

const buildEntry = (state, conversationId) => {
  const history = selectHistory(state, conversationId);
  const messages = selectTimeline(state, conversationId).slice(-PAGE_SIZE);
  const [oldest] = messages;
  const isTruncated = history.startCursor && messages.length === PAGE_SIZE;

  return {
    conversationId,
    startCursor: isTruncated ? { createdAt: oldest.createdAt, id: oldest.id } : history.startCursor,
    messages,
    deliveryStatusById: Object.fromEntries(
      messages.map(({ id }) => [id, history.deliveryStatusById[id]]),
    ),
    reactions: messages
      .flatMap(message => selectStoredReactions(state, message))
      .slice(-MAX_CACHED_REACTION_COUNT),
  };
};

const isValidEntry = entry =>
  Array.isArray(entry?.messages) && Array.isArray(entry.reactions) && entry.deliveryStatusById;

const getMostRecentConversationIds = state =>
  selectConversationsCollection(state)
    .list.filter(({ id }) => id in selectHistories(state))
    .sort((first, second) => second.lastMessageAt - first.lastMessageAt)
    .slice(0, MAX_CACHED_CONVERSATION_COUNT)
    .map(({ id }) => id);

/** Keeps the latest page of the most recent conversations on the device, one key for each. */
export const persistMessages =
  () =>
  (dispatch, getState, { services }) => {
    const userStorage = getUserStorage(services, selectUserId(getState()));
    let savedIds = [];
    let savedSources = selectSources(getState());

    const saveChanges = sources => {
      const ids = getMostRecentConversationIds(getState());
      const hasChanged = id =>
        !savedIds.includes(id) ||
        sources.histories[id] !== savedSources.histories[id] ||
        sources.reactions[id] !== savedSources.reactions[id];

      savedIds.filter(id => !ids.includes(id)).forEach(id => userStorage.remove(NAME_PREFIX + id));
      ids
        .filter(hasChanged)
        .forEach(id => userStorage.write(NAME_PREFIX + id, buildEntry(getState(), id)));
      savedIds = ids;
      savedSources = sources;
    };

    const loadEntries = entryById => {
      savedIds = Object.keys(entryById);
      dispatch(messageCacheLoaded(Object.values(entryById).filter(isValidEntry)));
      savedSources = selectSources(getState());
      dispatch(invalidateByConversations());
    };

    return combineStopFunctions([
      handleUnlessCancelled(userStorage.readByPrefix(NAME_PREFIX), loadEntries),
      dispatch(persistState(selectSources, saveChanges)),
      dispatch(
        watchState(selectConversationsCollection, () => dispatch(invalidateByConversations())),
      ),
      dispatch(
        watchState(selectServerReceiptsById, (receiptsById, previousReceiptsById) =>
          dispatch(invalidateByReceipts(receiptsById, previousReceiptsById)),
        ),
      ),
    ]);
  };
