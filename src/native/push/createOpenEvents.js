import notifee, { EventType } from 'react-native-notify-kit';

/**
 * Reports taps on notifications. A tap that arrives before the app has subscribed is buffered.
 * Call this while the entry module loads: the library drops events that have no handler.
 */
export const createOpenEvents = () => {
  const listeners = new Set();
  let bufferedData = null;
  let hasReceivedTap = false;
  let hasReadInitialNotification = false;

  const reportTap = ({ data = {} }) => {
    hasReceivedTap = true;
    bufferedData = listeners.size === 0 ? data : null;
    listeners.forEach(listener => listener(data));
  };

  const handleEvent = async ({ type, detail }) => {
    if (type === EventType.PRESS) {
      reportTap(detail.notification);
    }
  };

  // The tap that starts the app can arrive as an event, as the initial notification, or as both.
  const readInitialNotification = async () => {
    hasReadInitialNotification = true;
    const initial = await notifee.getInitialNotification();
    if (initial && !hasReceivedTap) {
      reportTap(initial.notification);
    }
  };

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    onOpen: listener => {
      listeners.add(listener);
      if (bufferedData) {
        reportTap({ data: bufferedData });
      }
      if (!hasReadInitialNotification) {
        readInitialNotification();
      }
      return () => listeners.delete(listener);
    },
  };
};
