import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { deleteQueryResults } from '../firestore/queries.js';
import { TYPING_INDICATOR_LIFETIME_MS } from '../shared/limits.js';

export const removeStaleTypingIndicators = clock =>
  deleteQueryResults(
    getFirestore()
      .collectionGroup('typingIndicators')
      .where('updatedAt', '<', Timestamp.fromMillis(clock.now() - TYPING_INDICATOR_LIFETIME_MS)),
  );
