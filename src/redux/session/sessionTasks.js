import { finishSendsInBackground } from '../connection/finishSendsInBackground';
import { muteChangeQueue } from '../conversations/muteChangeQueue';
import { persistDrafts } from '../drafts/persistDrafts';
import { eraseDeletedMedia } from '../media/eraseDeletedMedia';
import { persistMessages } from '../messages/persistMessages';
import { runNotifications } from '../notifications/runNotifications';
import { runOutbox } from '../outbox/runOutbox';
import { syncPreferences } from '../preferences/syncPreferences';
import { watchOwnProfile } from '../profiles/profileThunks';
import { refreshDepartedProfiles } from '../profiles/refreshDepartedProfiles';
import { reactionChangeQueue } from '../reactions/reactionChanges';
import { markReceiptsDelivered } from '../receipts/markReceiptsDelivered';
import { receiptMarkQueue } from '../receipts/receiptMarkQueue';
import { syncUserCollections } from '../sync/syncUserCollections';
import { persistUserCache } from '../sync/userCache';
import { watchAccount } from './watchAccount';

/** Each runs from the moment that a user's cache is loaded until that user signs out. */
export const SESSION_TASKS = [
  persistUserCache,
  watchOwnProfile,
  watchAccount,
  refreshDepartedProfiles,
  syncUserCollections,
  syncPreferences,
  persistMessages,
  persistDrafts,
  runOutbox,
  finishSendsInBackground,
  eraseDeletedMedia,
  markReceiptsDelivered,
  receiptMarkQueue.persistWrites,
  muteChangeQueue.persistWrites,
  reactionChangeQueue.persistWrites,
  runNotifications,
];
