// format1.json is data as format 1 stores it. Never edit it: a new format gets a new fixture.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Timestamp } from 'firebase-admin/firestore';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import { adminFirestore } from '../../support/admin.js';
import { signInAs } from '../../support/clients.js';
import { objectStore } from '../../support/fakes.js';

const CONVERSATION_ID = 'format1ana_format1ben';
const CONVERSATION_PATH = `conversations/${CONVERSATION_ID}`;
const TEXT_ID = '00000000-0000-4000-8000-000000000001';
const IMAGE_ID = '00000000-0000-4000-8000-000000000002';
const LOCKED_ID = '00000000-0000-4000-8000-000000000003';
const JOINED_AT = new Date('2026-01-01T12:00:00Z');

const fixture = JSON.parse(readFileSync(join(__dirname, 'format1.json'), 'utf8'), (_key, value) =>
  value?.$timestamp ? Timestamp.fromDate(new Date(value.$timestamp)) : value,
);

let ben;

beforeAll(async () => {
  const batch = adminFirestore.batch();
  Object.entries(fixture.documents).forEach(([path, data]) =>
    batch.set(adminFirestore.doc(path), data),
  );
  await batch.commit();
  for (const [key, { base64, contentType }] of Object.entries(fixture.objects)) {
    await objectStore.put(key, Buffer.from(base64, 'base64'), contentType);
  }
  ben = await signInAs('format1ben');
});

const callForMessage = (name, messageId) =>
  ben.callFunction(name, { conversationId: CONVERSATION_ID, messageId });

const listSinceJoining = async (collectionId, timeFieldName) => {
  const { docs } = await getDocs(
    query(
      collection(ben.firestore, CONVERSATION_PATH, collectionId),
      where(timeFieldName, '>=', JOINED_AT),
    ),
  );
  return docs;
};

test('searchUsers finds a stored profile', async () => {
  const { users } = await ben.callFunction('searchUsers', { usernamePrefix: 'format1ana' });

  expect(users).toMatchObject([{ id: 'format1ana', displayName: 'Ana' }]);
});

test('getContent returns stored text', async () => {
  expect((await callForMessage('getContent', TEXT_ID)).message.text).toBe('Written in format 1');
});

test('getContent withholds stored locked text', async () => {
  expect((await callForMessage('getContent', LOCKED_ID)).message).not.toHaveProperty('text');
});

test('getMediaLink serves the object of a stored media key', async () => {
  const { url } = await callForMessage('getMediaLink', IMAGE_ID);

  const bytes = Buffer.from(await (await fetch(url)).arrayBuffer());
  expect(bytes.toString('base64')).toBe(Object.values(fixture.objects)[0].base64);
});

test('sendMessage replies to a stored message', async () => {
  const { message } = await ben.callFunction('sendMessage', {
    conversationId: CONVERSATION_ID,
    messageId: randomUUID(),
    kind: 'text',
    text: 'A reply',
    replyToId: TEXT_ID,
    lockDurationSec: 300,
  });

  expect(message.replyToId).toBe(TEXT_ID);
});

test('the rules let a member list stored messages', async () => {
  const messages = await listSinceJoining('messages', 'createdAt');

  expect(messages.map(({ id }) => id)).toEqual(
    expect.arrayContaining([TEXT_ID, IMAGE_ID, LOCKED_ID]),
  );
});

test('the rules let a member list stored reactions', async () => {
  expect(await listSinceJoining('reactions', 'messageCreatedAt')).toHaveLength(1);
});

test.each([
  [`${CONVERSATION_PATH}/receipts/${TEXT_ID}_format1ben`, 'revealedAt'],
  ['users/format1ben/settings/preferences', 'updatedAt'],
])('the rules let the owner update %s', async (path, fieldName) => {
  const reference = doc(ben.firestore, path);

  await updateDoc(reference, { [fieldName]: serverTimestamp() });

  expect((await getDoc(reference)).get(fieldName).toMillis()).toBeGreaterThan(JOINED_AT.getTime());
});
