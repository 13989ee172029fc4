import { deleteDoc, doc, serverTimestamp, setDoc } from 'firebase/firestore';

import { arrangeDevice } from '../../support/arrange.js';
import { createUser } from '../../support/clients.js';
import { readDocument } from '../../support/readDocuments.js';
import { waitUntil } from '../../support/waitUntil.js';

const waitForDeviceList = (user, deviceCount) =>
  waitUntil(async () => {
    const list = await readDocument(`deviceLists/${user.uid}`);
    return list?.devices.length === deviceCount && list.devices;
  });

test("a device that the app saves joins its user's list", async () => {
  const user = await createUser();

  await setDoc(doc(user.firestore, `users/${user.uid}/devices/phone`), {
    pushToken: 'token',
    platform: 'ios',
    lastSeenAt: serverTimestamp(),
  });

  expect(await waitForDeviceList(user, 1)).toEqual([{ id: 'phone', pushToken: 'token' }]);
});

test("a device that the app deletes leaves its user's list", async () => {
  const user = await createUser();
  await arrangeDevice(user);
  const [{ id }] = await waitForDeviceList(user, 1);

  await deleteDoc(doc(user.firestore, `users/${user.uid}/devices/${id}`));

  expect(await waitForDeviceList(user, 0)).toEqual([]);
});
