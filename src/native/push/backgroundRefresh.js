import BackgroundFetch from 'react-native-background-fetch';

// The minimum that either OS accepts; the OS decides the actual interval.
const REFRESH_INTERVAL_MIN = 15;

// The OS throttles an app that does not call finish, whatever the task's outcome.
const runTask = async (task, taskId) => {
  try {
    await task();
  } catch (error) {
    console.warn('Background refresh failed', error);
  } finally {
    BackgroundFetch.finish(taskId);
  }
};

/** Runs `task` periodically while the app's process exists, and after iOS relaunches it. */
export const startBackgroundRefresh = async task => {
  // configure rejects on iOS while the user has turned Background App Refresh off.
  if ((await BackgroundFetch.status()) !== BackgroundFetch.STATUS_AVAILABLE) {
    return;
  }

  await BackgroundFetch.configure(
    {
      minimumFetchInterval: REFRESH_INTERVAL_MIN,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    },
    taskId => runTask(task, taskId),
    taskId => BackgroundFetch.finish(taskId),
  );
};

/** Runs `task` on Android while the activity is paused or does not exist. */
export const registerHeadlessRefresh = task =>
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) {
      BackgroundFetch.finish(taskId);
    } else {
      await runTask(task, taskId);
    }
  });
