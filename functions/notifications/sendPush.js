import { logFailure } from '../utilities/logFailure.js';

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

// The precondition keeps a document in which the app has since stored a new token.
const removeDevice = deviceSnapshot =>
  deviceSnapshot.ref
    .delete({ lastUpdateTime: deviceSnapshot.updateTime })
    .catch(error => logFailure('removeDevice', error, { devicePath: deviceSnapshot.ref.path }));

/**
 * Sends `push` ({ title, body, data }) to one device, and removes the device if its token is
 * invalid. Never rejects: it resolves to false when the push is worth trying again later.
 */
export const sendPush = async (services, deviceSnapshot, push) => {
  try {
    await sendWithRetries(services, deviceSnapshot.get('pushToken'), push, RETRY_DELAYS_MS);
    return true;
  } catch (error) {
    if (error.isTokenInvalid) {
      await removeDevice(deviceSnapshot);
      return true;
    }
    logFailure('sendPush', error, {
      devicePath: deviceSnapshot.ref.path,
      notificationId: push.data.notificationId,
    });
    return false;
  }
};
