import { z } from 'zod';

import type { ChatRequest } from '@contracts/chat';
import { isExpired } from '@contracts/durations';
import { AppError } from '@contracts/errors';

import { type AttachmentRecord, attachmentRecordSchema } from './attachment-repository';
import type { UserContext } from '../http/authenticate';

const sentRecordSchema = attachmentRecordSchema.extend({
  messageId: z.uuid(),
  fileNumber: z.int(),
});
export type SentRecord = z.infer<typeof sentRecordSchema>;

export function isUncharged({ answerCount }: SentRecord): boolean {
  return answerCount === 0;
}

/** Another user's file is not found, because the lookup stays within the caller's documents. */
async function readUnsentRecord(
  context: UserContext,
  attachmentId: string,
): Promise<AttachmentRecord> {
  const snapshot = await context.refs.attachments.doc(attachmentId).get();
  const record = attachmentRecordSchema.optional().parse(snapshot.data());
  if (!record || record.messageId || isExpired(record, context.getCurrentTime())) {
    throw new AppError(
      'attachment_expired',
      `attachmentId ${attachmentId} is not an unsent upload`,
    );
  }
  return record;
}

/** Returns the unexpired files of the conversation, with those that `request` adds, oldest first. */
export async function readConversationFiles(
  context: UserContext,
  { conversationId, questionId, attachmentIds }: ChatRequest,
): Promise<SentRecord[]> {
  const { docs } = await context.refs.attachments
    .where('conversationId', '==', conversationId)
    .get();
  const storedRecords = docs
    .map((snapshot) => sentRecordSchema.parse(snapshot.data()))
    .filter((record) => !isExpired(record, context.getCurrentTime()))
    .sort((first, second) => first.fileNumber - second.fileNumber);

  // A retry repeats the IDs that its first attempt has already assigned to the question.
  const addedIds = [...new Set(attachmentIds)].filter(
    (attachmentId) =>
      !storedRecords.some(({ id, messageId }) => id === attachmentId && messageId === questionId),
  );
  const addedRecords = await Promise.all(addedIds.map((id) => readUnsentRecord(context, id)));
  const firstFileNumber = (storedRecords.at(-1)?.fileNumber ?? 0) + 1;
  return [
    ...storedRecords,
    ...addedRecords.map((record, index) => ({
      ...record,
      messageId: questionId,
      fileNumber: firstFileNumber + index,
    })),
  ];
}
