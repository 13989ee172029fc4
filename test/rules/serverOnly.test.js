import { assertFails } from '@firebase/rules-unit-testing';
import { collection, doc, getDoc, getDocs, setDoc } from 'firebase/firestore';
import { createIds, setUpRulesEnvironment } from './support/rulesEnvironment.js';

const { connectAs } = setUpRulesEnvironment();
const [userId] = createIds(1);

describe.each([
  'usernames',
  'reports',
  'signInCodes',
  'rateLimits',
  'uploadClaims',
  'mediaRemovals',
  'sessionRevocations',
  'deletionJobs',
  'deviceLists',
  'unknownCollection',
])('%s', collectionId => {
  test('a user cannot read a document', () =>
    assertFails(getDoc(doc(connectAs(userId), collectionId, userId))));

  test('a user cannot list documents', () =>
    assertFails(getDocs(collection(connectAs(userId), collectionId))));

  test('a user cannot write a document', () =>
    assertFails(setDoc(doc(connectAs(userId), collectionId, userId), { userId })));
});
