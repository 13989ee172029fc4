import { randomUUID } from 'node:crypto';
import { adminFirestore } from '../../support/admin.js';
import { arrangeFriendship, arrangeMessage } from '../../support/arrange.js';
import { createUser } from '../../support/clients.js';
import { expectRefusal } from '../../support/expectRefusal.js';
import { OPERATOR_EMAIL, waitForMail } from '../../support/fakes.js';

let reporter;
let reported;
let conversationId;

beforeEach(async () => {
  [reporter, reported] = await Promise.all([createUser(), createUser()]);
  conversationId = await arrangeFriendship(reporter, reported);
});

const createReport = (input, caller = reporter) =>
  caller.callFunction('createReport', { userId: reported.uid, category: 'spam', ...input });

const readReport = async () => {
  const reports = await adminFirestore
    .collection('reports')
    .where('reporterId', '==', reporter.uid)
    .get();
  return reports.docs[0].data();
};

const waitForReportText = async () =>
  (await waitForMail(OPERATOR_EMAIL, mail => mail.text.includes(reporter.uid))).text;

test('stores a report of a user', async () => {
  await createReport({ comment: ' Sends ads ' });

  expect(await readReport()).toMatchObject({
    reportedUserId: reported.uid,
    category: 'spam',
    comment: 'Sends ads',
    reportedMessage: null,
  });
});

test('mails the text of an unlocked message', async () => {
  const messageId = await arrangeMessage({
    conversationId,
    sender: reported,
    text: 'Buy {{count}} now',
    unlockAt: Date.now(),
  });

  await createReport({ conversationId, messageId });

  expect(await waitForReportText()).toContain('Message text: Buy {{count}} now');
});

test('neither stores nor mails the text of a locked message', async () => {
  const text = randomUUID();
  const messageId = await arrangeMessage({ conversationId, sender: reported, text });

  await createReport({ conversationId, messageId });

  expect(JSON.stringify(await readReport())).not.toContain(text);
  expect(await waitForReportText()).not.toContain(text);
});

test('refuses a message of a conversation that the caller is not in', async () => {
  const messageId = await arrangeMessage({ conversationId, sender: reported });

  await expectRefusal(createReport({ conversationId, messageId }, await createUser()), 'notMember');
});

test('refuses a message that the reported user did not send', async () => {
  const messageId = await arrangeMessage({ conversationId, sender: reporter });

  await expectRefusal(createReport({ conversationId, messageId }), 'messageNotFound');
});

test('refuses a report of the caller', () =>
  expectRefusal(createReport({ userId: reporter.uid }), 'cannotTargetSelf'));

test.each([
  ['userNotFound', { userId: 'unknown' }],
  ['invalidInput', { category: 'boring' }],
  ['invalidInput', { messageId: 'message' }],
  ['reportCommentTooLong', { comment: 'a'.repeat(1001) }],
])('refuses bad input with %s', (reason, input) => expectRefusal(createReport(input), reason));
