import {
  type ChatRequest,
  type EarlierMessage,
  earlierMessageSchema,
  MAX_EARLIER_MESSAGES,
} from '@contracts/chat';

import type { UserContext } from '../http/authenticate';

/** Returns the newest messages before this exchange, oldest first. */
export async function readEarlierMessages(
  { refs }: UserContext,
  request: ChatRequest,
): Promise<EarlierMessage[]> {
  if (request.temporaryChat) return request.temporaryChat.earlierMessages;
  const snapshot = await refs.messages
    .where('conversationId', '==', request.conversationId)
    .orderBy('createdAt', 'desc')
    .select('role', 'text', 'language')
    .limit(MAX_EARLIER_MESSAGES)
    .get();
  return snapshot.docs
    .filter(({ id }) => id !== request.questionId && id !== request.answerId)
    .map((document) => earlierMessageSchema.parse(document.data()))
    .reverse();
}
