/** The moderator console's endpoints. No response schema has a field that identifies a user. */
import { z } from 'zod';

import { defineEndpoint, emptyBodySchema } from './endpoint';
import { languageCodeSchema } from './languages';
import { sourceSchema } from './sources';
import {
  pageCursorSchema,
  reportCategorySchema,
  reviewStatusSchema,
  submissionIdSchema,
} from './submissions';

export const PAGE_SIZE = 25;
export const MAX_NOTE_LENGTH = 1_000;

/** Each queue is the top-level Firestore collection of the same name. */
export const QUEUES = ['reports', 'feedback'] as const;
const queueSchema = z.enum(QUEUES);
export type Queue = z.infer<typeof queueSchema>;

const queueFilterSchema = z
  .object({
    queue: queueSchema,
    status: reviewStatusSchema,
    category: reportCategorySchema.nullable(),
  })
  .refine(({ queue, category }) => queue === 'reports' || category === null, {
    path: ['category'],
  });
export type QueueFilter = z.infer<typeof queueFilterSchema>;

const queueCountSchema = z.object({ filter: queueFilterSchema, count: z.int() });
export type QueueCount = z.infer<typeof queueCountSchema>;

const submissionKeySchema = z.object({ queue: queueSchema, id: submissionIdSchema });
export type SubmissionKey = z.infer<typeof submissionKeySchema>;

const reportedExchangeSchema = z.object({
  question: z.string(),
  answer: z.string(),
  language: languageCodeSchema,
  sources: z.array(sourceSchema),
  /** Null, like `corpusVersion`, when the answer was reported before the server finished it. */
  modelId: z.string().nullable(),
  corpusVersion: z.string().nullable(),
  /** True for a temporary chat: the reporter's device sent `question` and `answer`. */
  isClientSupplied: z.boolean(),
});
export type ReportedExchange = z.infer<typeof reportedExchangeSchema>;

const reviewSchema = z.object({
  status: reviewStatusSchema,
  note: z.string(),
  resolvedAt: z.iso.datetime().nullable(),
  /** The moderator's email address. Users never receive it. */
  resolvedBy: z.string().nullable(),
});
export type Review = z.infer<typeof reviewSchema>;

const summarySchema = z.object({ id: submissionIdSchema, createdAt: z.iso.datetime() });

export const SUMMARY_SCHEMAS = {
  reports: summarySchema.extend({
    category: reportCategorySchema,
    questionPreview: z.string(),
    comment: z.string(),
  }),
  feedback: summarySchema.extend({ text: z.string(), uiLanguage: languageCodeSchema }),
};

const submissionSummarySchema = z.union([SUMMARY_SCHEMAS.reports, SUMMARY_SCHEMAS.feedback]);
export type SubmissionSummary = z.infer<typeof submissionSummarySchema>;

const reportSchema = SUMMARY_SCHEMAS.reports.extend({
  ...reviewSchema.shape,
  queue: z.literal('reports'),
  sourceId: z.string().nullable(),
  exchange: reportedExchangeSchema,
});
export type Report = z.infer<typeof reportSchema>;

export const submissionSchema = z.discriminatedUnion('queue', [
  reportSchema,
  SUMMARY_SCHEMAS.feedback.extend({ ...reviewSchema.shape, queue: z.literal('feedback') }),
]);
export type Submission = z.infer<typeof submissionSchema>;

export const noteFormSchema = z.object({ note: z.string().trim().max(MAX_NOTE_LENGTH) });

export const COUNT_SUBMISSIONS = defineEndpoint(
  '/moderation/count',
  emptyBodySchema,
  z.object({ counts: z.array(queueCountSchema) }),
);

export const LIST_SUBMISSIONS = defineEndpoint(
  '/moderation/list',
  z.object({ filter: queueFilterSchema, cursor: pageCursorSchema }),
  z.object({ items: z.array(submissionSummarySchema), nextCursor: pageCursorSchema }),
);

export const GET_SUBMISSION = defineEndpoint(
  '/moderation/get',
  submissionKeySchema,
  submissionSchema,
);

export const RESOLVE_SUBMISSION = defineEndpoint(
  '/moderation/resolve',
  submissionKeySchema.extend(noteFormSchema.shape),
  submissionSchema,
);

export const REOPEN_SUBMISSION = defineEndpoint(
  '/moderation/reopen',
  submissionKeySchema,
  submissionSchema,
);
