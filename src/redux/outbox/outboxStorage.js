import { selectUserId } from '../session/sessionSlice';
import { getUserStorage } from '../storage/scopedStorage';
import { outboxItemRemoved, outboxItemUpdated, selectOutboxItem } from './outboxSlice';

// One key per item keeps every key far below Android's 2 MB limit, however long the queue is.
const NAME_PREFIX = 'outbox/';

export const readOutboxItems = async (services, userId) => {
  const itemById = await getUserStorage(services, userId).readByPrefix(NAME_PREFIX);
  return Object.values(itemById).filter(Boolean);
};

/** Writes the item's current state to the device, or removes its key if the item is gone. */
export const saveOutboxItem =
  id =>
  (_dispatch, getState, { services }) => {
    const storage = getUserStorage(services, selectUserId(getState()));
    const item = selectOutboxItem(getState(), id);
    return item ? storage.write(NAME_PREFIX + id, item) : storage.remove(NAME_PREFIX + id);
  };

export const updateOutboxItem = (id, changes) => dispatch => {
  dispatch(outboxItemUpdated({ id, changes }));
  return dispatch(saveOutboxItem(id));
};

/** Erases the item and its file. The key goes last, so that a restart never orphans the file. */
export const eraseOutboxItem =
  ({ id, attachment }) =>
  async (dispatch, _getState, { services }) => {
    dispatch(outboxItemRemoved(id));
    if (attachment) {
      await services.files.remove(attachment.path);
    }
    await dispatch(saveOutboxItem(id));
  };
