import { createSlice, original } from '@reduxjs/toolkit';

import { selectUserId } from '../session/sessionSlice';
import { combineStopFunctions } from '../startTasks';
import { watchState } from '../watchState';
import { handleUnlessCancelled } from './handleUnlessCancelled';
import { getUserStorage } from './scopedStorage';

const removeWrite = (writes, { payload }) => original(writes).filter(write => write !== payload);

/**
 * Holds the Firestore writes that the server has not answered, oldest first. Firestore's own queue
 * ends with the process, so the task `persistWrites` stores them under `storageName` and repeats
 * them after a restart. `sendWrite(firebase, write)` must therefore be idempotent.
 */
export const createWriteQueue = (storageName, sendWrite) => {
  const slice = createSlice({
    name: `${storageName}Queue`,
    initialState: [],
    reducers: {
      writesQueued: (writes, { payload }) => [...original(writes), ...payload],
      writeAccepted: removeWrite,
      writeRefused: removeWrite,
    },
  });
  const { writesQueued, writeAccepted, writeRefused } = slice.actions;
  const selectWrites = state => state[slice.name];

  /** Rejects if the server refuses one of `writes`, and stays pending while offline. */
  const enqueueWrites =
    writes =>
    (dispatch, getState, { firebase }) => {
      // A change of user empties the queue, and the answer must not reach the next user's state.
      const dispatchIfQueued = action =>
        selectWrites(getState()).includes(action.payload) && dispatch(action);

      const sendAndDequeue = async write => {
        try {
          await sendWrite(firebase, write);
        } catch (error) {
          dispatchIfQueued(writeRefused(write));
          throw error;
        }
        dispatchIfQueued(writeAccepted(write));
      };

      dispatch(writesQueued(writes));
      return Promise.all(writes.map(sendAndDequeue));
    };

  const persistWrites =
    () =>
    (dispatch, getState, { services }) => {
      const userStorage = getUserStorage(services, selectUserId(getState()));

      const repeatWrites = storedWrites => {
        if (Array.isArray(storedWrites) && storedWrites.length > 0) {
          // A refusal undoes the write, and no screen is waiting for its reason.
          dispatch(enqueueWrites(storedWrites)).catch(() => {});
        }
      };

      return combineStopFunctions([
        handleUnlessCancelled(userStorage.read(storageName), repeatWrites),
        dispatch(watchState(selectWrites, writes => userStorage.write(storageName, writes))),
      ]);
    };

  return { slice, actions: slice.actions, selectWrites, enqueueWrites, persistWrites };
};
