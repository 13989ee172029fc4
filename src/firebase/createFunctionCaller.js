import { httpsCallable } from 'firebase/functions';

import { isSessionEndError, toAppError, withTimeout } from './errors';

/**
 * Returns `callFunction(name, input, { timeoutMs })`, which resolves to the callable's response or
 * rejects with an error that has a `reason`. Every response and refusal corrects `serverClock`.
 */
export const createFunctionCaller =
  (firebase, serverClock, onSessionRefused) =>
  async (name, input = {}, { timeoutMs } = {}) => {
    const startedAtMs = performance.now();
    const addClockSample = ({ serverTime } = {}) => {
      if (serverTime) {
        serverClock.addSample(serverTime, performance.now() - startedAtMs);
      }
    };

    try {
      // The SDK's own timeout leaves out the wait for an ID token.
      const { data } = await withTimeout(httpsCallable(firebase.functions, name)(input), timeoutMs);
      addClockSample(data);
      return data;
    } catch (error) {
      addClockSample(error.details);
      const appError = toAppError(error);
      if (isSessionEndError(appError)) {
        onSessionRefused();
      }
      throw appError;
    }
  };
