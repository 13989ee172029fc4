import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
} from 'firebase/firestore';
import { createIds, setUpRulesEnvironment } from './support/rulesEnvironment.js';

const { connectAs, connectSignedOut, writeAsServer } = setUpRulesEnvironment();

let ownerId;
let otherId;

beforeEach(async () => {
  [ownerId, otherId] = createIds(2);
  await writeAsServer({ [`users/${ownerId}`]: { username: 'mira', isGuest: true } });
});

describe('profile', () => {
  test('any signed-in user reads it by id', () =>
    assertSucceeds(getDoc(doc(connectAs(otherId), 'users', ownerId))));

  test('a signed-out client cannot read it', () =>
    assertFails(getDoc(doc(connectSignedOut(), 'users', ownerId))));

  test('nobody lists profiles', () =>
    assertFails(getDocs(collection(connectAs(ownerId), 'users'))));

  test.each([{ isGuest: false }, { username: 'admin' }, { createdAt: serverTimestamp() }])(
    'its owner cannot write %j',
    fields => assertFails(updateDoc(doc(connectAs(ownerId), 'users', ownerId), fields)),
  );

  test('a user cannot create their own profile directly', () =>
    assertFails(setDoc(doc(connectAs(otherId), 'users', otherId), { username: 'other' })));
});

describe.each([
  {
    path: 'settings/preferences',
    validFields: { locale: 'ar', theme: 'dark', updatedAt: serverTimestamp() },
    invalidFields: [
      { locale: 'de' },
      { theme: 'sepia' },
      { areNotificationsEnabled: 'yes' },
      { updatedAt: Timestamp.fromMillis(0) },
      { isPremium: true },
    ],
  },
  {
    path: 'devices/phone',
    validFields: { pushToken: 'token', platform: 'ios', lastSeenAt: serverTimestamp() },
    invalidFields: [
      { pushToken: 'x'.repeat(4097) },
      { platform: 'web' },
      { lastSeenAt: Timestamp.fromMillis(0) },
      { userId: 'other' },
    ],
  },
  {
    path: 'conversationSettings/group',
    validFields: { isMuted: true, markedReadAt: serverTimestamp() },
    invalidFields: [{ isMuted: 1 }, { markedReadAt: Timestamp.fromMillis(0) }, { adminId: 'me' }],
  },
])('$path', ({ path, validFields, invalidFields }) => {
  const getReferenceAs = userId => doc(connectAs(userId), `users/${ownerId}/${path}`);

  test('the owner reads it', () => assertSucceeds(getDoc(getReferenceAs(ownerId))));

  test('another user cannot read it', () => assertFails(getDoc(getReferenceAs(otherId))));

  test('the owner writes it', () => assertSucceeds(setDoc(getReferenceAs(ownerId), validFields)));

  test('another user cannot write it', () =>
    assertFails(setDoc(getReferenceAs(otherId), validFields)));

  test('another user cannot delete it', () => assertFails(deleteDoc(getReferenceAs(otherId))));

  test.each(invalidFields.map(fields => [Object.keys(fields)[0], fields]))(
    'the owner cannot write an invalid %s',
    (_fieldName, fields) =>
      assertFails(setDoc(getReferenceAs(ownerId), { ...validFields, ...fields })),
  );
});

test('the owner mutes a chat without rewriting markedReadAt', async () => {
  const path = `users/${ownerId}/conversationSettings/group`;
  await writeAsServer({ [path]: { markedReadAt: Timestamp.fromMillis(0) } });

  await assertSucceeds(setDoc(doc(connectAs(ownerId), path), { isMuted: true }, { merge: true }));
});

test('the owner lists their conversation settings', () =>
  assertSucceeds(getDocs(collection(connectAs(ownerId), `users/${ownerId}/conversationSettings`))));

test('the owner deletes their device', () =>
  assertSucceeds(deleteDoc(doc(connectAs(ownerId), `users/${ownerId}/devices/phone`))));

describe('blocks', () => {
  test('the blocker lists them', () =>
    assertSucceeds(getDocs(collection(connectAs(ownerId), `users/${ownerId}/blocks`))));

  test('the blocked user cannot read one', () =>
    assertFails(getDoc(doc(connectAs(otherId), `users/${ownerId}/blocks/${otherId}`))));

  test('the blocker cannot write one directly', () =>
    assertFails(
      setDoc(doc(connectAs(ownerId), `users/${ownerId}/blocks/${otherId}`), { blockedId: otherId }),
    ));
});
