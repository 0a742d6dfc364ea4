import { assertPlanAllowsKind } from '@contracts/attachment-formats';
import { attachmentSchema } from '@contracts/attachments';
import type { ChatRequest } from '@contracts/chat';
import { calculateAttachmentCredits } from '@contracts/credits';
import { type Plan, PLANS } from '@contracts/plans';

import { assertWithinLimit } from './attachment-limits';
import { readAttachmentContent } from './attachment-repository';
import { calculateSum } from './calculate-sum';
import { isUncharged, readConversationFiles, type SentRecord } from './conversation-files';
import { createFilePromptContent, type PromptFile, type PromptFiles } from './file-prompt';
import { markCancelled, markCharged, markSent } from './mark-attachments';
import type { ChatAttachments } from '../chat/chat-attachments';
import type { UserContext } from '../http/authenticate';

/** A retry gets the whole file again at no charge, so the number of such answers is bounded. */
export const MAX_WHOLE_FILE_ANSWERS = 3;
const MAX_EXCERPTED_FILES = 9;

/** Returns the latest files if their answer failed, for a user who rephrases instead of retrying. */
function findUnansweredRecords(records: SentRecord[], plan: Plan): SentRecord[] {
  return records
    .filter(({ messageId }) => messageId === records.at(-1)?.messageId)
    .filter((record) => isUncharged(record) && !record.isCancelled)
    .filter(({ kind }) => PLANS[plan].attachmentKinds.includes(kind));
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
    markCancelled: (transaction) => markCancelled(context, transaction, wholeRecords),
  };
}
