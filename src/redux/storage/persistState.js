import { selectIsForeground } from '../connection/connectionSlice';
import { watchState } from '../watchState';

const SAVE_DELAY_MS = 500;

/**
 * Calls `save(value)` shortly after `selectValue` changes, and at once when the app leaves the
 * foreground. The stop function drops an unsaved change, so that nothing is written after sign-out.
 */
export const persistState = (selectValue, save) => (dispatch, getState) => {
  let timer = null;

  const flushChange = () => {
    if (timer !== null) {
      clearTimeout(timer);
      timer = null;
      save(selectValue(getState()));
    }
  };

  const stopWatchingValue = dispatch(
    watchState(selectValue, () => {
      timer ??= setTimeout(flushChange, SAVE_DELAY_MS);
      if (!selectIsForeground(getState())) {
        flushChange();
      }
    }),
  );
  const stopWatchingForeground = dispatch(watchState(selectIsForeground, flushChange));

  return () => {
    clearTimeout(timer);
    stopWatchingValue();
    stopWatchingForeground();
  };
};
