import './admin.js';
import { arrangeMessage as arrangeMessageInStore } from '../../dev/data/messages.js';
import { objectStore } from './fakes.js';

export * from '../../dev/data/accounts.js';
export * from '../../dev/data/conversations.js';
export { createPngBytes, readVoiceNoteBytes } from '../../dev/data/media.js';
export { arrangeReaction, arrangeUnlockAt } from '../../dev/data/messages.js';

export const arrangeMessage = message => arrangeMessageInStore(objectStore, message);
