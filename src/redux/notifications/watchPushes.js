import { selectIsForeground } from '../connection/connectionSlice';
import { selectUserId } from '../session/sessionSlice';
import { getChannelOptions } from './buildNotification';

/** Shows the pushes that arrive in the background. In the foreground, the listeners are first. */
export const watchPushes =
  () =>
  (_dispatch, getState, { services, i18n }) =>
    services.pushService.onMessage(({ title, body, data }) => {
      // After an offline sign-out, the server still has this device's token for the previous user.
      if (data.recipientId === selectUserId(getState()) && !selectIsForeground(getState())) {
        const notification = { id: data.notificationId, title, body, data };
        services.pushService.showAlert(notification, getChannelOptions(i18n));
      }
    });
