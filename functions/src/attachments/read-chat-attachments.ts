import { FieldValue, type Transaction, type WriteBatch } from 'firebase-admin/firestore';

import { assertPlanAllowsKind } from '@contracts/attachment-formats';
import { ATTACHMENT_LIFETIME_MS, attachmentSchema } from '@contracts/attachments';
import type { ChatRequest } from '@contracts/chat';
import { calculateAttachmentCredits } from '@contracts/credits';
import { getTimestampAfter } from '@contracts/durations';
import { type Plan, PLANS } from '@contracts/plans';

import { assertWithinLimit, UPLOAD_RATE_LIMIT } from './attachment-limits';
import { readAttachmentContent } from './attachment-repository';
import { calculateSum } from './calculate-sum';
import { readConversationFiles, type SentRecord } from './conversation-files';
import { createFilePromptContent, type PromptFile, type PromptFiles } from './file-prompt';
import type { ChatAttachments } from '../chat/chat-attachments';
import type { UserContext } from '../http/authenticate';

/** A retry gets the whole file again at no charge, so the number of such answers is bounded. */
export const MAX_WHOLE_FILE_ANSWERS = 3;
const MAX_EXCERPTED_FILES = 9;

function isUncharged({ answerCount }: SentRecord): boolean {
  return answerCount === 0;
}

/** Returns the latest files if their answer failed, for a user who rephrases instead of retrying. */
function findUnansweredRecords(records: SentRecord[], plan: Plan): SentRecord[] {
  return records
    .filter(({ messageId }) => messageId === records.at(-1)?.messageId)
    .filter((record) => isUncharged(record) && PLANS[plan].attachmentKinds.includes(record.kind));
}

async function readPromptFiles(
  context: UserContext,
  records: SentRecord[],
  wholeRecords: SentRecord[],
): Promise<PromptFiles> {
  const excerptedRecords = records
    .filter((record) => !isUncharged(record) && !wholeRecords.includes(record))
    .slice(-MAX_EXCERPTED_FILES)
    .reverse();
  const readFile = async (record: SentRecord): Promise<PromptFile> => ({
    ...record,
    content: await readAttachmentContent(context, record),
  });
  const [wholeFiles, excerptedFiles] = await Promise.all([
    Promise.all(wholeRecords.map(readFile)),
    Promise.all(excerptedRecords.map(readFile)),
  ]);
  const fileCount = wholeFiles.length + excerptedFiles.length;
  return {
    wholeFiles,
    excerptedFiles,
    hasUnavailableFiles: fileCount === 0 || fileCount < records.length,
  };
}

function markSent(
  context: UserContext,
  batch: WriteBatch,
  request: ChatRequest,
  records: SentRecord[],
): void {
  const { conversationId, temporaryChat } = request;
  const expiresAt = temporaryChat
    ? getTimestampAfter(context.getCurrentTime(), ATTACHMENT_LIFETIME_MS)
    : null;
  for (const { id, messageId, fileNumber } of records) {
    batch.update(context.refs.attachments.doc(id), {
      conversationId,
      messageId,
      fileNumber,
      expiresAt,
    });
  }
}

async function markCharged(
  { refs }: UserContext,
  transaction: Transaction,
  records: SentRecord[],
): Promise<void> {
  if (records.length === 0) return;
  const [rateWindow, ...snapshots] = await transaction.getAll(
    refs.rateLimits.doc(UPLOAD_RATE_LIMIT.name),
    ...records.map(({ id }) => refs.attachments.doc(id)),
  );
  // The chat may have been deleted, with its files, while the answer streamed.
  for (const { ref } of snapshots.filter(({ exists }) => exists)) {
    transaction.update(ref, { answerCount: FieldValue.increment(1) });
  }
  if (rateWindow?.exists) {
    const chargedFileCount = records.filter(isUncharged).length;
    transaction.update(rateWindow.ref, { requestCount: FieldValue.increment(-chargedFileCount) });
  }
}

/** Checks the ownership, expiry, tier and total size of the request's files, and loads their content. */
export async function readChatAttachments(
  context: UserContext,
  request: ChatRequest,
  plan: Plan,
): Promise<ChatAttachments> {
  const records = await readConversationFiles(context, request);
  const sentRecords = records.filter(({ id }) => request.attachmentIds.includes(id));
  const wholeRecords =
    sentRecords.length > 0
      ? sentRecords.filter(({ answerCount }) => answerCount < MAX_WHOLE_FILE_ANSWERS)
      : findUnansweredRecords(records, plan);

  const unchargedRecords = wholeRecords.filter(isUncharged);
  const tokenCounts = unchargedRecords.map(({ extractedTokens }) => extractedTokens);
  unchargedRecords.forEach(({ kind }) => assertPlanAllowsKind(plan, kind));
  assertWithinLimit('tokenCount', calculateSum(tokenCounts));

  const files = await readPromptFiles(context, records, wholeRecords);
  return {
    sentAttachments: sentRecords.map((record) => attachmentSchema.parse(record)),
    credits: calculateSum(tokenCounts.map(calculateAttachmentCredits)),
    createPromptContent: (query) => createFilePromptContent(files, query),
    markSent: (batch) => markSent(context, batch, request, sentRecords),
    markCharged: (transaction) => markCharged(context, transaction, wholeRecords),
  };
}
