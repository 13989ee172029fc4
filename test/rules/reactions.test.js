import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  where,
} from 'firebase/firestore';
import { arrangeConversation } from './support/arrangeConversation.js';
import { setUpRulesEnvironment } from './support/rulesEnvironment.js';

const { connectAs, writeAsServer } = setUpRulesEnvironment();

let chat;

beforeEach(async () => {
  chat = await arrangeConversation(writeAsServer);
});

const getReaction = (firestore, userId, emoji = '👍') =>
  doc(firestore, chat.conversationPath, 'reactions', `${chat.messageId}_${userId}_${emoji}`);

const buildReaction = (userId, fields) => ({
  messageId: chat.messageId,
  userId,
  emoji: '👍',
  messageCreatedAt: chat.createdAt,
  createdAt: serverTimestamp(),
  ...fields,
});

const addReaction = (userId, fields = {}) =>
  setDoc(getReaction(connectAs(userId), userId, fields.emoji), buildReaction(userId, fields));

describe('reads', () => {
  const listReactions = (userId, since) =>
    getDocs(
      query(
        collection(connectAs(userId), chat.conversationPath, 'reactions'),
        where('messageCreatedAt', '>=', since),
        where('messageCreatedAt', '<', Timestamp.now()),
      ),
    );

  test('a late joiner lists reactions from the time of joining', () =>
    assertSucceeds(listReactions(chat.lateJoinerId, chat.lateJoinedAt)));

  test('a late joiner cannot list reactions to earlier messages', () =>
    assertFails(listReactions(chat.lateJoinerId, chat.createdAt)));

  test('an outsider cannot list reactions', () =>
    assertFails(listReactions(chat.outsiderId, chat.createdAt)));
});

describe('adding', () => {
  test.each(['👍', '❤️', '1️⃣', '🇲🇦', '👍🏽', '👩🏽‍❤️‍💋‍👨🏿', '🙂‍↔️', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', '🫩', '‼️', 'ℹ️'])(
    'a member reacts to a locked message with %s',
    emoji => assertSucceeds(addReaction(chat.recipientId, { emoji })),
  );

  test.each(['1', '#', '😀😀', 'hello', '👍 yes'])('a member cannot react with %s', emoji =>
    assertFails(addReaction(chat.recipientId, { emoji })),
  );

  test("a member's second device repeats the same reaction", async () => {
    await addReaction(chat.recipientId);

    await assertSucceeds(addReaction(chat.recipientId));
  });

  test('a member cannot place one emoji twice under another id', () =>
    assertFails(
      setDoc(
        doc(connectAs(chat.recipientId), chat.conversationPath, 'reactions', 'second'),
        buildReaction(chat.recipientId),
      ),
    ));

  test("a member cannot react in another member's name", () =>
    assertFails(
      setDoc(
        getReaction(connectAs(chat.senderId), chat.recipientId),
        buildReaction(chat.recipientId),
      ),
    ));

  test('a member cannot choose createdAt', () =>
    assertFails(addReaction(chat.recipientId, { createdAt: Timestamp.fromMillis(0) })));

  test('a member cannot add an unknown field', () =>
    assertFails(addReaction(chat.recipientId, { text: 'Hello' })));

  test('a member cannot misstate messageCreatedAt', () =>
    assertFails(addReaction(chat.recipientId, { messageCreatedAt: chat.lateJoinedAt })));

  test('a late joiner cannot react to an earlier message', () =>
    assertFails(addReaction(chat.lateJoinerId)));

  test('an outsider cannot react', () => assertFails(addReaction(chat.outsiderId)));

  test('a member cannot react to a deleted message', async () => {
    chat = await arrangeConversation(writeAsServer, { state: 'deleted' });

    await assertFails(addReaction(chat.recipientId));
  });

  test('a member cannot react in a read-only conversation', async () => {
    chat = await arrangeConversation(writeAsServer, { isReadOnly: true });

    await assertFails(addReaction(chat.recipientId));
  });
});

describe('removing', () => {
  test('a member removes their reaction', async () => {
    await addReaction(chat.recipientId);

    await assertSucceeds(deleteDoc(getReaction(connectAs(chat.recipientId), chat.recipientId)));
  });

  test('a member removes a reaction that their other device already removed', () =>
    assertSucceeds(deleteDoc(getReaction(connectAs(chat.recipientId), chat.recipientId))));

  test("a member cannot remove another member's reaction", async () => {
    await addReaction(chat.recipientId);

    await assertFails(deleteDoc(getReaction(connectAs(chat.senderId), chat.recipientId)));
  });
});
