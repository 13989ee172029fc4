import { deleteDoc, doc, serverTimestamp, setDoc } from 'firebase/firestore';

const getDeviceRef = ({ firestore }, userId, deviceId) =>
  doc(firestore, 'users', userId, 'devices', deviceId);

export const saveDevice = (firebase, userId, deviceId, { pushToken, platform }) =>
  setDoc(getDeviceRef(firebase, userId, deviceId), {
    pushToken,
    platform,
    lastSeenAt: serverTimestamp(),
  });

export const deleteDevice = (firebase, userId, deviceId) =>
  deleteDoc(getDeviceRef(firebase, userId, deviceId));
