import { createAppContext } from './createAppContext';
import { refreshAlerts } from './redux/notifications/refreshAlerts';

/** The OS's periodic task. It has a store of its own, as it also runs while the app is closed. */
export const refreshInBackground = services =>
  createAppContext(services).store.dispatch(refreshAlerts());
