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

const getReceiptAs = userId => doc(connectAs(userId), chat.recipientReceiptPath);

describe('reads', () => {
  const listPendingReceipts = (firestore, userId) =>
    getDocs(
      query(
        collectionGroup(firestore, 'receipts'),
        where('userId', '==', userId),
        where('revealedAt', '==', null),
        orderBy('unlockAt', 'desc'),
        limit(500),
      ),
    );

  const listSentReceipts = (userId, constraint) =>
    getDocs(
      query(
        collection(connectAs(userId), chat.conversationPath, 'receipts'),
        where('senderId', '==', chat.senderId),
        constraint,
      ),
    );

  test('a user lists their pending receipts across conversations', async () => {
    const snapshot = await listPendingReceipts(connectAs(chat.recipientId), chat.recipientId);

    expect(snapshot.size).toBe(1);
  });

  test("a user cannot list another user's pending receipts", () =>
    assertFails(listPendingReceipts(connectAs(chat.senderId), chat.recipientId)));

  test('the sender lists receipts by message id', () =>
    assertSucceeds(listSentReceipts(chat.senderId, where('messageId', '==', chat.messageId))));

  test("another member cannot list the sender's receipts", () =>
    assertFails(listSentReceipts(chat.recipientId, where('messageId', '==', chat.messageId))));

  test('an outsider cannot read a receipt', () =>
    assertFails(getDoc(getReceiptAs(chat.outsiderId))));
});

describe('writes', () => {
  test('its user sets deliveredAt and seenAt while the message is locked', () =>
    assertSucceeds(
      updateDoc(getReceiptAs(chat.recipientId), {
        deliveredAt: serverTimestamp(),
        seenAt: serverTimestamp(),
      }),
    ));

  test('its user cannot set a timestamp twice', async () => {
    const receipt = getReceiptAs(chat.recipientId);
    await updateDoc(receipt, { seenAt: serverTimestamp() });

    await assertFails(updateDoc(receipt, { seenAt: serverTimestamp() }));
  });

  test('its user cannot clear a timestamp', async () => {
    const receipt = getReceiptAs(chat.recipientId);
    await updateDoc(receipt, { seenAt: serverTimestamp() });

    await assertFails(updateDoc(receipt, { seenAt: null }));
  });

  test('its user cannot choose the time', () =>
    assertFails(updateDoc(getReceiptAs(chat.recipientId), { seenAt: Timestamp.fromMillis(0) })));

  test('its user cannot set revealedAt before unlockAt', () =>
    assertFails(updateDoc(getReceiptAs(chat.recipientId), { revealedAt: serverTimestamp() })));

  test('its user sets revealedAt after unlockAt', async () => {
    chat = await arrangeConversation(writeAsServer, { state: 'unlocked' });

    await assertSucceeds(
      updateDoc(getReceiptAs(chat.recipientId), { revealedAt: serverTimestamp() }),
    );
  });

  test('its user cannot write unlockAt', () =>
    assertFails(updateDoc(getReceiptAs(chat.recipientId), { unlockAt: serverTimestamp() })));

  test("the sender cannot write the recipient's receipt", () =>
    assertFails(updateDoc(getReceiptAs(chat.senderId), { seenAt: serverTimestamp() })));

  test('a member cannot create a receipt', () =>
    assertFails(
      setDoc(doc(connectAs(chat.lateJoinerId), chat.conversationPath, 'receipts', 'new'), {
        userId: chat.lateJoinerId,
      }),
    ));

  test('its user cannot delete it', () => assertFails(deleteDoc(getReceiptAs(chat.recipientId))));
});
