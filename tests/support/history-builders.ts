import { randomUUID } from 'node:crypto';

import { type Conversation, createConversation, createPreview } from '@contracts/conversations';
import { DAY_MS } from '@contracts/durations';
import type { Message } from '@contracts/messages';
import type { Project } from '@contracts/projects';

import { buildAnswer, buildQuestion } from './builders';

interface ChatOptions extends Partial<Conversation> {
  /** Questions and answers in turn. */
  texts?: string[];
  ageInDays?: number;
  lastAnswer?: Partial<Message>;
}

/** Returns a conversation with its messages. */
export function buildChat({
  texts = ['What is sabr?', 'Sabr is steadfastness.'],
  ageInDays = 0,
  lastAnswer,
  ...conversationFields
}: ChatOptions = {}) {
  const conversationId = randomUUID();
  const startTime = Date.now() - ageInDays * DAY_MS - texts.length;
  const messages: Message[] = [];
  texts.forEach((text, index) => {
    const fields = { conversationId, text, createdAt: new Date(startTime + index).toISOString() };
    messages.push(
      index % 2 === 0
        ? buildQuestion(fields)
        : buildAnswer({ ...fields, questionId: messages.at(-1)?.id }),
    );
  });
  const answer: Message = Object.assign(messages.at(-1) as Message, lastAnswer);
  const conversation: Conversation = {
    ...createConversation(messages[0] as Message, null),
    preview: createPreview(answer.text),
    lastMessageAt: answer.createdAt,
    ...conversationFields,
  };
  return { id: conversationId, conversation, messages, answer };
}

export type TestChat = ReturnType<typeof buildChat>;

/** Returns a chat whose texts are "Message 1" to "Message <messageCount>". */
export function buildLongChat(messageCount: number) {
  return buildChat({
    title: 'Long chat',
    texts: Array.from({ length: messageCount }, (_, index) => `Message ${index + 1}`),
  });
}

export function buildProject(overrides: Partial<Project> = {}): Project {
  return {
    id: randomUUID(),
    name: 'Ramadan',
    createdAt: new Date().toISOString(),
    deletedAt: null,
    ...overrides,
  };
}
