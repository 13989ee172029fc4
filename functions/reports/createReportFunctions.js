import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { createCallable } from '../callables/createCallable.js';
import { RATE_LIMITS } from '../rateLimits/rateLimits.js';
import { createReportSchema } from '../shared/schemas/reports.js';
import { createReport } from './createReport.js';
import { mailPendingReports, mailReport } from './mailReports.js';

export const createReportFunctions = ({ clock, mailer }) => ({
  createReport: createCallable({
    name: 'createReport',
    clock,
    schema: createReportSchema,
    rateLimit: RATE_LIMITS.createReport,
    write: context => createReport({ clock }, context),
  }),
  mailNewReport: onDocumentCreated('reports/{reportId}', event =>
    mailReport({ clock, mailer }, event.data),
  ),
  mailPendingReports: onSchedule('every 5 minutes', () => mailPendingReports({ clock, mailer })),
});
