import type { Conversation } from '@contracts/conversations';

import { deleteConversationAttachments } from '../attachments/delete-attachments';
import { cancelRequest } from '../chat/cancellation';
import { runAccountTransaction } from '../firestore/account-transaction';
import { addUpdateTime } from '../firestore/update-time';
import type { UserContext } from '../http/authenticate';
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
async function deleteMessages(context: UserContext, conversationId: string): Promise<void> {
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

export async function deleteConversation(
  context: UserContext,
  conversationId: string,
): Promise<void> {
  // The tombstone comes first: from then on, no request can add a message to the conversation.
  const tombstone = createTombstone(conversationId, context.getCurrentTime());
  await runAccountTransaction(context, async (transaction) => {
    transaction.set(context.refs.conversations.doc(conversationId), addUpdateTime(tombstone));
  });
  await Promise.all([
    deleteMessages(context, conversationId),
    deleteConversationAttachments(context, conversationId),
  ]);
  // A prepared export holds a copy of the conversation.
  await deleteExports(context);
}
