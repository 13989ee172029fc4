import { getFirestore } from 'firebase-admin/firestore';

import { logFailure } from '../utilities/logFailure.js';
import { rebuildDeviceList } from './deviceLists.js';

const RETRY_DELAYS_MS = [250, 1000];

const sendWithRetries = async (services, token, push, retryDelaysMs) => {
  try {
    await services.pushSender.send(token, push.title, push.body, push.data);
  } catch (error) {
    if (error.isTokenInvalid || retryDelaysMs.length === 0) {
      throw error;
    }
    await services.clock.sleep(retryDelaysMs[0]);
    await sendWithRetries(services, token, push, retryDelaysMs.slice(1));
  }
};

/** Keeps a device document in which the app has since stored a new token. */
const removeDevice = async ({ ref, pushToken }) => {
  await getFirestore().runTransaction(async transaction => {
    if ((await transaction.get(ref)).get('pushToken') === pushToken) {
      transaction.delete(ref);
    }
  });
  // A list that is out of date has no document to delete, and so gets no trigger.
  await rebuildDeviceList(ref.parent.parent.id);
};

/**
 * Sends `push` ({ title, body, data }) to one device, and removes the device if its token is
 * invalid. Never rejects: it resolves to false when the push is worth trying again later.
 */
export const sendPush = async (services, device, push) => {
  try {
    await sendWithRetries(services, device.pushToken, push, RETRY_DELAYS_MS);
    return true;
  } catch (error) {
    if (error.isTokenInvalid) {
      await removeDevice(device).catch(removalError =>
        logFailure('removeDevice', removalError, { devicePath: device.ref.path }),
      );
      return true;
    }
    logFailure('sendPush', error, {
      devicePath: device.ref.path,
      notificationId: push.data.notificationId,
    });
    return false;
  }
};
