import './admin.js';
import { arrangeMessage as arrangeMessageInStore } from '../../dev/data/messages.js';
import { seedDatabase } from '../../dev/seed/seedDatabase.js';
import { objectStore } from './fakes.js';

export * from '../../dev/data/accounts.js';
export * from '../../dev/data/conversations.js';
export { createPngBytes, readVoiceNoteBytes } from '../../dev/data/media.js';
export { arrangeReaction, arrangeUnlockAt } from '../../dev/data/messages.js';

export const arrangeMessage = message => arrangeMessageInStore(objectStore, message);

/** The accounts and chats of `npm run dev`, with new uids. Resolves to the accounts by username. */
export const arrangeSampleData = () => seedDatabase(objectStore);
