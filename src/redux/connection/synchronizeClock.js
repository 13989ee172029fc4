import { combineStopFunctions } from '../startTasks';
import { getDeviceStorage } from '../storage/scopedStorage';
import { watchState } from '../watchState';
import { selectIsForeground, selectIsOnline } from './connectionSlice';

/** Keeps the server clock correct across restarts, device sleep and reconnections. */
export const synchronizeClock =
  () =>
  (dispatch, getState, { services, serverClock, ticker, callFunction }) => {
    const saveOffset = () =>
      getDeviceStorage(services).write('serverOffsetMs', serverClock.getOffsetMs());

    const fetchServerTime = async () => {
      try {
        await callFunction('serverTime');
      } catch {
        return false;
      }
      // The first round trip includes the connection setup, so a second one is more precise.
      callFunction('serverTime').catch(() => {});
      return true;
    };

    const handleBackground = () => {
      serverClock.holdOffset();
      ticker.setActive(false);
      saveOffset();
    };

    // The monotonic clock stops while the device sleeps. Only the server can tell sleep from a
    // change of the wall clock, so the wall clock is trusted only if the server is unreachable.
    const handleForeground = async () => {
      ticker.setActive(true);
      const isSynchronized = selectIsOnline(getState()) && (await fetchServerTime());
      if (!isSynchronized) {
        serverClock.setOffset(serverClock.getOffsetMs());
      }
      if (selectIsForeground(getState())) {
        serverClock.releaseOffset();
      }
    };

    fetchServerTime();
    return combineStopFunctions([
      serverClock.subscribe(saveOffset),
      dispatch(watchState(selectIsOnline, isOnline => isOnline && fetchServerTime())),
      dispatch(
        watchState(selectIsForeground, isForeground =>
          isForeground ? handleForeground() : handleBackground(),
        ),
      ),
    ]);
  };
