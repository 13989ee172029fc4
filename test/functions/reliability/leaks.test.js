import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import * as logger from 'firebase-functions/logger';

import { createDevDependencies } from '../../../dev/functions/createDevDependencies.js';
import { getContentRef, getMessageRef } from '../../../functions/firestore/references.js';
import { completeReleases } from '../../../functions/messages/completeReleases.js';
import {
  loadPendingMessages,
  releaseMessages,
} from '../../../functions/messages/releaseMessages.js';
import { adminFirestore } from '../../support/admin.js';
import { arrangeDevice, arrangeFriendship, arrangeGroup } from '../../support/arrange.js';
import { createUser } from '../../support/clients.js';
import { ports, TEST_PORT_OFFSET } from '../../support/environment.js';
import { listMail, listPushes, OPERATOR_EMAIL, waitForPush } from '../../support/fakes.js';
import { waitUntil } from '../../support/waitUntil.js';
import {
  buildMediaInput,
  expireLock,
  sendMessage,
  sendText,
  uploadMedia,
} from '../support/messages.js';
import { callEveryCallable, readFirestore } from '../support/collectClientData.js';
import { ERASURE_TEST_TIMEOUT_MS, waitForErasure } from '../support/waitForErasure.js';

jest.mock('firebase-functions/logger');

// Each scenario calls every function, and the emulator starts a process for each.
jest.setTimeout(480000);

const EXCLUDED_ROLES = ['outsider', 'removedMember', 'lateJoiner'];

// The sender is last, because the sender's calls delete the messages.
const ROLES = [...EXCLUDED_ROLES, 'recipient', 'sender'];

// Content field names appear only beside content, and a download link is the only `url`.
const MEDIA_PATTERN = /"(width|height|durationSec|waveform)"|media\/|\/download/;

/** A group in which the sender has locked one message of each kind. */
const arrangeScenario = async () => {
  const users = Object.fromEntries(
    await Promise.all(ROLES.map(async role => [role, await createUser()])),
  );
  const { sender, recipient, removedMember, lateJoiner } = users;
  const conversationId = await arrangeGroup({ admin: sender, members: [recipient, removedMember] });
  const tokens = await Promise.all(Object.values(users).map(arrangeDevice));
  const marker = `marker-${randomUUID()}`;

  const references = [await sendText(sender, conversationId, { text: marker })];
  for (const kind of ['image', 'voice']) {
    const { mediaKey } = await uploadMedia(sender, kind);
    references.push(await sendMessage(sender, buildMediaInput(conversationId, kind, mediaKey)));
  }
  await sendText(recipient, conversationId, { replyToId: references[0].messageId });
  await arrangeFriendship(sender, lateJoiner);
  await sender.callFunction('removeMember', { conversationId, userId: removedMember.uid });
  await sender.callFunction('addMember', { conversationId, userId: lateJoiner.uid });

  const messageRefs = references.map(({ messageId }) => getMessageRef(conversationId, messageId));
  const contents = await adminFirestore.getAll(...messageRefs.map(getContentRef));
  const secrets = contents.map(content => content.get('text') ?? content.get('mediaKey'));
  return { users, tokens, conversationId, references, messageRefs, secrets };
};

const releaseScenario = async ({ conversationId, references, messageRefs }) => {
  const services = createDevDependencies(ports);
  // expireLock updates every receipt, so the removed member's must be deleted by then.
  await waitForErasure(conversationId);
  await Promise.all(references.map(expireLock));
  const messages = await loadPendingMessages(await adminFirestore.getAll(...messageRefs));
  const releasedMessages = await releaseMessages(services.clock, messages);
  await Promise.all(completeReleases(services, new Map([[conversationId, releasedMessages]])));
};

/** Returns, by role, all that the user could obtain. Roles take turns, as callables change data. */
const collectVisibleData = async (roles, scenario) => {
  const visibleData = {};
  for (const role of roles) {
    const user = scenario.users[role];
    visibleData[role] = JSON.stringify([
      await readFirestore(user, scenario),
      await callEveryCallable(user, scenario),
    ]);
  }
  return visibleData;
};

const findSecrets = (text, { secrets }) => secrets.filter(secret => text.includes(secret));

describe('before unlockAt', () => {
  let scenario;
  let visibleData;

  beforeAll(async () => {
    scenario = await arrangeScenario();
    visibleData = await collectVisibleData(ROLES, scenario);
  });

  test.each(ROLES)('the %s obtains no content', role => {
    expect(findSecrets(visibleData[role], scenario)).toEqual([]);
    expect(visibleData[role]).not.toMatch(MEDIA_PATTERN);
  });
});

describe('after unlockAt', () => {
  let scenario;
  let visibleData;

  beforeAll(async () => {
    scenario = await arrangeScenario();
    await releaseScenario(scenario);
    visibleData = await collectVisibleData([...EXCLUDED_ROLES, 'recipient'], scenario);
  }, ERASURE_TEST_TIMEOUT_MS);

  test.each(EXCLUDED_ROLES)('the %s obtains no content', role => {
    expect(findSecrets(visibleData[role], scenario)).toEqual([]);
    expect(visibleData[role]).not.toMatch(MEDIA_PATTERN);
  });

  test('the same reads show the recipient all content', () => {
    expect(findSecrets(visibleData.recipient, scenario)).toEqual(scenario.secrets);
  });
});

test('no push, report of a locked message, mail or log contains content', async () => {
  const scenario = await arrangeScenario();
  const { sender, recipient } = scenario.users;
  for (const reference of scenario.references) {
    await recipient.callFunction('createReport', {
      userId: sender.uid,
      ...reference,
      category: 'spam',
    });
  }
  const listReportMail = async () =>
    (await listMail(OPERATOR_EMAIL)).filter(mail => mail.text.includes(sender.uid));
  await waitUntil(async () => (await listReportMail()).length >= scenario.references.length, {
    timeoutMs: 180000,
  });
  await waitForPush(scenario.tokens[ROLES.indexOf('recipient')]);
  await releaseScenario(scenario);

  const reports = await adminFirestore
    .collection('reports')
    .where('reporterId', '==', recipient.uid)
    .get();
  const output = JSON.stringify([
    await Promise.all(scenario.tokens.map(listPushes)),
    reports.docs.map(report => report.data()),
    await listReportMail(),
    readFileSync(`.cache/emulators-${TEST_PORT_OFFSET}/emulators.log`, 'utf8'),
    logger.write.mock.calls,
    logger.info.mock.calls,
  ]);

  expect(findSecrets(output, scenario)).toEqual([]);
});
