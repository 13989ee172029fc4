import { watchState } from './watchState';

/** Resolves to true once `selectCondition` holds, or to false after `timeoutMs`. */
export const waitForState = (selectCondition, timeoutMs) => (dispatch, getState) =>
  new Promise(resolve => {
    const finish = isConditionMet => {
      clearTimeout(timer);
      stopWatching();
      resolve(isConditionMet);
    };
    const timer = setTimeout(() => finish(false), timeoutMs);
    const stopWatching = dispatch(watchState(selectCondition, () => finish(true)));
    if (selectCondition(getState())) {
      finish(true);
    }
  });
