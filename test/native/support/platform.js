import { AppState, Platform } from 'react-native';

/** `jest.restoreAllMocks()` undoes this. */
export const setPlatform = (os, version = 35) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
};

/** Returns a function that emits an AppState change to the current listeners. */
export const mockAppStateEvents = () => {
  const listeners = new Set();
  AppState.addEventListener.mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return state => listeners.forEach(listener => listener(state));
};
