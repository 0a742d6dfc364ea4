import type { DocumentSnapshot, Firestore, Query } from 'firebase-admin/firestore';

import { AppError } from '@contracts/errors';
import {
  type QueueCount,
  type QueueFilter,
  type Review,
  type Submission,
  type SubmissionKey,
  submissionSchema,
} from '@contracts/moderation';
import { REPORT_CATEGORIES, REVIEW_STATUSES } from '@contracts/submissions';

import { countDocuments } from '../firestore/count-documents';

/** Each submission matches exactly one of these filters. */
const COUNTED_FILTERS = REVIEW_STATUSES.flatMap((status): QueueFilter[] => [
  ...REPORT_CATEGORIES.map((category) => ({ queue: 'reports' as const, status, category })),
  { queue: 'feedback', status, category: null },
]);

export function createQueueQuery(
  firestore: Firestore,
  { queue, status, category }: QueueFilter,
): Query {
  const query = firestore.collection(queue).where('status', '==', status);
  return category ? query.where('category', '==', category) : query;
}

export function countSubmissions(firestore: Firestore): Promise<QueueCount[]> {
  return Promise.all(
    COUNTED_FILTERS.map(async (filter) => ({
      filter,
      count: await countDocuments(createQueueQuery(firestore, filter)),
    })),
  );
}

function parseSubmission(snapshot: DocumentSnapshot): Submission {
  if (!snapshot.exists) throw new AppError('not_found', `${snapshot.ref.path} does not exist`);
  return submissionSchema.parse({ ...snapshot.data(), queue: snapshot.ref.parent.id });
}

export async function readSubmission(
  firestore: Firestore,
  { queue, id }: SubmissionKey,
): Promise<Submission> {
  return parseSubmission(await firestore.collection(queue).doc(id).get());
}

/** Refuses to resolve twice, which would replace another moderator's note. */
export function updateReview(
  firestore: Firestore,
  { queue, id }: SubmissionKey,
  review: Review,
): Promise<Submission> {
  const submissionRef = firestore.collection(queue).doc(id);
  return firestore.runTransaction(async (transaction) => {
    const submission = parseSubmission(await transaction.get(submissionRef));
    if (submission.status === 'resolved' && review.status === 'resolved') {
      throw new AppError('request_finished', `${submissionRef.path} is already resolved`);
    }
    transaction.update(submissionRef, review);
    return { ...submission, ...review };
  });
}
