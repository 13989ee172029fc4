import { randomUUID } from 'node:crypto';
import {
  arrangeAccount,
  arrangeBlock,
  arrangeDevice,
  arrangePreferences,
  arrangeProfile,
} from '../../../dev/data/accounts.js';
import {
  arrangeFriendRequest,
  arrangeFriendship,
  arrangeGroup,
} from '../../../dev/data/conversations.js';
import { createPngBytes } from '../../../dev/data/media.js';
import { arrangeMessage, arrangeReaction } from '../../../dev/data/messages.js';
import { systemClock } from '../../../functions/adapters/systemClock.js';
import { eraseAccount } from '../../../functions/deletions/eraseAccount.js';
import { objectStore, uploadFile } from '../../support/fakes.js';
import { adminFirestore } from '../../support/isolatedProject.js';
import { readCollection, readDocument } from '../../support/readDocuments.js';
import { callHandler } from '../support/callHandler.js';
import { listObjectKeys } from '../support/listObjectKeys.js';
import { findStoredValues } from './support/findStoredValues.js';

const deleteAccount = async user => {
  await callHandler(user, 'deleteMyData', { username: user.username });
  await eraseAccount({ objectStore, clock: systemClock }, user.uid);
};

const uploadImage = async user => {
  const bytes = createPngBytes();
  const link = await callHandler(user, 'createUploadLink', {
    contentType: 'image/png',
    sizeBytes: bytes.length,
  });
  await uploadFile(link, bytes);
  return link.mediaKey;
};

describe('after an account with every kind of data is deleted', () => {
  const email = `${randomUUID()}@example.com`;
  const [displayName, lockedText, unlockedText, comment, friendText] = Array.from(
    { length: 5 },
    () => randomUUID(),
  );
  let user, friend, directId, groupId, unlockedId, personalValues, valuesBeforeDeletion;

  const arrangeMessages = async () => {
    const direct = { conversationId: directId, sender: user };
    await arrangeMessage(objectStore, { conversationId: groupId, sender: user, text: lockedText });
    unlockedId = await arrangeMessage(objectStore, {
      ...direct,
      text: unlockedText,
      unlockAt: Date.now(),
    });
    const messageId = await arrangeMessage(objectStore, {
      ...direct,
      sender: friend,
      text: friendText,
    });
    await arrangeReaction({ conversationId: directId, messageId, user, emoji: '👍' });
    await arrangeReaction({
      conversationId: directId,
      messageId: unlockedId,
      user: friend,
      emoji: '👍',
    });
    await callHandler(user, 'sendMessage', {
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
    [user, friend] = await Promise.all([arrangeAccount({ email, displayName }), arrangeProfile()]);
    const [blocked, blocker, addressee] = await Promise.all([
      arrangeProfile(),
      arrangeProfile(),
      arrangeProfile(),
    ]);
    directId = await arrangeFriendship(user, friend);
    groupId = await arrangeGroup({ admin: user, members: [friend] });
    const [pushToken] = await Promise.all([
      arrangeDevice(user),
      arrangePreferences(user, { locale: 'fr' }),
      arrangeBlock(user, blocked),
      arrangeBlock(blocker, user),
      arrangeFriendRequest(user, addressee),
      arrangeMessages(),
      uploadImage(user),
    ]);
    await callHandler(friend, 'createReport', {
      userId: user.uid,
      conversationId: directId,
      messageId: unlockedId,
      category: 'spam',
    });
    await callHandler(user, 'createReport', { userId: friend.uid, category: 'other', comment });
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

    await deleteAccount(user);
  });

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

  test("the friend's reaction to a sent message is gone", async () => {
    const reactions = await readCollection(`conversations/${directId}/reactions`);

    expect(reactions.filter(reaction => reaction.userId === friend.uid)).toEqual([]);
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
});

test('a direct conversation is deleted once both of its users are', async () => {
  const [firstUser, secondUser] = await Promise.all([arrangeProfile(), arrangeProfile()]);
  const conversationId = await arrangeFriendship(firstUser, secondUser);
  await deleteAccount(firstUser);

  await deleteAccount(secondUser);

  expect(await readDocument(`conversations/${conversationId}`)).toBeUndefined();
});
