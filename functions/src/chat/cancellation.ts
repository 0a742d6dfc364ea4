/**
 * A client disconnect does not reach a Cloud Function, and Stop may arrive at another instance.
 * Cancellation is therefore a flag on the request's record, to which the streaming instance listens.
 */
import { getTimestampAfter, HOUR_MS } from '@contracts/durations';

import { runAccountTransaction } from '../firestore/account-transaction';
import { addUpdateTime } from '../firestore/update-time';
import type { AccountContext, UserContext } from '../http/authenticate';
import { logError } from '../log-error';

interface RequestRecord {
  isCancelRequested: boolean;
  expiresAt: string;
}

export function createRequestRecord(now: Date): RequestRecord {
  return { isCancelRequested: false, expiresAt: getTimestampAfter(now, HOUR_MS) };
}

/** Cancels `requestId`. If Stop overtook the request, the record created here rejects it later. */
export async function cancelRequest(context: AccountContext, requestId: string): Promise<void> {
  const record: RequestRecord = {
    ...createRequestRecord(context.getCurrentTime()),
    isCancelRequested: true,
  };
  await runAccountTransaction(context, async (transaction) => {
    transaction.set(context.refs.requests.doc(requestId), record);
  });
}

/** Cancels the user's running answer, if any. Call it after writing the change that forbids answers. */
export async function cancelActiveRequest({ firestore, refs }: UserContext): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const lease = await transaction.get(refs.lease);
    if (!lease.exists) return;
    const requestId: string | null = lease.get('requestId');
    const record = requestId ? await transaction.get(refs.requests.doc(requestId)) : null;
    if (record?.exists) transaction.update(record.ref, { isCancelRequested: true });
    // This write fails the lease precondition of a request that is being authorized right now.
    transaction.update(refs.lease, addUpdateTime({}));
  });
}

/** Calls `onCancel` when `requestId` is cancelled or its record is purged. Returns the unsubscribe function. */
export function listenForCancellation(
  { refs }: UserContext,
  requestId: string,
  onCancel: () => void,
): () => void {
  return refs.requests.doc(requestId).onSnapshot(
    (snapshot) => {
      if (!snapshot.exists || snapshot.get('isCancelRequested')) onCancel();
    },
    (error) => logError('Cancellation listener failed', error),
  );
}
