// A device list is the server's copy of a user's push tokens. Any number of lists load in one
// request, while the device documents need a query for each user.
import { getFirestore } from 'firebase-admin/firestore';

import { getDocuments } from '../firestore/getDocuments.js';
import { getUserRef } from '../firestore/references.js';

export const MAX_DEVICE_COUNT = 10;

const getDeviceListRef = userId => getFirestore().doc(`deviceLists/${userId}`);

/**
 * Copies the `{ id, pushToken }` of the user's most recently seen devices to their list, and
 * returns them. It reads the current documents, so calls can repeat and arrive in any order.
 */
export const rebuildDeviceList = userId =>
  getFirestore().runTransaction(async transaction => {
    const userRef = getUserRef(userId);
    const [user, { docs }] = await Promise.all([
      transaction.get(userRef),
      transaction.get(
        userRef.collection('devices').orderBy('lastSeenAt', 'desc').limit(MAX_DEVICE_COUNT),
      ),
    ]);
    if (user.get('deletedAt')) {
      transaction.delete(getDeviceListRef(userId));
      return [];
    }
    const devices = docs
      .map(device => ({ id: device.id, pushToken: device.get('pushToken') }))
      .filter(device => device.pushToken);
    transaction.set(getDeviceListRef(userId), { devices });
    return devices;
  });

/** Returns the devices of each of `userIds`, in the same order. A missing list is built. */
export const loadDeviceLists = async userIds => {
  const lists = await getDocuments(userIds.map(getDeviceListRef));
  return Promise.all(lists.map(list => list.get('devices') ?? rebuildDeviceList(list.id)));
};
