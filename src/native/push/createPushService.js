import { createAlerts } from './alerts';
import { startBackgroundRefresh } from './backgroundRefresh';
import { createOpenEvents } from './createOpenEvents';

// No push vendor is included: the device has no token and receives no remote message.
const NO_TRANSPORT = {
  register: async () => null,
  onMessage: () => () => {},
};

/** Local alerts, taps and background refresh, plus remote pushes if there is a `transport`. */
export const createPushService = (transport = NO_TRANSPORT) => ({
  register: transport.register,
  onMessage: transport.onMessage,
  ...createOpenEvents(),
  ...createAlerts(),
  startBackgroundRefresh,
});
