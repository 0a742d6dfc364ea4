import { FieldValue } from 'firebase-admin/firestore';

import type { Conversation } from '@contracts/conversations';
import { getTimestampAfter, MINUTE_MS } from '@contracts/durations';

import { deleteConversationAttachments } from '../attachments/delete-attachments';
import { cancelRequest } from '../chat/cancellation';
import { runAccountTransaction } from '../firestore/account-transaction';
import { addUpdateTime } from '../firestore/update-time';
import type { AccountContext } from '../http/authenticate';
import { deleteExports } from '../privacy/delete-exports';

const DELETION_BATCH_SIZE = 200;

function createTombstone(conversationId: string, now: Date): Conversation {
  const deletedAt = now.toISOString();
  return {
    id: conversationId,
    projectId: null,
    title: '',
    preview: '',
    hasAttachments: false,
    createdAt: deletedAt,
    lastMessageAt: deletedAt,
    deletedAt,
  };
}

/** Deletes the messages of `conversationId`, and cancels the request of one that is streaming. */
async function deleteMessages(context: AccountContext, conversationId: string): Promise<void> {
  const query = context.refs.messages
    .where('conversationId', '==', conversationId)
    .select('status', 'requestId')
    .limit(DELETION_BATCH_SIZE);
  for (let page = await query.get(); !page.empty; page = await query.get()) {
    const batch = context.firestore.batch();
    for (const message of page.docs) {
      if (message.get('status') === 'streaming') {
        await cancelRequest(context, message.get('requestId'));
      }
      batch.delete(message.ref);
    }
    await batch.commit();
  }
}

/** Erases the content of a conversation that has a tombstone. Every step may be repeated. */
export async function purgeConversation(
  context: AccountContext,
  conversationId: string,
): Promise<void> {
  await Promise.all([
    deleteMessages(context, conversationId),
    deleteConversationAttachments(context, conversationId),
  ]);
  // A prepared export holds a copy of the conversation.
  await deleteExports(context);
  await context.refs.conversations
    .doc(conversationId)
    .update({ purgeRetryAt: FieldValue.delete() });
}

export async function deleteConversation(
  context: AccountContext,
  conversationId: string,
): Promise<void> {
  const now = context.getCurrentTime();
  const tombstone = {
    ...createTombstone(conversationId, now),
    // The user can no longer see the conversation, so the schedule retries an interrupted purge.
    purgeRetryAt: getTimestampAfter(now, MINUTE_MS),
  };
  // The tombstone comes first: from then on, no request can add a message to the conversation.
  await runAccountTransaction(context, async (transaction) => {
    transaction.set(context.refs.conversations.doc(conversationId), addUpdateTime(tombstone));
  });
  await purgeConversation(context, conversationId);
}
