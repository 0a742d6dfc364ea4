import { z } from 'zod';

import { type Attachment, attachmentSchema } from './attachments';
import { getTimestampAfter } from './durations';
import { languageCodeSchema } from './languages';
import { sourceSchema } from './sources';

export const finalStatusSchema = z.enum(['done', 'stopped', 'failed']);
export type FinalStatus = z.infer<typeof finalStatusSchema>;

/**
 * The Firestore document also holds `updatedAt`, a server timestamp that serves as the sync cursor,
 * and, for an answer, `modelId` and `corpusVersion`.
 */
export const messageSchema = z.object({
  id: z.uuid(),
  conversationId: z.uuid(),
  /** The latest request that wrote this message. A retry keeps `id` and changes `requestId`. */
  requestId: z.uuid(),
  /** The question that an answer replies to; null on a question. */
  questionId: z.uuid().nullable(),
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  language: languageCodeSchema,
  status: z.enum(['pending', 'streaming', ...finalStatusSchema.options]),
  creditsCharged: z.int(),
  sources: z.array(sourceSchema),
  followUps: z.array(z.string()),
  attachments: z.array(attachmentSchema),
  isSaved: z.boolean(),
  createdAt: z.iso.datetime(),
});
export type Message = z.infer<typeof messageSchema>;

export interface Exchange {
  question: Message;
  answer: Message;
}

interface ExchangeFields {
  conversationId: string;
  requestId: string;
  questionId: string;
  answerId: string;
  text: string;
  language: string;
  attachments: Attachment[];
}

/** Returns a question with its empty answer. The answer is 1 ms later, so `createdAt` orders them. */
export function createExchange(fields: ExchangeFields, createdAt: Date): Exchange {
  const question: Message = {
    id: fields.questionId,
    conversationId: fields.conversationId,
    requestId: fields.requestId,
    questionId: null,
    role: 'user',
    text: fields.text,
    language: fields.language,
    status: 'done',
    creditsCharged: 0,
    sources: [],
    followUps: [],
    attachments: fields.attachments,
    isSaved: false,
    createdAt: createdAt.toISOString(),
  };
  const answer: Message = {
    ...question,
    id: fields.answerId,
    questionId: question.id,
    role: 'assistant',
    text: '',
    status: 'pending',
    attachments: [],
    createdAt: getTimestampAfter(createdAt, 1),
  };
  return { question, answer };
}

export function isAnswerInProgress({ status }: Message): boolean {
  return status === 'pending' || status === 'streaming';
}

/** Returns `next`, unless it is empty or a shorter failure: those keep the text of `previous`. */
export function mergeAnswers(previous: Message | undefined, next: Message): Message {
  if (!previous?.text) return next;
  const isShorterFailure = next.status === 'failed' && next.text.length < previous.text.length;
  if (next.text !== '' && !isShorterFailure) return next;
  const status = previous.status === 'done' ? 'done' : 'stopped';
  return { ...previous, status, requestId: next.requestId };
}
