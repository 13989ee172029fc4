import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { createServer } from 'vite';
import { arrangeUnlockAt } from './data/messages.js';
import { getLoopbackUrl, getPortOffset, getPorts } from './ports.js';
import { resolveFromRoot } from './processes/paths.js';
import { runCommand } from './processes/shutdown.js';
import { startBackend } from './processes/startBackend.js';
import { reloadFunctionsOnChange } from './processes/startEmulators.js';
import { startScheduledJobs } from './processes/startScheduledJobs.js';
import { getTestLogin } from './seed/accounts.js';
import { seedDatabase, seedImminentMessage } from './seed/seedDatabase.js';
import { createFakeObjectStore } from './servers/createFakeObjectStore.js';

// Leaves time to watch the countdowns reach zero.
const DUE_DELAY_MS = 3000;

const makeLockedMessagesDue = async () => {
  const unlockAt = Date.now() + DUE_DELAY_MS;
  const messages = await getFirestore()
    .collectionGroup('messages')
    .where('state', '==', 'locked')
    .get();
  await Promise.all(
    messages.docs.map(({ id, ref }) =>
      arrangeUnlockAt({ conversationId: ref.parent.parent.id, messageId: id, unlockAt }),
    ),
  );
  return { json: { messageCount: messages.size } };
};

runCommand(async () => {
  const portOffset = getPortOffset();
  const ports = getPorts(portOffset);
  const objectStore = createFakeObjectStore(getLoopbackUrl(ports.fakes));
  let accountByUsername = null;
  let imminentMessagePromise = null;

  // The first countdown starts when the preview is opened, so that it cannot be missed.
  const handleSeedRequest = async () => {
    imminentMessagePromise ??= seedImminentMessage(objectStore, accountByUsername);
    await imminentMessagePromise;
    return { json: { accounts: Object.values(accountByUsername) } };
  };

  console.log('Starting the emulators…');
  const { logPath } = await startBackend(portOffset, {
    hasSingleWorker: true,
    additionalRoutes: { 'GET /seed': handleSeedRequest, 'POST /unlock': makeLockedMessagesDue },
  });
  reloadFunctionsOnChange();
  startScheduledJobs(portOffset);
  initializeApp();
  accountByUsername = await seedDatabase(objectStore, getTestLogin);

  const previewServer = await createServer({
    configFile: resolveFromRoot('dev', 'preview', 'vite.config.js'),
  });
  await previewServer.listen();

  console.log(`Function logs are in ${logPath}. Ctrl-C stops everything.`);
  console.log(`\nTillthen is running at ${getLoopbackUrl(ports.preview)}\n`);
});
