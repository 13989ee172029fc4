import { AppRegistry } from 'react-native';

import { name as appName } from '../../app.json';
import App from '../App';
import { refreshInBackground } from '../refreshInBackground';
import { registerHeadlessRefresh } from './push/backgroundRefresh';

/** Registers the root component and the background refresh with the OS. */
export const registerApp = services => {
  const Root = () => <App services={services} />;
  const refresh = () => refreshInBackground(services);

  AppRegistry.registerComponent(appName, () => Root);
  registerHeadlessRefresh(refresh);
  services.pushService.startBackgroundRefresh(refresh);
};
