import { Timestamp } from 'firebase-admin/firestore';

import { arrangeProfile } from '../../../dev/data/accounts.js';
import { getDeviceRef, getUserRef } from '../../../functions/firestore/references.js';
import {
  loadDeviceLists,
  MAX_DEVICE_COUNT,
  rebuildDeviceList,
} from '../../../functions/notifications/deviceLists.js';
import '../../support/isolatedProject.js';
import { readDocument } from '../../support/readDocuments.js';

let userId;

beforeEach(async () => {
  ({ uid: userId } = await arrangeProfile());
});

/** Writes only the device document, as the app does. */
const saveDevice = (deviceId, pushToken, lastSeenAtMs = Date.now()) =>
  getDeviceRef(userId, deviceId).set({
    pushToken,
    platform: 'ios',
    lastSeenAt: Timestamp.fromMillis(lastSeenAtMs),
  });

const loadTokens = async () => {
  const [devices] = await loadDeviceLists([userId]);
  return devices.map(device => device.pushToken);
};

test('a stored device that has no list yet is loaded', async () => {
  await saveDevice('phone', 'token');

  expect(await loadDeviceLists([userId])).toEqual([[{ id: 'phone', pushToken: 'token' }]]);
});

test('the first load stores a list, even for a user with no device', async () => {
  await loadDeviceLists([userId]);

  expect(await readDocument(`deviceLists/${userId}`)).toEqual({ devices: [] });
});

test('a load stores no list for a deleted user', async () => {
  await getUserRef(userId).update({ deletedAt: Timestamp.now() });

  await loadDeviceLists([userId]);

  expect(await readDocument(`deviceLists/${userId}`)).toBeUndefined();
});

test('lists are returned in the order of the user ids', async () => {
  const otherUser = await arrangeProfile();
  await saveDevice('phone', 'token');

  const lists = await loadDeviceLists([otherUser.uid, userId]);

  expect(lists.map(devices => devices.length)).toEqual([0, 1]);
});

test('a rebuild replaces a changed token', async () => {
  await saveDevice('phone', 'first');
  await rebuildDeviceList(userId);
  await saveDevice('phone', 'second');

  await rebuildDeviceList(userId);

  expect(await loadTokens()).toEqual(['second']);
});

test('a device without a token is left out', async () => {
  await saveDevice('phone', null);

  expect(await loadTokens()).toEqual([]);
});

test('the least recently seen device is left out of a full list', async () => {
  for (let index = 0; index <= MAX_DEVICE_COUNT; index += 1) {
    await saveDevice(`device-${index}`, `token-${index}`, index);
  }

  const tokens = await loadTokens();

  expect(tokens).toHaveLength(MAX_DEVICE_COUNT);
  expect(tokens).not.toContain('token-0');
});
