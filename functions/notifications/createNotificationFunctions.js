import { onDocumentWritten } from 'firebase-functions/firestore';

import { rebuildDeviceList } from './deviceLists.js';

export const createNotificationFunctions = () => ({
  // Without retries, a failure would leave a signed-out device in the list.
  rebuildDeviceList: onDocumentWritten(
    { document: 'users/{userId}/devices/{deviceId}', retry: true },
    ({ params }) => rebuildDeviceList(params.userId),
  ),
});
