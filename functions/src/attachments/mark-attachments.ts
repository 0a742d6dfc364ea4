/** The writes to a file's record that accompany the admission and the commit of an answer. */
import {
  FieldValue,
  type Transaction,
  type UpdateData,
  type WriteBatch,
} from 'firebase-admin/firestore';

import { ATTACHMENT_LIFETIME_MS } from '@contracts/attachments';
import type { ChatRequest } from '@contracts/chat';
import { getTimestampAfter } from '@contracts/durations';

import { UPLOAD_RATE_LIMIT } from './attachment-limits';
import { isUncharged, type SentRecord } from './conversation-files';
import type { AccountContext } from '../http/authenticate';

export function markSent(
  { refs, getCurrentTime }: AccountContext,
  batch: WriteBatch,
  { conversationId, temporaryChat }: ChatRequest,
  records: SentRecord[],
): void {
  const expiresAt = temporaryChat
    ? getTimestampAfter(getCurrentTime(), ATTACHMENT_LIFETIME_MS)
    : null;
  for (const { id, messageId, fileNumber } of records) {
    batch.update(refs.attachments.doc(id), {
      conversationId,
      messageId,
      fileNumber,
      expiresAt,
      isCancelled: false,
    });
  }
}

/** The chat may have been deleted, with its files, while the answer streamed. */
async function updateExistingRecords(
  { refs }: AccountContext,
  transaction: Transaction,
  records: SentRecord[],
  fields: UpdateData<SentRecord>,
): Promise<void> {
  if (records.length === 0) return;
  const snapshots = await transaction.getAll(...records.map(({ id }) => refs.attachments.doc(id)));
  for (const { exists, ref } of snapshots) {
    if (exists) transaction.update(ref, fields);
  }
}

export async function markCharged(
  context: AccountContext,
  transaction: Transaction,
  records: SentRecord[],
): Promise<void> {
  if (records.length === 0) return;
  const rateWindow = await transaction.get(context.refs.rateLimits.doc(UPLOAD_RATE_LIMIT.name));
  await updateExistingRecords(context, transaction, records, {
    answerCount: FieldValue.increment(1),
  });
  if (rateWindow.exists) {
    const chargedFileCount = records.filter(isUncharged).length;
    transaction.update(rateWindow.ref, { requestCount: FieldValue.increment(-chargedFileCount) });
  }
}

export function markCancelled(
  context: AccountContext,
  transaction: Transaction,
  records: SentRecord[],
): Promise<void> {
  return updateExistingRecords(context, transaction, records, { isCancelled: true });
}
