import {
  collection,
  collectionGroup,
  doc,
  getDoc,
  getDocs,
  query,
  Timestamp,
  where,
} from 'firebase/firestore';

import { getContentRef } from '../../../functions/firestore/references.js';
import { adminFirestore } from '../../support/admin.js';
import { buildValidInputs } from './validInputs.js';

const SUBCOLLECTIONS = ['messages', 'receipts', 'reactions', 'typingIndicators'];
const OTHER_COLLECTIONS = ['conversations', 'reports', 'uploadClaims', 'mediaRemovals'];

/** Everything that Firestore gives `user` for each path and query. A denial gives its code. */
export const readFirestore = async ({ firestore, uid }, { conversationId, messageRefs }) => {
  const conversationPath = `conversations/${conversationId}`;
  const conversation = await adminFirestore.doc(conversationPath).get();
  const joinedAt = Timestamp.fromMillis(conversation.get('joinedAtByUserId')[uid] ?? 0);
  const documentPaths = [
    conversationPath,
    ...messageRefs.flatMap(ref => [ref.path, getContentRef(ref).path]),
  ];
  const queries = [
    ...SUBCOLLECTIONS.map(name => collection(firestore, conversationPath, name)),
    ...[...SUBCOLLECTIONS, 'content', ...OTHER_COLLECTIONS].map(name =>
      collectionGroup(firestore, name),
    ),
    ...messageRefs.map(ref => collection(firestore, ref.path, 'content')),
    query(collection(firestore, conversationPath, 'messages'), where('createdAt', '>=', joinedAt)),
    query(collection(firestore, 'conversations'), where('memberIds', 'array-contains', uid)),
    query(collectionGroup(firestore, 'receipts'), where('userId', '==', uid)),
  ];
  const reads = [
    ...documentPaths.map(async path => (await getDoc(doc(firestore, path))).data()),
    ...queries.map(async target => (await getDocs(target)).docs.map(snapshot => snapshot.data())),
  ];
  return Promise.all(reads.map(read => read.catch(error => error.code)));
};

/** The response or refusal of every callable, each of those that take a message once per kind. */
export const callEveryCallable = async (user, { users, references }) => {
  const inputsByKind = references.map(reference =>
    buildValidInputs({ userId: users.sender.uid, ...reference }),
  );
  const results = [];
  for (const [name, input] of Object.entries(inputsByKind[0])) {
    const inputs = input.messageId ? inputsByKind.map(inputsByName => inputsByName[name]) : [input];
    const calls = inputs.map(data =>
      user.callFunction(name, data).catch(({ message, details }) => ({ message, details })),
    );
    results.push(...(await Promise.all(calls)));
  }
  return results;
};
