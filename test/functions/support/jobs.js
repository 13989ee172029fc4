// For tests that call a job in this process, on a project of their own that starts empty.
import { arrangeDevice, arrangeProfile } from '../../../dev/data/accounts.js';
import { arrangeFriendship } from '../../../dev/data/conversations.js';
import { arrangeMessage } from '../../../dev/data/messages.js';
import { getMessageRef } from '../../../functions/firestore/references.js';
import { objectStore } from '../../support/fakes.js';
import { adminFirestore } from '../../support/isolatedProject.js';

afterEach(async () => {
  const collections = await adminFirestore.listCollections();
  await Promise.all(collections.map(collection => adminFirestore.recursiveDelete(collection)));
});

/** Two friends and their conversation. `token` is the recipient's push token. */
export const arrangeChat = async () => {
  const [sender, recipient] = await Promise.all([
    arrangeProfile({ displayName: 'Ana' }),
    arrangeProfile(),
  ]);
  const [conversationId, token] = await Promise.all([
    arrangeFriendship(sender, recipient),
    arrangeDevice(recipient),
  ]);
  return { sender, recipient, conversationId, token };
};

/** Resolves to the message's document reference. */
export const arrangeLockedMessage = async ({ conversationId, sender }, options) =>
  getMessageRef(
    conversationId,
    await arrangeMessage(objectStore, { conversationId, sender, ...options }),
  );

export const readData = async ref => (await ref.get()).data();
