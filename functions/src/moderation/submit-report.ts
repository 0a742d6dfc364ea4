import { createTitle } from '@contracts/conversations';
import { AppError } from '@contracts/errors';
import { messageSchema } from '@contracts/messages';
import type { ReportedExchange } from '@contracts/moderation';
import type { Source } from '@contracts/sources';
import type { ReportRequest, TemporaryExchange } from '@contracts/submissions';

import { storeSubmission, SUBMISSION_RATE_LIMITS } from './store-submission';
import { openCorpus } from '../corpus/corpus';
import type { UserContext } from '../http/authenticate';
import { enforceRateLimit } from '../http/rate-limit';

/** One source ID can name a whole surah, and a Firestore document holds 1 MiB. */
const MAX_SOURCE_BYTES = 512 * 1024;

/** A file name often contains its owner's name. */
function removeFileName(source: Source): Source {
  return source.kind === 'file' ? { ...source, fileName: '' } : source;
}

async function readStoredExchange(
  { refs }: UserContext,
  messageId: string,
): Promise<ReportedExchange> {
  const answerSnapshot = await refs.messages.doc(messageId).get();
  const answer = messageSchema.safeParse(answerSnapshot.data()).data;
  if (!answer?.questionId) {
    throw new AppError('not_found', `messageId ${messageId} is not an answer of this account`);
  }
  const questionSnapshot = await refs.messages.doc(answer.questionId).get();
  return {
    question: questionSnapshot.get('text') ?? '',
    answer: answer.text,
    language: answer.language,
    sources: answer.sources.map(removeFileName),
    modelId: answerSnapshot.get('modelId') ?? null,
    corpusVersion: answerSnapshot.get('corpusVersion') ?? null,
    isClientSupplied: false,
  };
}

/** Sources come from the corpus, so that a client cannot present its own text as scripture. */
function resolveTemporaryExchange(
  { corpusPath, models }: UserContext,
  { question, answer, language, sourceIds }: TemporaryExchange,
): ReportedExchange {
  const corpus = openCorpus(corpusPath);
  const sources = [...new Set(sourceIds)].flatMap((id) => corpus.getSource(id, language) ?? []);
  const byteCount = Buffer.byteLength(JSON.stringify(sources));
  if (byteCount > MAX_SOURCE_BYTES) {
    throw new AppError(
      'request_too_large',
      `sourceIds must resolve to at most ${MAX_SOURCE_BYTES} bytes, received ${byteCount}`,
    );
  }
  return {
    question,
    answer,
    language,
    sources,
    modelId: models.answer.modelId,
    corpusVersion: corpus.version,
    isClientSupplied: true,
  };
}

export async function submitReport(context: UserContext, request: ReportRequest): Promise<void> {
  const { messageId, category, comment, sourceId, temporaryExchange } = request;
  await enforceRateLimit(context, SUBMISSION_RATE_LIMITS.reports);
  const exchange = temporaryExchange
    ? resolveTemporaryExchange(context, temporaryExchange)
    : await readStoredExchange(context, messageId);
  if (sourceId !== null && !exchange.sources.some(({ id }) => id === sourceId)) {
    throw new AppError('invalid_request', `sourceId is not a source of message ${messageId}`);
  }
  await storeSubmission(context, 'reports', request, {
    messageId,
    category,
    comment,
    sourceId,
    questionPreview: createTitle(exchange.question),
    exchange,
  });
}
