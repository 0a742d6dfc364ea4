/** A submission is a report about an answer or a feedback text. These are the app's endpoints. */
import { z } from 'zod';

import { MAX_ANSWER_LENGTH, MAX_QUESTION_LENGTH } from './chat';
import { defineEndpoint, emptyBodySchema } from './endpoint';
import { languageCodeSchema } from './languages';

export const MAX_COMMENT_LENGTH = 1_000;
export const MAX_FEEDBACK_LENGTH = 2_000;
const MAX_REPORTED_SOURCE_COUNT = 50;

export const REPORT_CATEGORIES = ['wrong', 'inappropriate', 'other'] as const;
export const reportCategorySchema = z.enum(REPORT_CATEGORIES);
export type ReportCategory = z.infer<typeof reportCategorySchema>;

export const REVIEW_STATUSES = ['open', 'resolved'] as const;
export const reviewStatusSchema = z.enum(REVIEW_STATUSES);
export type ReviewStatus = z.infer<typeof reviewStatusSchema>;

export const submissionIdSchema = z.hash('sha256');
const sourceIdSchema = z.string().max(200);

/** The last item of the previous page, or null for the first page. Pages are newest first. */
export const pageCursorSchema = z
  .object({ createdAt: z.iso.datetime(), id: submissionIdSchema })
  .nullable();
export type PageCursor = z.infer<typeof pageCursorSchema>;

export const reportFormSchema = z.object({
  category: reportCategorySchema,
  /** The source that the report is about; null for the whole answer. */
  sourceId: sourceIdSchema.nullable(),
  comment: z.string().trim().max(MAX_COMMENT_LENGTH),
});
export type ReportForm = z.infer<typeof reportFormSchema>;

export const feedbackFormSchema = z.object({
  text: z.string().trim().min(1).max(MAX_FEEDBACK_LENGTH),
});
export type FeedbackForm = z.infer<typeof feedbackFormSchema>;

const temporaryExchangeSchema = z.object({
  question: z.string().max(MAX_QUESTION_LENGTH),
  answer: z.string().min(1).max(MAX_ANSWER_LENGTH),
  language: languageCodeSchema,
  sourceIds: z.array(sourceIdSchema).max(MAX_REPORTED_SOURCE_COUNT),
});
export type TemporaryExchange = z.infer<typeof temporaryExchangeSchema>;

/** A form keeps its `requestId`, so that sending it again after a lost response stores one copy. */
const reportRequestSchema = reportFormSchema.extend({
  requestId: z.uuid(),
  messageId: z.uuid(),
  /** Present for a temporary chat, of which the server has no copy. */
  temporaryExchange: temporaryExchangeSchema.nullable(),
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;

export const ownReportSchema = z.object({
  id: submissionIdSchema,
  createdAt: z.iso.datetime(),
  status: reviewStatusSchema,
  category: reportCategorySchema,
  questionPreview: z.string(),
  comment: z.string(),
  note: z.string(),
  resolvedAt: z.iso.datetime().nullable(),
});
export type OwnReport = z.infer<typeof ownReportSchema>;

export const SUBMIT_REPORT = defineEndpoint(
  '/reports/submit',
  reportRequestSchema,
  emptyBodySchema,
);

export const LIST_OWN_REPORTS = defineEndpoint(
  '/reports/list',
  z.object({ cursor: pageCursorSchema }),
  z.object({ items: z.array(ownReportSchema), nextCursor: pageCursorSchema }),
);

export const SUBMIT_FEEDBACK = defineEndpoint(
  '/feedback/submit',
  feedbackFormSchema.extend({ requestId: z.uuid() }),
  emptyBodySchema,
);
