import { getDocuments } from '../firestore/getDocuments.js';
import { getUserRef } from '../firestore/references.js';

const MAX_DEVICE_COUNT = 10;

const loadDevices = async userId => {
  const { docs } = await getUserRef(userId)
    .collection('devices')
    .orderBy('lastSeenAt', 'desc')
    .limit(MAX_DEVICE_COUNT)
    .get();
  return docs.filter(device => device.get('pushToken'));
};

/**
 * Returns one `{ userId, locale, device }` for each recently seen device of each of `userIds` who
 * has not turned notifications off.
 */
export const loadPushTargets = async userIds => {
  const [preferences, deviceLists] = await Promise.all([
    getDocuments(
      userIds.map(userId => getUserRef(userId).collection('settings').doc('preferences')),
    ),
    Promise.all(userIds.map(loadDevices)),
  ]);
  return userIds.flatMap((userId, index) => {
    const { locale, areNotificationsEnabled = true } = preferences[index].data() ?? {};
    return areNotificationsEnabled
      ? deviceLists[index].map(device => ({ userId, locale, device }))
      : [];
  });
};
