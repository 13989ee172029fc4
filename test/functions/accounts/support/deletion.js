import { adminAuth, adminFirestore } from '../../../support/admin.js';
import { HOST, ports, PROJECT_ID } from '../../../support/environment.js';
import { objectStore } from '../../../support/fakes.js';
import { waitUntil } from '../../../support/waitUntil.js';

// The emulator queues the job's trigger behind the triggers of every other test file.
const ERASURE_TIMEOUT_MS = 55_000;

export const waitForErasure = targetId =>
  waitUntil(
    async () => {
      const jobs = await adminFirestore
        .collection('deletionJobs')
        .where('targetId', '==', targetId)
        .get();
      return jobs.docs[0]?.get('erasedAt');
    },
    { timeoutMs: ERASURE_TIMEOUT_MS },
  );

// The Admin SDK has no query over all collections, but the REST API does.
const listAllDocuments = async () => {
  const response = await fetch(
    `http://${HOST}:${ports.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents:runQuery`,
    {
      method: 'POST',
      headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
      body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
    },
  );
  return response.json();
};

export const listObjectKeys = async prefix => {
  const keys = [];
  for await (const { key } of objectStore.list(prefix)) {
    keys.push(key);
  }
  return keys;
};

const listAuthUsers = async pageToken => {
  const page = await adminAuth.listUsers(1000, pageToken);
  return page.pageToken ? [...page.users, ...(await listAuthUsers(page.pageToken))] : page.users;
};

/** Returns the `values` that occur in any Firestore document, object key or Auth record. */
export const findStoredValues = async values => {
  const storedText = JSON.stringify(
    await Promise.all([listAllDocuments(), listObjectKeys(''), listAuthUsers()]),
  );
  return values.filter(value => storedText.includes(value));
};
