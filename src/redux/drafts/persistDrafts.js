import { selectUserId } from '../session/sessionSlice';
import { combineStopFunctions } from '../startTasks';
import { handleUnlessCancelled } from '../storage/handleUnlessCancelled';
import { persistState } from '../storage/persistState';
import { getUserStorage } from '../storage/scopedStorage';
import { draftsLoaded, selectDraft, selectDrafts } from './draftsSlice';

const NAME_PREFIX = 'drafts/';

const readDrafts = async (services, userId) => {
  const draftById = await getUserStorage(services, userId).readByPrefix(NAME_PREFIX);
  const drafts = {};
  for (const [conversationId, draft] of Object.entries(draftById)) {
    if (draft) {
      const hasFile = draft.attachment && (await services.files.exists(draft.attachment.path));
      drafts[conversationId] = hasFile ? draft : { ...draft, attachment: null };
    }
  }
  return drafts;
};

export const saveDraft =
  conversationId =>
  async (_dispatch, getState, { services }) => {
    const draft = selectDraft(getState(), conversationId);
    if (draft) {
      const storage = getUserStorage(services, selectUserId(getState()));
      await storage.write(NAME_PREFIX + conversationId, draft);
    }
  };

/** Stores every draft at once, as needed before the app restarts itself. */
export const flushDrafts = () => (dispatch, getState) =>
  Promise.all(Object.keys(selectDrafts(getState())).map(id => dispatch(saveDraft(id))));

/** Loads the stored drafts, and stores each change under its conversation's own key. */
export const persistDrafts =
  () =>
  (dispatch, getState, { services }) => {
    let savedDrafts = {};

    const saveChangedDrafts = async drafts => {
      const changedIds = Object.keys(drafts).filter(id => drafts[id] !== savedDrafts[id]);
      savedDrafts = drafts;
      try {
        await Promise.all(changedIds.map(id => dispatch(saveDraft(id))));
      } catch {
        // The drafts are still in memory, and the next change writes them all again.
        savedDrafts = {};
      }
    };

    const loadDrafts = storedDrafts => {
      savedDrafts = storedDrafts;
      dispatch(draftsLoaded(storedDrafts));
    };

    return combineStopFunctions([
      handleUnlessCancelled(readDrafts(services, selectUserId(getState())), loadDrafts),
      dispatch(persistState(selectDrafts, saveChangedDrafts)),
    ]);
  };
