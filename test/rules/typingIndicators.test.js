import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDocs,
  serverTimestamp,
  setDoc,
  Timestamp,
} from 'firebase/firestore';
import { arrangeConversation } from './support/arrangeConversation.js';
import { setUpRulesEnvironment } from './support/rulesEnvironment.js';

const { connectAs, writeAsServer } = setUpRulesEnvironment();

let chat;

beforeEach(async () => {
  chat = await arrangeConversation(writeAsServer);
});

const getIndicatorsAs = userId =>
  collection(connectAs(userId), chat.conversationPath, 'typingIndicators');

const writeOwnIndicator = (userId, fields) =>
  setDoc(doc(getIndicatorsAs(userId), userId), { updatedAt: serverTimestamp(), ...fields });

test('a member lists indicators', () => assertSucceeds(getDocs(getIndicatorsAs(chat.recipientId))));

test('an outsider cannot list indicators', () =>
  assertFails(getDocs(getIndicatorsAs(chat.outsiderId))));

test('a member writes their indicator', () => assertSucceeds(writeOwnIndicator(chat.senderId)));

test('a member deletes their indicator', () =>
  assertSucceeds(deleteDoc(doc(getIndicatorsAs(chat.senderId), chat.senderId))));

test("a member cannot write another member's indicator", () =>
  assertFails(
    setDoc(doc(getIndicatorsAs(chat.senderId), chat.recipientId), { updatedAt: serverTimestamp() }),
  ));

test("a member cannot delete another member's indicator", () =>
  assertFails(deleteDoc(doc(getIndicatorsAs(chat.senderId), chat.recipientId))));

test('an outsider cannot write an indicator', () =>
  assertFails(writeOwnIndicator(chat.outsiderId)));

test('a member cannot choose updatedAt', () =>
  assertFails(writeOwnIndicator(chat.senderId, { updatedAt: Timestamp.fromMillis(4e12) })));

test('a member cannot store text in an indicator', () =>
  assertFails(writeOwnIndicator(chat.senderId, { text: 'Hello' })));

test('a member cannot write an indicator in a read-only conversation', async () => {
  chat = await arrangeConversation(writeAsServer, { isReadOnly: true });

  await assertFails(writeOwnIndicator(chat.senderId));
});
