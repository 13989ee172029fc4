import { getDocuments } from '../firestore/getDocuments.js';
import { getDeviceRef, getUserRef } from '../firestore/references.js';
import { loadDeviceLists } from './deviceLists.js';

/**
 * Returns one `{ userId, locale, device: { ref, pushToken } }` for each recently seen device of
 * each of `userIds` who has not turned notifications off.
 */
export const loadPushTargets = async userIds => {
  const [preferences, deviceLists] = await Promise.all([
    getDocuments(
      userIds.map(userId => getUserRef(userId).collection('settings').doc('preferences')),
    ),
    loadDeviceLists(userIds),
  ]);
  return userIds.flatMap((userId, index) => {
    const { locale, areNotificationsEnabled = true } = preferences[index].data() ?? {};
    const devices = areNotificationsEnabled ? deviceLists[index] : [];
    return devices.map(({ id, pushToken }) => ({
      userId,
      locale,
      device: { ref: getDeviceRef(userId, id), pushToken },
    }));
  });
};
