/**
 * The preview entry: one app with fake device services, connected to the emulators.
 * docs/development.md lists the query parameters.
 */
import { signInAnonymously, signInWithCustomToken } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { StyleSheet, View } from 'react-native';
import { enableScreens } from 'react-native-screens';
import App from '../../../src/App';
import { refreshInBackground } from '../../../src/refreshInBackground';
import { createPreviewServices } from './createPreviewServices.js';
import { createStoredMap } from './createStoredMap.js';
import { installDeviceClock } from './installDeviceClock.js';
import { removeListeners } from './removeListeners.js';
import { setFontScale } from './setFontScale.js';

const GRANTED_PERMISSIONS = { camera: 'granted', microphone: 'granted', notifications: 'granted' };

/** Gives a new installation the state of one that has been in use. */
const arrangeSession = async ({ firebase, permissions }, { login, permissions: statuses }) => {
  const statusByName = { ...(login && GRANTED_PERMISSIONS), ...JSON.parse(statuses ?? '{}') };
  Object.entries(statusByName).forEach(([name, status]) => permissions.setStatus(name, status));
  if (login === 'guest') {
    await signInAnonymously(firebase.auth);
  } else if (login) {
    // The Auth emulator accepts plain JSON as a custom token.
    await signInWithCustomToken(firebase.auth, JSON.stringify({ uid: login }));
  }
};

const startApp = async () => {
  const parameters = Object.fromEntries(new URLSearchParams(window.location.search));
  const namespace = parameters.namespace ?? 'phone';
  const deviceState = createStoredMap(namespace, 'device');
  const deviceClock = installDeviceClock(deviceState);
  const services = createPreviewServices({ ...parameters, namespace, deviceState });

  if (!deviceState.get('isInstalled')) {
    await arrangeSession(services, parameters);
    deviceState.set('isInstalled', true);
  }
  await services.pushService.startBackgroundRefresh(() => refreshInBackground(services));

  const direction = services.layoutDirection.getDirection();
  document.documentElement.dir = direction;
  const root = createRoot(document.getElementById('root'));
  root.render(
    <View dir={direction} style={styles.screen}>
      <App services={services} />
    </View>,
  );

  window.phone = {
    ...services,
    deviceClock,
    setFontScale,
    removeListeners: () => removeListeners(root, services),
  };
  window.frameElement?.dispatchEvent(new Event('appstart'));
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
});

// On by default on phones. It hides inactive screens, also from assistive technology.
enableScreens();
startApp();
