import { getFirestore } from 'firebase-admin/firestore';

import { getPairId } from '../shared/ids.js';

export const getUserRef = userId => getFirestore().doc(`users/${userId}`);

export const getDeviceRef = (userId, deviceId) =>
  getFirestore().doc(`users/${userId}/devices/${deviceId}`);

export const getConversationSettingsRef = (userId, conversationId) =>
  getFirestore().doc(`users/${userId}/conversationSettings/${conversationId}`);

export const getBlockRef = (blockerId, blockedId) =>
  getFirestore().doc(`users/${blockerId}/blocks/${blockedId}`);

export const getConversationRef = conversationId =>
  getFirestore().doc(`conversations/${conversationId}`);

export const getMessageRef = (conversationId, messageId) =>
  getFirestore().doc(`conversations/${conversationId}/messages/${messageId}`);

/** The document that holds a message's content until release. No client can read it. */
export const getContentRef = messageRef => messageRef.collection('content').doc('body');

export const getUsernameRef = username => getFirestore().doc(`usernames/${username}`);

export const getFriendshipRef = (firstUserId, secondUserId) =>
  getFirestore().doc(`friendships/${getPairId(firstUserId, secondUserId)}`);

export const getSessionRevocationRef = userId => getFirestore().doc(`sessionRevocations/${userId}`);
