import { createSelector } from '@reduxjs/toolkit';

import { selectIsForeground, selectIsOnline } from '../connection/connectionSlice';
import { selectUserId } from '../session/sessionSlice';
import { combineStopFunctions } from '../startTasks';
import { handleUnlessCancelled } from '../storage/handleUnlessCancelled';
import { watchState } from '../watchState';
import { createRetryLoop } from './createRetryLoop';
import { attemptCancellation, attemptSend } from './outboxAttempts';
import { outboxLoaded, selectAllOutboxItems, selectIsOutboxLoaded } from './outboxSlice';
import { readOutboxItems } from './outboxStorage';

const ATTEMPT_BY_STATUS = { queued: attemptSend, cancelled: attemptCancellation };

const findFirstQueuedItem = (items, conversationId) =>
  items.find(item => item.conversationId === conversationId && item.status === 'queued');

/** While online: the first queued item of each conversation, and every cancelled item. */
const selectActiveItems = createSelector(
  [selectAllOutboxItems, selectIsOutboxLoaded, selectIsOnline],
  (items, isLoaded, isOnline) =>
    isLoaded && isOnline
      ? items.filter(
          item =>
            item.status === 'cancelled' || item === findFirstQueuedItem(items, item.conversationId),
        )
      : [],
);

const getLoopKey = ({ id, status }) => `${status}/${id}`;

/**
 * Loads the stored outbox and runs one retry loop per active item. A loop stops when its item is
 * no longer active, so a reconnection starts new loops, without backoff.
 */
export const runOutbox =
  () =>
  (dispatch, getState, { services }) => {
    const loopByKey = new Map();

    const startLoop = item => {
      const attempt = ATTEMPT_BY_STATUS[item.status];
      const loop = createRetryLoop(signal => dispatch(attempt(item.id, signal)));
      loopByKey.set(getLoopKey(item), loop);
      loop.start();
    };

    const updateLoops = activeItems => {
      const activeKeys = activeItems.map(getLoopKey);
      loopByKey.forEach((loop, key) => {
        if (!activeKeys.includes(key)) {
          loopByKey.delete(key);
          loop.stop();
        }
      });
      activeItems.forEach(item => !loopByKey.has(getLoopKey(item)) && startLoop(item));
    };

    const skipBackoffs = () => loopByKey.forEach(loop => loop.skipBackoff());

    return combineStopFunctions([
      handleUnlessCancelled(readOutboxItems(services, selectUserId(getState())), items =>
        dispatch(outboxLoaded(items)),
      ),
      dispatch(watchState(selectActiveItems, updateLoops)),
      dispatch(watchState(selectIsForeground, isForeground => isForeground && skipBackoffs())),
      () => updateLoops([]),
    ]);
  };
