import { useEffect, useReducer } from 'react';

import { useAppContext } from '../../AppContext';

/**
 * Returns `selectValue(serverNowMs)`, and re-renders on a tick only if that value has changed.
 * `selectValue` must return a primitive, such as a formatted countdown.
 */
const useServerTime = selectValue => {
  const { serverClock, ticker } = useAppContext();
  const [, requestRender] = useReducer(renderCount => renderCount + 1, 0);
  const value = selectValue(serverClock.getNow());

  useEffect(() =>
    ticker.subscribe(() => {
      if (selectValue(serverClock.getNow()) !== value) {
        requestRender();
      }
    }),
  );

  return value;
};

export default useServerTime;
