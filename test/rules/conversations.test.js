import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import { arrangeConversation } from './support/arrangeConversation.js';
import { setUpRulesEnvironment } from './support/rulesEnvironment.js';

const { connectAs, writeAsServer } = setUpRulesEnvironment();

let chat;

beforeEach(async () => {
  chat = await arrangeConversation(writeAsServer);
});

describe('conversation', () => {
  const listConversations = (firestore, userId) =>
    getDocs(
      query(collection(firestore, 'conversations'), where('memberIds', 'array-contains', userId)),
    );

  test('a member lists their conversations', async () => {
    const snapshot = await listConversations(connectAs(chat.recipientId), chat.recipientId);

    expect(snapshot.size).toBe(1);
  });

  test("a user cannot list another user's conversations", () =>
    assertFails(listConversations(connectAs(chat.outsiderId), chat.recipientId)));

  test('an outsider cannot read it', () =>
    assertFails(getDoc(doc(connectAs(chat.outsiderId), chat.conversationPath))));

  test('a member cannot take the admin role', () =>
    assertFails(
      updateDoc(doc(connectAs(chat.recipientId), chat.conversationPath), {
        adminId: chat.recipientId,
      }),
    ));

  test('the admin cannot write memberIds', () =>
    assertFails(
      updateDoc(doc(connectAs(chat.senderId), chat.conversationPath), {
        memberIds: [chat.senderId, chat.outsiderId],
      }),
    ));
});

describe('messages', () => {
  const listMessages = (userId, since, ...constraints) =>
    getDocs(
      query(
        collection(connectAs(userId), chat.conversationPath, 'messages'),
        where('createdAt', '>=', since),
        orderBy('createdAt', 'desc'),
        limit(30),
        ...constraints,
      ),
    );

  test('a member reads a message by id', () =>
    assertSucceeds(getDoc(doc(connectAs(chat.recipientId), chat.messagePath))));

  test('a member lists messages from the millisecond of joining', async () => {
    const snapshot = await listMessages(chat.recipientId, chat.createdAt);

    expect(snapshot.size).toBe(1);
  });

  test('a member lists an older page with a cursor', () =>
    assertSucceeds(listMessages(chat.recipientId, chat.createdAt, startAfter(Timestamp.now()))));

  test('a late joiner cannot read an earlier message', () =>
    assertFails(getDoc(doc(connectAs(chat.lateJoinerId), chat.messagePath))));

  test('a late joiner cannot list from before joining', () =>
    assertFails(listMessages(chat.lateJoinerId, chat.createdAt)));

  test('an outsider cannot list messages', () =>
    assertFails(listMessages(chat.outsiderId, chat.createdAt)));

  test('nobody queries messages across conversations', () =>
    assertFails(
      getDocs(
        query(
          collectionGroup(connectAs(chat.senderId), 'messages'),
          where('senderId', '==', chat.senderId),
        ),
      ),
    ));

  test.each([
    ['createdAt', serverTimestamp()],
    ['unlockAt', serverTimestamp()],
    ['state', 'unlocked'],
    ['text', 'Edited'],
  ])('the sender cannot write %s', (fieldName, value) =>
    assertFails(updateDoc(doc(connectAs(chat.senderId), chat.messagePath), { [fieldName]: value })),
  );

  test('a member cannot create a message directly', () =>
    assertFails(
      setDoc(doc(connectAs(chat.senderId), chat.conversationPath, 'messages', 'new'), {
        senderId: chat.senderId,
      }),
    ));

  test('the sender cannot delete a message directly', () =>
    assertFails(deleteDoc(doc(connectAs(chat.senderId), chat.messagePath))));
});

describe.each(['sender', 'recipient', 'outsider'])('locked content as the %s', role => {
  const connect = () => connectAs(chat[`${role}Id`]);

  test('cannot be read by id', () =>
    assertFails(getDoc(doc(connect(), chat.messagePath, 'content/body'))));

  test('cannot be listed', () =>
    assertFails(getDocs(collection(connect(), chat.messagePath, 'content'))));

  test('cannot be queried as a collection group', () =>
    assertFails(getDocs(collectionGroup(connect(), 'content'))));

  test('cannot be replaced', () =>
    assertFails(setDoc(doc(connect(), chat.messagePath, 'content/body'), { text: 'Edited' })));
});
