import { HOST, PROJECT_ID } from '../ports.js';

/** Points the Admin SDK at the emulators, and stops it from probing for Google's metadata server. */
export const getAdminEnvironment = ports => ({
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${HOST}:${ports.fakes}`,
});

/** Keeps the Firebase CLI on loopback, and bounds the memory of the emulators. */
export const getCliEnvironment = ({ portOffset, ports, stateDirectory }) => ({
  TILLTHEN_PORT_OFFSET: String(portOffset),
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${HOST}:${ports.fakes}`,
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  XDG_CONFIG_HOME: stateDirectory,
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  // Each concurrent call gets its own process.
  FUNCTIONS_EMULATOR_PARALLEL: '4',
  JAVA_TOOL_OPTIONS: '-Xmx1g -XX:+UseSerialGC -XX:TieredStopAtLevel=1',
});
