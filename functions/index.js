import { initializeApp } from 'firebase-admin/app';
import { onInit, setGlobalOptions } from 'firebase-functions';

import { createGatewayPushSender } from './adapters/createGatewayPushSender.js';
import { createS3ObjectStore } from './adapters/createS3ObjectStore.js';
import { createSmtpMailer } from './adapters/createSmtpMailer.js';
import { systemClock } from './adapters/systemClock.js';
import { readConfiguration, SECRETS } from './configuration.js';
import { createFunctions } from './createFunctions.js';

initializeApp();
// An instance serves up to 80 calls at once, and each sign-in code hash takes 16 MiB.
setGlobalOptions({ memory: '512MiB', secrets: Object.values(SECRETS) });

// Functions are declared at load time, but configuration exists only at run time. onInit fills in
// the adapters before an instance handles its first event.
const services = { clock: systemClock, pushSender: {}, objectStore: {}, mailer: {} };

onInit(() => {
  const configuration = readConfiguration();
  Object.assign(services.pushSender, createGatewayPushSender(configuration.pushSender));
  Object.assign(services.objectStore, createS3ObjectStore(configuration.objectStore));
  Object.assign(services.mailer, createSmtpMailer(configuration.mailer));
});

export const {
  acceptFriendRequest,
  addMember,
  announceMessage,
  blockUser,
  cancelFriendRequest,
  checkUsername,
  cleanUpMedia,
  createGroup,
  createReport,
  createUploadLink,
  declineFriendRequest,
  deleteMessage,
  deleteMyData,
  getContent,
  getMediaLink,
  leaveGroup,
  mailNewReport,
  mailPendingReports,
  notifyFriendRequest,
  rebuildDeviceList,
  removeFriend,
  removeMember,
  renameGroup,
  requestSignInCode,
  resumeDeletionJobs,
  runDeletionJob,
  saveProfile,
  searchUsers,
  sendFriendRequest,
  sendMessage,
  serverTime,
  syncAccountStatus,
  unblockUser,
  unlockMessages,
  verifySignInCode,
} = createFunctions(services);
