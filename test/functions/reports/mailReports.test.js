import { arrangeProfile } from '../../../dev/data/accounts.js';
import { createReport } from '../../../functions/reports/createReport.js';
import {
  mailPendingReports,
  mailReport,
  RETRY_DELAY_MS,
} from '../../../functions/reports/mailReports.js';
import { adminFirestore } from '../../support/isolatedProject.js';

jest.mock('firebase-functions/logger');

const clock = { now: () => Date.now() };
const laterClock = { now: () => Date.now() + RETRY_DELAY_MS };
const failingMailer = { sendToOperator: () => Promise.reject(new Error('Injected SMTP failure')) };

let mailer;
let report;

beforeEach(async () => {
  mailer = { sendToOperator: jest.fn() };
  const [reporter, reported] = await Promise.all([
    arrangeProfile(),
    arrangeProfile({ displayName: '<b>$t(key)' }),
  ]);
  const input = { userId: reported.uid, category: 'spam', comment: 'First\nCategory: other' };
  await createReport({ clock }, { userId: reporter.uid, account: reporter, input });
  [report] = (await adminFirestore.collection('reports').get()).docs;
});

afterEach(() => report.ref.delete());

test.each([
  ['the name as typed', 'Display name: <b>$t(key)'],
  ["a comment's later lines indented", 'Comment: First\n    Category: other'],
])('the mail has %s', async (_description, expectedText) => {
  await mailReport({ clock, mailer }, report);

  expect(mailer.sendToOperator.mock.calls[0][0].text).toContain(expectedText);
});

test('a report is mailed once the mail server recovers', async () => {
  await mailReport({ clock, mailer: failingMailer }, report);
  await mailPendingReports({ clock: laterClock, mailer: failingMailer });

  await mailPendingReports({ clock: laterClock, mailer });

  expect(mailer.sendToOperator).toHaveBeenCalledWith(
    expect.objectContaining({ subject: expect.stringContaining(report.id) }),
  );
});

test('a mailed report is not mailed again', async () => {
  await mailReport({ clock, mailer }, report);

  await mailPendingReports({ clock: laterClock, mailer });

  expect(mailer.sendToOperator).toHaveBeenCalledTimes(1);
});

test('a new report is left to its trigger', async () => {
  await mailPendingReports({ clock, mailer });

  expect(mailer.sendToOperator).not.toHaveBeenCalled();
});
