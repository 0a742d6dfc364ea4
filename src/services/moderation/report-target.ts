import { randomUUID } from 'expo-crypto';

import type { Message } from '@contracts/messages';
import type { Source } from '@contracts/sources';
import type { ReportForm, ReportRequest } from '@contracts/submissions';

import type { OpenChat } from '../chat/chat-state';

/** The answer that the report sheet is open for. */
export interface ReportTarget {
  request: Omit<ReportRequest, keyof ReportForm>;
  /** The library sources, any of which the report can be about. */
  sources: Source[];
}

export function createReportTarget(answer: Message, chat: OpenChat): ReportTarget {
  const sources = answer.sources.filter(({ kind }) => kind !== 'file');
  const temporaryQuestion =
    chat.isTemporary && chat.messages.find(({ id }) => id === answer.questionId);
  const temporaryExchange = temporaryQuestion
    ? {
        question: temporaryQuestion.text,
        answer: answer.text,
        language: answer.language,
        sourceIds: sources.map(({ id }) => id),
      }
    : null;
  return { request: { requestId: randomUUID(), messageId: answer.id, temporaryExchange }, sources };
}
