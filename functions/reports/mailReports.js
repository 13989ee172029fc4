import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { forEachPage } from '../firestore/pages.js';
import { logFailure } from '../utilities/logFailure.js';

/** Longer than the trigger's first attempt can run, so that a report is not mailed twice. */
export const RETRY_DELAY_MS = 2 * 60 * 1000;

const formatReport = (reportId, report) => {
  const { reportedProfile: profile, reportedMessage: message } = report;
  const valueByLabel = {
    Report: reportId,
    Category: report.category,
    Created: report.createdAt.toDate().toISOString(),
    'Reporter id': report.reporterId,
    'Reported user id': report.reportedUserId,
    Username: profile?.username,
    'Display name': profile?.displayName,
    'Conversation id': report.conversationId,
    'Message id': report.messageId,
    'Message kind': message?.kind,
    'Content withheld until': message?.wasLocked && message.unlockAt.toDate().toISOString(),
    'Media key': message?.mediaKey,
    'Message text': message?.text,
    Comment: report.comment,
  };
  // Continuation lines are indented, so that user text cannot pass for another field.
  return Object.entries(valueByLabel)
    .filter(([, value]) => value)
    .map(([label, value]) => `${label}: ${value.replace(/\r\n?|\n/g, '\n    ')}`)
    .join('\n');
};

/** Mails one report to the operator. On failure `mailedAt` stays null, for a later retry. */
export const mailReport = async ({ mailer, clock }, report) => {
  try {
    await mailer.sendToOperator({
      subject: `Tillthen report ${report.id}: ${report.get('category')}`,
      text: formatReport(report.id, report.data()),
    });
    await report.ref.update({ mailedAt: Timestamp.fromMillis(clock.now()) });
  } catch (error) {
    logFailure('mailReport', error, { reportId: report.id });
  }
};

export const mailPendingReports = services =>
  forEachPage(
    getFirestore()
      .collection('reports')
      .where('mailedAt', '==', null)
      .where('createdAt', '<=', Timestamp.fromMillis(services.clock.now() - RETRY_DELAY_MS)),
    async reports => {
      for (const report of reports) {
        await mailReport(services, report);
      }
    },
  );
