import {
  COUNT_SUBMISSIONS,
  GET_SUBMISSION,
  LIST_SUBMISSIONS,
  REOPEN_SUBMISSION,
  RESOLVE_SUBMISSION,
  SUMMARY_SCHEMAS,
} from '@contracts/moderation';
import {
  LIST_OWN_REPORTS,
  ownReportSchema,
  SUBMIT_FEEDBACK,
  SUBMIT_REPORT,
} from '@contracts/submissions';

import { authenticateModerator } from './moderator-role';
import { readPage } from './read-page';
import { countSubmissions, createQueueQuery, readSubmission, updateReview } from './review-queues';
import { OPEN_REVIEW, storeSubmission, SUBMISSION_RATE_LIMITS } from './store-submission';
import { submitReport } from './submit-report';
import { authenticateUser } from '../http/authenticate';
import { enforceRateLimit } from '../http/rate-limit';
import { defineRoute, type Route } from '../http/route';

export const MODERATION_ROUTES: Route[] = [
  defineRoute(SUBMIT_REPORT, authenticateUser, async (context, request) => {
    await submitReport(context, request);
    return {};
  }),
  defineRoute(SUBMIT_FEEDBACK, authenticateUser, async (context, request) => {
    const fields = { text: request.text, uiLanguage: context.user.uiLanguage };
    await enforceRateLimit(context, SUBMISSION_RATE_LIMITS.feedback);
    await storeSubmission(context, 'feedback', request, fields);
    return {};
  }),
  defineRoute(LIST_OWN_REPORTS, authenticateUser, ({ firestore, uid }, { cursor }) =>
    readPage(firestore.collection('reports').where('uid', '==', uid), cursor, ownReportSchema),
  ),

  defineRoute(COUNT_SUBMISSIONS, authenticateModerator, async ({ firestore }) => ({
    counts: await countSubmissions(firestore),
  })),
  defineRoute(LIST_SUBMISSIONS, authenticateModerator, ({ firestore }, { filter, cursor }) =>
    readPage(createQueueQuery(firestore, filter), cursor, SUMMARY_SCHEMAS[filter.queue]),
  ),
  defineRoute(GET_SUBMISSION, authenticateModerator, ({ firestore }, key) =>
    readSubmission(firestore, key),
  ),
  defineRoute(RESOLVE_SUBMISSION, authenticateModerator, (context, { note, ...key }) =>
    updateReview(context.firestore, key, {
      status: 'resolved',
      note,
      resolvedAt: context.getCurrentTime().toISOString(),
      resolvedBy: context.moderatorName,
    }),
  ),
  defineRoute(REOPEN_SUBMISSION, authenticateModerator, ({ firestore }, key) =>
    updateReview(firestore, key, OPEN_REVIEW),
  ),
];
