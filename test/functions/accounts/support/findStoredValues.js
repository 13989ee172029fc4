import { HOST, ports } from '../../../support/environment.js';
import { adminAuth } from '../../../support/isolatedProject.js';
import { listObjectKeys } from '../../support/listObjectKeys.js';

// The Admin SDK has no query over all collections, but the REST API does.
const listAllDocuments = async () => {
  const response = await fetch(
    `http://${HOST}:${ports.firestore}/v1/projects/${adminAuth.app.options.projectId}/databases/(default)/documents:runQuery`,
    {
      method: 'POST',
      headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
      body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
    },
  );
  return response.json();
};

/** Returns the `values` that occur in any Firestore document, object key or Auth record. */
export const findStoredValues = async values => {
  const storedText = JSON.stringify(
    await Promise.all([listAllDocuments(), listObjectKeys(''), adminAuth.listUsers()]),
  );
  return values.filter(value => storedText.includes(value));
};
