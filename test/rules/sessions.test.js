import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, getDoc, serverTimestamp, updateDoc } from 'firebase/firestore';
import { arrangeConversation } from './support/arrangeConversation.js';
import { setUpRulesEnvironment, SIGNED_IN_AT_SEC } from './support/rulesEnvironment.js';

const { connectAs, writeAsServer } = setUpRulesEnvironment();
const REVOKED_AT_SEC = SIGNED_IN_AT_SEC + 1;

let chat;

const arrangeRevocation = async ({ isAccountDeleted }) => {
  chat = await arrangeConversation(writeAsServer);
  await writeAsServer({
    [`sessionRevocations/${chat.recipientId}`]: { validAfterSec: REVOKED_AT_SEC, isAccountDeleted },
  });
};

describe('after sessions are revoked', () => {
  beforeEach(() => arrangeRevocation({ isAccountDeleted: false }));

  test.each(['conversationPath', 'messagePath', 'recipientReceiptPath'])(
    'an earlier session cannot read %s',
    pathName => assertFails(getDoc(doc(connectAs(chat.recipientId), chat[pathName]))),
  );

  test('an earlier session cannot write', () =>
    assertFails(
      updateDoc(doc(connectAs(chat.recipientId), chat.recipientReceiptPath), {
        seenAt: serverTimestamp(),
      }),
    ));

  test('a later session reads a message', () =>
    assertSucceeds(getDoc(doc(connectAs(chat.recipientId, REVOKED_AT_SEC), chat.messagePath))));
});

describe('after the account is deleted', () => {
  beforeEach(() => arrangeRevocation({ isAccountDeleted: true }));

  test('even a later session cannot read a message', () =>
    assertFails(getDoc(doc(connectAs(chat.recipientId, REVOKED_AT_SEC), chat.messagePath))));

  test('a remaining session reads its profile to learn of the deletion', () =>
    assertSucceeds(getDoc(doc(connectAs(chat.recipientId), 'users', chat.recipientId))));
});
