import type { ChatEvent, ChatRequest } from '@contracts/chat';
import { type Exchange, isAnswerInProgress } from '@contracts/messages';

import type { ChatState } from './read-chat-state';

/**
 * Returns the stored exchange that answers `request` without a model call or a charge: the result of
 * the same `requestId`, or an answer that finished after the client's connection broke.
 */
export function findReplayableExchange(
  { conversation, question, answer }: ChatState,
  request: ChatRequest,
): Exchange | null {
  if (!question || !answer || conversation?.deletedAt !== null || isAnswerInProgress(answer))
    return null;
  if (answer.questionId !== question.id) return null;
  return answer.status === 'done' || answer.requestId === request.requestId
    ? { question, answer }
    : null;
}

export function createReplayEvents(
  { conversation }: ChatState,
  { question, answer }: Exchange,
): ChatEvent[] {
  return [
    {
      type: 'start',
      conversation: conversation ?? null,
      question,
      answer: { ...answer, status: 'streaming', text: '', sources: [], followUps: [] },
    },
    ...answer.sources.map((source): ChatEvent => ({ type: 'source', source })),
    { type: 'delta', text: answer.text },
    { type: 'followUps', followUps: answer.followUps },
  ];
}
