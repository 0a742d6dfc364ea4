import type { Timestamp } from 'firebase-admin/firestore';

import type { ChatRequest } from '@contracts/chat';
import type { Consent } from '@contracts/consents';
import { type Conversation, conversationSchema } from '@contracts/conversations';
import { isExpired } from '@contracts/durations';
import { type Entitlement, entitlementSchema, isRenewalDue } from '@contracts/entitlement';
import { AppError } from '@contracts/errors';
import { type Message, messageSchema } from '@contracts/messages';

import { type Lease, leaseSchema, releaseExpiredLease } from './lease';
import { rethrowWriteError } from './write-conflict';
import { readConsents } from '../accounts/consents';
import { readEntitlement } from '../accounts/read-account';
import { readDocuments } from '../firestore/read-documents';
import { isLiveAccount } from '../firestore/user-refs';
import type { UserContext } from '../http/authenticate';

/** The stored records that decide whether a request is admitted. */
export interface ChatState {
  consents: Consent[];
  entitlement: Entitlement;
  lease: Lease;
  leaseUpdateTime: Timestamp;
  /** True when `requestId` was admitted, cancelled or charged before. */
  isRequestKnown: boolean;
  conversation: Conversation | undefined;
  conversationUpdateTime: Timestamp | undefined;
  question: Message | undefined;
  answer: Message | undefined;
}

async function readStoredState(
  { firestore, refs, uid }: UserContext,
  request: ChatRequest,
): Promise<ChatState> {
  const stored = await readDocuments(firestore, {
    user: refs.user,
    entitlement: refs.entitlement,
    lease: refs.lease,
    record: refs.requests.doc(request.requestId),
    ledgerEntry: refs.ledger.doc(request.requestId),
    conversation: refs.conversations.doc(request.conversationId),
    question: refs.messages.doc(request.questionId),
    answer: refs.messages.doc(request.answerId),
  });
  if (!isLiveAccount(stored.user) || !stored.lease.updateTime) {
    throw new AppError('unauthenticated', `Account ${uid} is deleted`);
  }
  return {
    // Read after the lease: a withdrawal that this read misses then fails the lease precondition.
    consents: await readConsents(refs),
    entitlement: entitlementSchema.parse(stored.entitlement.data()),
    lease: leaseSchema.parse(stored.lease.data()),
    leaseUpdateTime: stored.lease.updateTime,
    isRequestKnown: stored.record.exists || stored.ledgerEntry.exists,
    conversation: conversationSchema.optional().parse(stored.conversation.data()),
    conversationUpdateTime: stored.conversation.updateTime,
    question: messageSchema.optional().parse(stored.question.data()),
    answer: messageSchema.optional().parse(stored.answer.data()),
  };
}

/** Reads the state, after releasing an expired lease and applying a due renewal. */
export async function readChatState(
  context: UserContext,
  request: ChatRequest,
): Promise<ChatState> {
  const state = await readStoredState(context, request);
  const now = context.getCurrentTime();
  if (!isExpired(state.lease, now) && !isRenewalDue(state.entitlement, now)) return state;
  // An instance that crashed within a transaction holds its locks until Firestore times them out.
  await Promise.all([releaseExpiredLease(context), readEntitlement(context)]).catch(
    rethrowWriteError,
  );
  return readStoredState(context, request);
}
