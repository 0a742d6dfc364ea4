import type { WriteBatch } from 'firebase-admin/firestore';

import type { ChatRequest } from '@contracts/chat';
import { type Conversation, createConversation } from '@contracts/conversations';
import { getTimestampAfter } from '@contracts/durations';
import { createExchange, type Exchange } from '@contracts/messages';

import { createRequestRecord } from './cancellation';
import type { ChatAttachments } from './chat-attachments';
import { CHAT_RATE_LIMIT } from './chat-limits';
import type { Lease } from './lease';
import type { ChatState } from './read-chat-state';
import { rethrowWriteError } from './write-conflict';
import { addUpdateTime } from '../firestore/update-time';
import type { UserContext } from '../http/authenticate';
import { advanceRateWindow } from '../http/rate-limit';

/** A request that holds the lease. */
export interface AdmittedRequest extends Exchange {
  request: ChatRequest;
  /** Null in a temporary chat. */
  conversation: Conversation | null;
  attachments: ChatAttachments | null;
}

/** A retry keeps its time. A new question follows the last message even if instance clocks differ. */
function getQuestionTime({ question, conversation }: ChatState, now: Date): Date {
  if (question) return new Date(question.createdAt);
  if (!conversation) return now;
  return new Date(Math.max(now.getTime(), Date.parse(conversation.lastMessageAt) + 1));
}

function addExchangeToConversation(
  conversation: Conversation,
  { question, answer }: Exchange,
): Conversation {
  return {
    ...conversation,
    hasAttachments: conversation.hasAttachments || question.attachments.length > 0,
    lastMessageAt:
      answer.createdAt > conversation.lastMessageAt ? answer.createdAt : conversation.lastMessageAt,
  };
}

function writeExchange(
  batch: WriteBatch,
  { refs }: UserContext,
  state: ChatState,
  conversation: Conversation,
  { question, answer }: Exchange,
): void {
  const conversationRef = refs.conversations.doc(conversation.id);
  if (state.conversationUpdateTime) {
    batch.update(conversationRef, addUpdateTime(conversation), {
      lastUpdateTime: state.conversationUpdateTime,
    });
  } else {
    batch.create(conversationRef, addUpdateTime(conversation));
  }
  batch.set(refs.messages.doc(question.id), addUpdateTime(question));
  // A retry keeps the earlier partial text until it has produced its own.
  const streamingAnswer = {
    ...(state.answer ?? answer),
    requestId: answer.requestId,
    status: 'streaming',
  };
  batch.set(refs.messages.doc(answer.id), addUpdateTime(streamingAnswer), { merge: true });
}

/**
 * Acquires the lease and saves the exchange in one batch. Its preconditions fail if another request,
 * a charge, a consent withdrawal or a deletion was written after `state` was read.
 */
export async function admitRequest(
  context: UserContext,
  request: ChatRequest,
  state: ChatState,
  attachments: ChatAttachments | null,
): Promise<AdmittedRequest> {
  const { firestore, refs, chatTimeouts } = context;
  const now = context.getCurrentTime();
  const exchange = createExchange(
    { ...request, language: request.uiLanguage, attachments: attachments?.sentAttachments ?? [] },
    getQuestionTime(state, now),
  );
  const conversation = request.temporaryChat
    ? null
    : addExchangeToConversation(
        state.conversation ?? createConversation(exchange.question, request.projectId),
        exchange,
      );
  const lease: Lease = {
    requestId: request.requestId,
    answerId: conversation ? request.answerId : null,
    expiresAt: getTimestampAfter(now, chatTimeouts.leaseMs),
    rateWindow: advanceRateWindow(state.lease.rateWindow, CHAT_RATE_LIMIT, now),
  };

  const batch = firestore.batch();
  batch.update(refs.lease, lease, { lastUpdateTime: state.leaseUpdateTime });
  batch.create(refs.requests.doc(request.requestId), createRequestRecord(now));
  if (conversation) writeExchange(batch, context, state, conversation, exchange);
  attachments?.markSent(batch);
  await batch.commit().catch(rethrowWriteError);
  return { ...exchange, request, conversation, attachments };
}
