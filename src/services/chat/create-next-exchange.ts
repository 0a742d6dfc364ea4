import { randomUUID } from 'expo-crypto';

import { createExchange, type Exchange, type Message } from '@contracts/messages';

import type { OpenChat } from './chat-state';

/** Returns a new question, with its empty answer, that follows the last message of `chat`. */
export function createNextExchange(
  { conversationId, messages }: OpenChat,
  { text, language, attachments }: Pick<Message, 'text' | 'language' | 'attachments'>,
): Exchange {
  const fields = {
    conversationId,
    requestId: randomUUID(),
    questionId: randomUUID(),
    answerId: randomUUID(),
    text: text.trim(),
    language,
    attachments,
  };
  // The device's clock may be behind the server's.
  const lastMessageTime = new Date(messages.at(-1)?.createdAt ?? 0).getTime();
  return createExchange(fields, new Date(Math.max(Date.now(), lastMessageTime + 1)));
}
