import { HOUR_MS } from '@contracts/durations';
import type { Queue, Review } from '@contracts/moderation';

import { createKeyedHash } from '../accounts/keyed-hash';
import { runAccountTransaction } from '../firestore/account-transaction';
import type { UserContext } from '../http/authenticate';
import type { RateLimit } from '../http/rate-limit';

export const SUBMISSION_RATE_LIMITS: Record<Queue, RateLimit> = {
  reports: { name: 'reports', maxRequestCount: 10, windowMs: HOUR_MS },
  feedback: { name: 'feedback', maxRequestCount: 5, windowMs: HOUR_MS },
};

export const OPEN_REVIEW: Review = { status: 'open', note: '', resolvedAt: null, resolvedBy: null };

/** Stores `fields` in `queue`. The document ID derives from `request`, so a repeat writes nothing. */
export async function storeSubmission(
  context: UserContext,
  queue: Queue,
  request: { requestId: string },
  fields: object,
): Promise<void> {
  const { firestore, hmacKey, uid, getCurrentTime } = context;
  const id = createKeyedHash(hmacKey, JSON.stringify([uid, request]));
  const submissionRef = firestore.collection(queue).doc(id);
  const createdAt = getCurrentTime().toISOString();
  await runAccountTransaction(context, async (transaction) => {
    if ((await transaction.get(submissionRef)).exists) return;
    transaction.create(submissionRef, { id, uid, createdAt, ...OPEN_REVIEW, ...fields });
  });
}
