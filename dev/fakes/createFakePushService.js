import { createEmitter } from './createEmitter.js';

/** `launchData` is the data of a notification whose tap started the app. */
export const createFakePushService = ({ token = 'fake-push-token', launchData = null } = {}) => {
  const messages = createEmitter();
  const opens = createEmitter();
  let pendingLaunchData = launchData;
  let backgroundTask = null;

  const pushService = {
    register: async () => token,
    onMessage: messages.subscribe,
    onOpen: listener => {
      if (pendingLaunchData) {
        Promise.resolve(pendingLaunchData).then(listener);
        pendingLaunchData = null;
      }
      return opens.subscribe(listener);
    },
    replaceScheduledAlerts: async alerts => {
      pushService.scheduledAlerts = alerts;
    },
    showAlert: async alert => {
      pushService.shownAlerts = [
        ...pushService.shownAlerts.filter(({ id }) => id !== alert.id),
        alert,
      ];
    },
    cancelAllAlerts: async () => {
      pushService.scheduledAlerts = [];
      pushService.shownAlerts = [];
    },
    startBackgroundRefresh: async task => {
      backgroundTask = task;
    },
    token,
    scheduledAlerts: [],
    shownAlerts: [],
    receivePush: messages.emit,
    tapNotification: opens.emit,
    runBackgroundRefresh: () => backgroundTask(),
  };
  return pushService;
};
