import type { ChatRequest } from '@contracts/chat';
import type { Plan } from '@contracts/plans';

import type { ChatAttachments } from '../chat/chat-attachments';
import type { UserContext } from '../http/authenticate';

// SEAM: checks ownership, expiry and tier; throws AppError.
export async function readChatAttachments(
  _context: UserContext,
  _request: ChatRequest,
  _plan: Plan,
): Promise<ChatAttachments | null> {
  return null;
}
