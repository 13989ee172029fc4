import { Platform } from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  canScheduleExactAlarms,
  check,
  checkNotifications,
  openSettings,
  request,
  requestNotifications,
} from 'react-native-permissions';

import { storage } from './storage';

const NOTIFICATION_PROMPT_API_LEVEL = 33;

const PERMISSION_IDS = {
  ios: { camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE },
  android: { camera: PERMISSIONS.ANDROID.CAMERA, microphone: PERMISSIONS.ANDROID.RECORD_AUDIO },
};

// The library's DENIED means "can be requested", which on iOS implies "never requested".
const STATUS_BY_RESULT = {
  [RESULTS.GRANTED]: 'granted',
  [RESULTS.LIMITED]: 'granted',
  [RESULTS.DENIED]: 'notAsked',
  [RESULTS.BLOCKED]: 'blocked',
  [RESULTS.UNAVAILABLE]: 'unavailable',
};

const checkResult = async name =>
  name === 'notifications'
    ? (await checkNotifications()).status
    : check(PERMISSION_IDS[Platform.OS][name]);

const requestResult = async name =>
  name === 'notifications'
    ? (await requestNotifications(['alert', 'sound'])).status
    : request(PERMISSION_IDS[Platform.OS][name]);

const iosPermissions = {
  check: async name => STATUS_BY_RESULT[await checkResult(name)],
  request: async name => STATUS_BY_RESULT[await requestResult(name)],
};

const getRefusalKey = name => `permissionRefusal/${name}`;

const isRefusal = result => result === RESULTS.DENIED || result === RESULTS.BLOCKED;

const hasPrompt = name =>
  name !== 'notifications' || Platform.Version >= NOTIFICATION_PROMPT_API_LEVEL;

const resolveAndroidStatus = async (name, result) => {
  if (!isRefusal(result)) {
    await storage.removeItem(getRefusalKey(name));
    return STATUS_BY_RESULT[result];
  }
  if (!hasPrompt(name)) {
    return 'blocked';
  }
  return (await storage.getItem(getRefusalKey(name))) ?? 'notAsked';
};

// Android's check reports DENIED for notAsked, denied and blocked alike, so refusals are stored.
const androidPermissions = {
  check: async name => resolveAndroidStatus(name, await checkResult(name)),

  request: async name => {
    const result = await requestResult(name);
    if (isRefusal(result)) {
      // Dismissing the first prompt also reports BLOCKED, although Android will prompt again.
      const wasRefused = (await storage.getItem(getRefusalKey(name))) !== null;
      const isBlocked = result === RESULTS.BLOCKED && wasRefused;
      await storage.setItem(getRefusalKey(name), isBlocked ? 'blocked' : 'denied');
    }
    return resolveAndroidStatus(name, result);
  },
};

const getPlatformPermissions = () => (Platform.OS === 'ios' ? iosPermissions : androidPermissions);

// Exact alarms have no prompt: from Android 14, the user allows them on a page of Settings.
const checkExactAlarms = async () =>
  Platform.OS === 'ios' || (await canScheduleExactAlarms()) ? 'granted' : 'blocked';

export const permissions = {
  check: name =>
    name === 'exactAlarms' ? checkExactAlarms() : getPlatformPermissions().check(name),
  request: name => getPlatformPermissions().request(name),
  openSettings: name => openSettings(name === 'exactAlarms' ? 'alarms' : 'application'),
};
