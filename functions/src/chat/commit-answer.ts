import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import { createPreview, createTitle } from '@contracts/conversations';
import { calculateAnswerCredits, type LedgerEntry } from '@contracts/credits';
import { type Entitlement, entitlementSchema } from '@contracts/entitlement';
import { mergeAnswers, type Message, messageSchema } from '@contracts/messages';

import type { AdmittedRequest } from './admit-request';
import { RELEASED_LEASE_FIELDS } from './lease';
import type { ProducedAnswer } from './produce-answer';
import { runAccountTransaction } from '../firestore/account-transaction';
import { readDocuments } from '../firestore/read-documents';
import { addUpdateTime } from '../firestore/update-time';
import type { UserContext } from '../http/authenticate';

export interface CommittedAnswer {
  answer: Message;
  entitlement: Entitlement;
}

/** Returns null when nothing is charged: the answer failed, or was stopped before its first text. */
function createLedgerEntry(
  { answer, usage }: ProducedAnswer,
  attachmentCredits: number,
  now: Date,
): LedgerEntry | null {
  if (answer.status === 'failed' || answer.text === '') return null;
  return {
    ...usage,
    attachmentCredits,
    credits: calculateAnswerCredits(usage) + attachmentCredits,
    createdAt: now.toISOString(),
  };
}

function writeAnswer(
  transaction: Transaction,
  { refs, models }: UserContext,
  stored: Record<'conversation' | 'answer', DocumentSnapshot>,
  question: Message,
  { answer, title, corpusVersion }: ProducedAnswer,
): void {
  const previousAnswer = messageSchema.parse(stored.answer.data());
  const savedAnswer = mergeAnswers(previousAnswer, { ...answer, isSaved: previousAnswer.isSaved });
  transaction.update(
    stored.answer.ref,
    addUpdateTime({ ...savedAnswer, modelId: models.answer.modelId, corpusVersion }),
  );
  transaction.update(refs.messages.doc(question.id), addUpdateTime({ language: answer.language }));

  const storedTitle: string = stored.conversation.get('title');
  const hasDefaultTitle = storedTitle === createTitle(question.text);
  transaction.update(
    stored.conversation.ref,
    addUpdateTime({
      title: hasDefaultTitle && title ? title : storedTitle,
      preview: createPreview(savedAnswer.text) || stored.conversation.get('preview'),
    }),
  );
}

/** Saves the answer, charges it and releases the lease, in one transaction. */
export function commitAnswer(
  context: UserContext,
  admitted: AdmittedRequest,
  produced: ProducedAnswer,
): Promise<CommittedAnswer> {
  const { refs } = context;
  const { request, question, attachments } = admitted;
  const ledgerEntry = createLedgerEntry(
    produced,
    attachments?.credits ?? 0,
    context.getCurrentTime(),
  );
  const answer = { ...produced.answer, creditsCharged: ledgerEntry?.credits ?? 0 };

  return runAccountTransaction(context, async (transaction) => {
    const stored = await readDocuments(transaction, {
      entitlement: refs.entitlement,
      lease: refs.lease,
      conversation: refs.conversations.doc(request.conversationId),
      answer: refs.messages.doc(request.answerId),
    });
    const entitlement = entitlementSchema.parse(stored.entitlement.data());
    const creditsUsed = entitlement.creditsUsed + answer.creditsCharged;

    if (ledgerEntry) {
      await attachments?.markCharged(transaction);
      transaction.create(refs.ledger.doc(request.requestId), ledgerEntry);
      transaction.update(refs.entitlement, { creditsUsed });
    } else if (answer.status === 'stopped') {
      await attachments?.markCancelled(transaction);
    }
    // The chat may have been deleted, and the lease may have expired, while the answer streamed.
    const isConversationLive = stored.conversation.get('deletedAt') === null;
    if (isConversationLive && stored.answer.get('requestId') === request.requestId) {
      writeAnswer(transaction, context, stored, question, { ...produced, answer });
    }
    if (stored.lease.get('requestId') === request.requestId) {
      transaction.update(refs.lease, RELEASED_LEASE_FIELDS);
    }
    return { answer, entitlement: { ...entitlement, creditsUsed } };
  });
}
