import type { AccountContext } from '../http/authenticate';

/** Call it after the conversation is marked as deleted; no request can add a file from then on. */
export async function deleteConversationAttachments(
  { firestore, refs }: AccountContext,
  conversationId: string,
): Promise<void> {
  const { docs } = await refs.attachments
    .where('conversationId', '==', conversationId)
    .select()
    .get();
  await Promise.all(docs.map(({ ref }) => firestore.recursiveDelete(ref)));
}

/** Deletes an unsent upload or a temporary chat's file before it expires. */
export async function deleteExpiringAttachment(
  { firestore, refs }: AccountContext,
  attachmentId: string,
): Promise<void> {
  const snapshot = await refs.attachments.doc(attachmentId).get();
  if (snapshot.get('expiresAt')) await firestore.recursiveDelete(snapshot.ref);
}
