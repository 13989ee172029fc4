import { useEffect, useReducer } from 'react';

import { useAppContext } from '../../AppContext';
import { SECOND_MS } from '../../time/durations';

/** Returns whether server time has reached `timeMs`, and re-renders at that millisecond. */
const useHasTimePassed = timeMs => {
  const { serverClock, ticker } = useAppContext();
  const [, requestRender] = useReducer(renderCount => renderCount + 1, 0);
  const hasPassed = serverClock.getNow() >= timeMs;

  useEffect(() => {
    let timer = null;
    const checkTime = () => {
      clearTimeout(timer);
      const remainingMs = timeMs - serverClock.getNow();
      if (remainingMs <= 0 !== hasPassed) {
        requestRender();
      } else if (!hasPassed && remainingMs <= SECOND_MS) {
        timer = setTimeout(checkTime, remainingMs);
      }
    };
    checkTime();
    // After `timeMs`, only a clock correction can change the result.
    const unsubscribe = (hasPassed ? serverClock : ticker).subscribe(checkTime);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [hasPassed, serverClock, ticker, timeMs]);

  return hasPassed;
};

export default useHasTimePassed;
