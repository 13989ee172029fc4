import { SECOND_MS } from './durations';

/**
 * The one timer behind every countdown. It calls its listeners on each whole second of server
 * time and after each clock correction, and runs only while it is active and has listeners.
 */
export const createTicker = serverClock => {
  const listeners = new Set();
  let isActive = true;
  let timer = null;

  const scheduleTick = () => {
    clearTimeout(timer);
    if (isActive && listeners.size > 0) {
      timer = setTimeout(notifyListeners, SECOND_MS - (serverClock.getNow() % SECOND_MS));
    }
  };

  const notifyListeners = () => {
    if (isActive) {
      [...listeners].forEach(listener => listener());
    }
    scheduleTick();
  };

  serverClock.subscribe(notifyListeners);

  return {
    subscribe: listener => {
      listeners.add(listener);
      if (listeners.size === 1) {
        scheduleTick();
      }
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          clearTimeout(timer);
        }
      };
    },

    setActive: nextIsActive => {
      isActive = nextIsActive;
      notifyListeners();
    },
  };
};
