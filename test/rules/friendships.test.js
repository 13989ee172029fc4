import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, doc, getDoc, getDocs, query, updateDoc, where } from 'firebase/firestore';
import { createIds, setUpRulesEnvironment } from './support/rulesEnvironment.js';

const { connectAs, writeAsServer } = setUpRulesEnvironment();

let pairId;
let requesterId;
let addresseeId;
let outsiderId;

const listFriendships = (firestore, userId) =>
  getDocs(
    query(
      collection(firestore, 'friendships'),
      where('userIds', 'array-contains', userId),
      where('state', 'in', ['pending', 'accepted']),
    ),
  );

beforeEach(async () => {
  [pairId, requesterId, addresseeId, outsiderId] = createIds(4);
  await writeAsServer({
    [`friendships/${pairId}`]: { userIds: [requesterId, addresseeId], state: 'pending' },
  });
});

test('a user lists their own friendships', async () => {
  const snapshot = await listFriendships(connectAs(addresseeId), addresseeId);

  expect(snapshot.docs.map(({ id }) => id)).toEqual([pairId]);
});

test("a user cannot list another user's friendships", () =>
  assertFails(listFriendships(connectAs(outsiderId), addresseeId)));

test('the requester reads the friendship', () =>
  assertSucceeds(getDoc(doc(connectAs(requesterId), 'friendships', pairId))));

test('an outsider cannot read the friendship', () =>
  assertFails(getDoc(doc(connectAs(outsiderId), 'friendships', pairId))));

test('the requester cannot accept their own request', () =>
  assertFails(
    updateDoc(doc(connectAs(requesterId), 'friendships', pairId), { state: 'accepted' }),
  ));
