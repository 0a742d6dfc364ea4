import type { UserContext } from '../http/authenticate';

// SEAM: called by history when a conversation is deleted.
export async function deleteConversationAttachments(
  _context: UserContext,
  _conversationId: string,
): Promise<void> {}
