import { conversationsSlice, selectConversations } from '../conversations/conversationsSlice';
import { profilesSlice, selectProfilesById } from '../profiles/profilesSlice';
import { selectUserId } from '../session/sessionSlice';
import { combineStopFunctions } from '../startTasks';
import { persistState } from '../storage/persistState';
import { getUserStorage } from '../storage/scopedStorage';
import { userCacheLoaded } from './createSyncedSlice';
import { SYNCED_SLICES } from './syncedSlices';

// With 50 members a conversation takes 4 kB, and any other document under 400 bytes, so each key
// stays below 1 MB. Android cannot read a key over 2 MB.
const MAX_CACHED_CONVERSATION_COUNT = 200;
const MAX_CACHED_DOCUMENT_COUNT = 2000;

const getCacheName = sliceName => `cache/${sliceName}`;

const getCachedDocuments = (state, sliceName) => {
  if (sliceName === conversationsSlice.name) {
    return [...selectConversations(state)]
      .sort((first, second) => second.lastMessageAt - first.lastMessageAt)
      .slice(0, MAX_CACHED_CONVERSATION_COUNT);
  }
  if (sliceName === profilesSlice.name) {
    return Object.values(selectProfilesById(state))
      .sort((first, second) => second.fetchedAt - first.fetchedAt)
      .slice(0, MAX_CACHED_DOCUMENT_COUNT);
  }
  return state[sliceName].list.slice(0, MAX_CACHED_DOCUMENT_COUNT);
};

const CACHED_SLICE_NAMES = [profilesSlice, ...SYNCED_SLICES].map(({ name }) => name);

export const loadUserCache =
  () =>
  async (dispatch, getState, { services }) => {
    const userId = selectUserId(getState());
    const valueByName = await getUserStorage(services, userId).readMany(
      CACHED_SLICE_NAMES.map(getCacheName),
    );
    const entries = CACHED_SLICE_NAMES.map(name => [name, valueByName[getCacheName(name)]]);
    if (selectUserId(getState()) === userId) {
      dispatch(
        userCacheLoaded(Object.fromEntries(entries.filter(([, list]) => Array.isArray(list)))),
      );
    }
  };

export const persistUserCache =
  () =>
  (dispatch, getState, { services }) => {
    const userStorage = getUserStorage(services, selectUserId(getState()));
    return combineStopFunctions(
      CACHED_SLICE_NAMES.map(name =>
        dispatch(
          persistState(
            state => state[name].byId,
            () => userStorage.write(getCacheName(name), getCachedDocuments(getState(), name)),
          ),
        ),
      ),
    );
  };
