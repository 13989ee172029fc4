import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';
import { HOST, ports } from '../../support/environment.js';

export const SIGNED_IN_AT_SEC = 1_800_000_000;

/** Returns ids that no other test uses, as in `const [ownerId, otherId] = createIds(2)`. */
export const createIds = count => Array.from({ length: count }, () => randomUUID());

/**
 * Loads firestore.rules into a project of the calling test file's own, where no function trigger
 * changes the arranged documents.
 */
export const setUpRulesEnvironment = () => {
  let environment;

  beforeAll(async () => {
    // The SDK logs every expected permission-denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: {
        host: HOST,
        port: ports.firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
  });

  afterAll(() => environment.cleanup());

  return {
    connectAs: (userId, authTimeSec = SIGNED_IN_AT_SEC) =>
      environment.authenticatedContext(userId, { auth_time: authTimeSec }).firestore(),
    connectSignedOut: () => environment.unauthenticatedContext().firestore(),
    writeAsServer: dataByPath =>
      environment.withSecurityRulesDisabled(context => {
        const firestore = context.firestore();
        const batch = writeBatch(firestore);
        Object.entries(dataByPath).forEach(([path, data]) => batch.set(doc(firestore, path), data));
        return batch.commit();
      }),
  };
};
