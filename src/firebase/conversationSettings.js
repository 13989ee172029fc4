import { doc, serverTimestamp, setDoc } from 'firebase/firestore';

const saveSettings = ({ firestore }, userId, conversationId, settings) =>
  setDoc(doc(firestore, 'users', userId, 'conversationSettings', conversationId), settings, {
    merge: true,
  });

export const saveIsMuted = (firebase, userId, conversationId, isMuted) =>
  saveSettings(firebase, userId, conversationId, { isMuted });

export const saveMarkedReadAt = (firebase, userId, conversationId) =>
  saveSettings(firebase, userId, conversationId, { markedReadAt: serverTimestamp() });
