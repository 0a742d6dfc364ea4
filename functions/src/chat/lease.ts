import { z } from 'zod';

import { getTimestampAfter, isExpired } from '@contracts/durations';
import { mergeAnswers, messageSchema } from '@contracts/messages';

import { addUpdateTime } from '../firestore/update-time';
import type { AccountContext, UserContext } from '../http/authenticate';
import { rateWindowSchema } from '../http/rate-limit';
import { logError } from '../log-error';

/** Admits one answer per user at a time; parallel requests could otherwise overdraw the balance. */
export const leaseSchema = z.object({
  requestId: z.string().nullable(),
  /** Null while the lease is free or held by a temporary chat. */
  answerId: z.string().nullable(),
  expiresAt: z.iso.datetime().nullable(),
  rateWindow: rateWindowSchema.nullable(),
});
export type Lease = z.infer<typeof leaseSchema>;

export const RELEASED_LEASE_FIELDS = { requestId: null, answerId: null, expiresAt: null };
export const INITIAL_LEASE: Lease = { ...RELEASED_LEASE_FIELDS, rateWindow: null };

/** Releases the lease of a crashed instance and ends its answer, uncharged. */
export async function releaseExpiredLease({
  firestore,
  refs,
  getCurrentTime,
}: AccountContext): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const lease = leaseSchema.optional().parse((await transaction.get(refs.lease)).data());
    if (!lease || !isExpired(lease, getCurrentTime())) return;

    const snapshot = lease.answerId
      ? await transaction.get(refs.messages.doc(lease.answerId))
      : null;
    if (snapshot?.get('status') === 'streaming') {
      const answer = messageSchema.parse(snapshot.data());
      const { status } = mergeAnswers(answer, { ...answer, text: '', status: 'failed' });
      transaction.update(snapshot.ref, addUpdateTime({ status }));
    }
    transaction.update(refs.lease, RELEASED_LEASE_FIELDS);
  });
}

async function renewLease(
  { firestore, refs, getCurrentTime, chatTimeouts }: UserContext,
  requestId: string,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(refs.lease);
    if (snapshot.get('requestId') !== requestId) return;
    transaction.update(refs.lease, {
      expiresAt: getTimestampAfter(getCurrentTime(), chatTimeouts.leaseMs),
    });
  });
}

/** Renews the lease of `requestId` until the returned function is called. */
export function startLeaseRenewal(context: UserContext, requestId: string): () => void {
  const timer = setInterval(() => {
    renewLease(context, requestId).catch((error: unknown) =>
      logError('Lease renewal failed', error),
    );
  }, context.chatTimeouts.leaseMs / 3);
  return () => clearInterval(timer);
}
