import { randomUUID } from 'node:crypto';
import { adminAuth, adminFirestore } from '../../support/admin.js';
import {
  arrangeBlock,
  arrangeDevice,
  arrangeFriendRequest,
  arrangeFriendship,
  arrangeGroup,
  arrangeMessage,
  arrangePreferences,
  arrangeProfile,
  arrangeReaction,
  createPngBytes,
} from '../../support/arrange.js';
import { createGuest, createUser } from '../../support/clients.js';
import { expectRefusal } from '../../support/expectRefusal.js';
import { uploadFile } from '../../support/fakes.js';
import { readCollection, readDocument } from '../../support/readDocuments.js';
import { findStoredValues, listObjectKeys, waitForErasure } from './support/deletion.js';
import { createEmail } from './support/signInCodes.js';

// The full account takes several callables, a scan and the deletion job to set up.
const SETUP_TIMEOUT_MS = 180_000;

const deleteMyData = user => user.callFunction('deleteMyData', { username: user.username });

const uploadImage = async user => {
  const bytes = createPngBytes();
  const link = await user.callFunction('createUploadLink', {
    contentType: 'image/png',
    sizeBytes: bytes.length,
  });
  await uploadFile(link, bytes);
  return link.mediaKey;
};

describe('the confirmation', () => {
  test.each(['someone_else', undefined])('refuses the username %s', async username => {
    const user = await createUser();

    await expectRefusal(user.callFunction('deleteMyData', { username }), 'usernameMismatch');
  });

  test('accepts the username as people type it', async () => {
    const user = await createUser();

    await user.callFunction('deleteMyData', { username: ` @${user.username.toUpperCase()} ` });

    expect(await readDocument(`users/${user.uid}`)).toMatchObject({ username: null });
  });

  test('is not needed for a guest without a profile', async () => {
    const guest = await createGuest();

    await guest.callFunction('deleteMyData', {});

    await waitForErasure(guest.uid);
    await expect(adminAuth.getUser(guest.uid)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });
});

describe('after an account with every kind of data is deleted', () => {
  const email = createEmail();
  const [displayName, lockedText, unlockedText, comment, friendText] = Array.from(
    { length: 5 },
    () => randomUUID(),
  );
  let user, friend, directId, groupId, unlockedId, personalValues, valuesBeforeDeletion;

  const arrangeMessages = async () => {
    const direct = { conversationId: directId, sender: user };
    await arrangeMessage({ conversationId: groupId, sender: user, text: lockedText });
    unlockedId = await arrangeMessage({ ...direct, text: unlockedText, unlockAt: Date.now() });
    const messageId = await arrangeMessage({ ...direct, sender: friend, text: friendText });
    await arrangeReaction({ conversationId: directId, messageId, user, emoji: '👍' });
    await user.callFunction('sendMessage', {
      conversationId: directId,
      messageId: randomUUID(),
      kind: 'image',
      mediaKey: await uploadImage(user),
      width: 64,
      height: 48,
      lockDurationSec: 300,
    });
  };

  beforeAll(async () => {
    [user, friend] = await Promise.all([createUser({ displayName }), createUser()]);
    const [blocked, blocker, addressee] = await Promise.all([
      arrangeProfile(),
      arrangeProfile(),
      arrangeProfile(),
    ]);
    directId = await arrangeFriendship(user, friend);
    groupId = await arrangeGroup({ admin: user, members: [friend] });
    const [pushToken] = await Promise.all([
      arrangeDevice(user),
      adminAuth.updateUser(user.uid, { email }),
      arrangePreferences(user, { locale: 'fr' }),
      arrangeBlock(user, blocked),
      arrangeBlock(blocker, user),
      arrangeFriendRequest(user, addressee),
      arrangeMessages(),
      uploadImage(user),
    ]);
    await friend.callFunction('createReport', {
      userId: user.uid,
      conversationId: directId,
      messageId: unlockedId,
      category: 'spam',
    });
    await user.callFunction('createReport', { userId: friend.uid, category: 'other', comment });
    const mediaKeys = [
      ...(await listObjectKeys(`media/${user.uid}/`)),
      ...(await listObjectKeys(`uploads/${user.uid}/`)),
    ];
    personalValues = [
      user.username,
      displayName,
      email,
      pushToken,
      lockedText,
      unlockedText,
      comment,
      ...mediaKeys,
    ];
    valuesBeforeDeletion = await findStoredValues(personalValues);

    await deleteMyData(user);
    await waitForErasure(user.uid);
  }, SETUP_TIMEOUT_MS);

  test('a scan of Firestore, the object store and Auth finds none of its values', async () => {
    expect(valuesBeforeDeletion).toEqual(personalValues);
    expect(await findStoredValues(personalValues)).toEqual([]);
  });

  test("the friend's own message remains", async () => {
    expect(await findStoredValues([friendText])).toEqual([friendText]);
  });

  test('a sent message remains as a deleted marker', async () => {
    expect(await readDocument(`conversations/${directId}/messages/${unlockedId}`)).toMatchObject({
      senderId: user.uid,
      state: 'deleted',
    });
  });

  test.each([
    ['receipts', 'userId', '=='],
    ['reactions', 'userId', '=='],
    ['blocks', 'blockedId', '=='],
    ['friendships', 'userIds', 'array-contains'],
  ])('no %s refer to it', async (collectionId, fieldName, operator) => {
    const matches = await adminFirestore
      .collectionGroup(collectionId)
      .where(fieldName, operator, user.uid)
      .get();

    expect(matches.size).toBe(0);
  });

  test.each(['devices', 'settings', 'blocks'])('its %s are gone', async collectionId => {
    expect(await readCollection(`users/${user.uid}/${collectionId}`)).toEqual([]);
  });

  test('its direct conversation is read-only', async () => {
    expect(await readDocument(`conversations/${directId}`)).toMatchObject({ isReadOnly: true });
  });

  test('its group has a new admin', async () => {
    expect(await readDocument(`conversations/${groupId}`)).toMatchObject({
      adminId: friend.uid,
      memberIds: [friend.uid],
    });
  });

  test('its username is available', async () => {
    expect(await friend.callFunction('checkUsername', { username: user.username })).toMatchObject({
      isAvailable: true,
    });
  });

  test('a remaining session cannot recreate the profile', () =>
    expectRefusal(
      user.callFunction('saveProfile', { username: user.username, displayName, emoji: '🦊' }),
      'accountDeleted',
    ));

  test('a retry of deleteMyData succeeds', () => expect(deleteMyData(user)).resolves.toBeDefined());
});

test('a direct conversation is deleted once both of its users are', async () => {
  const users = await Promise.all([createUser(), createUser()]);
  const conversationId = await arrangeFriendship(...users);

  await Promise.all(users.map(deleteMyData));

  await waitForErasure(conversationId);
  expect(await readDocument(`conversations/${conversationId}`)).toBeUndefined();
});
