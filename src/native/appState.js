import { AppRegistry, AppState } from 'react-native';

export const createAppState = () => {
  const waitFunctions = new Set();

  // On Android, PendingWorkService.kt runs this task whenever the activity pauses.
  AppRegistry.registerHeadlessTask(
    'PendingWork',
    () => () => Promise.all([...waitFunctions].map(waitForWork => waitForWork())),
  );

  return {
    subscribe: listener => {
      const reportState = state => listener(state === 'active');
      const subscription = AppState.addEventListener('change', reportState);
      reportState(AppState.currentState);
      return () => subscription.remove();
    },

    /**
     * Each time the app leaves the foreground on Android, calls `waitForWork` and keeps timers
     * running until it resolves. Returns a stop function.
     */
    delaySuspension: waitForWork => {
      waitFunctions.add(waitForWork);
      return () => waitFunctions.delete(waitForWork);
    },
  };
};
