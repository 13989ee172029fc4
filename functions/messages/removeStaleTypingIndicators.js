import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { deleteMatches } from '../firestore/pages.js';
import { TYPING_INDICATOR_LIFETIME_MS } from '../shared/limits.js';

export const removeStaleTypingIndicators = clock =>
  deleteMatches(
    getFirestore()
      .collectionGroup('typingIndicators')
      .where('updatedAt', '<', Timestamp.fromMillis(clock.now() - TYPING_INDICATOR_LIFETIME_MS)),
  );
