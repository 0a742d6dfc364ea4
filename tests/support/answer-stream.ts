import { randomUUID } from 'node:crypto';

import { EventSourceParserStream } from 'eventsource-parser/stream';

import {
  applyContentEvent,
  type ChatEvent,
  chatEventSchema,
  type ChatRequest,
} from '@contracts/chat';
import type { Message } from '@contracts/messages';

export function buildChatRequest(overrides: Partial<ChatRequest> = {}) {
  return {
    requestId: randomUUID(),
    conversationId: randomUUID(),
    questionId: randomUUID(),
    answerId: randomUUID(),
    text: 'What is sabr?',
    uiLanguage: 'en',
    ...overrides,
  };
}

/** Reads the server-sent events of an admitted request on demand. */
export function readAnswerStream(response: Response, request: ReturnType<typeof buildChatRequest>) {
  const reader = response.body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream())
    .getReader();
  const events: ChatEvent[] = [];

  /** Reads up to the next event of `type`; without `type`, to the end of the stream. */
  async function readUntil(type?: ChatEvent['type']) {
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      events.push(chatEventSchema.parse(JSON.parse(chunk.value.data)));
      if (events.at(-1).type === type) return;
    }
  }

  async function readToEnd() {
    await readUntil();
    const start = events.find((event) => event.type === 'start');
    const end = events.find((event) => event.type === 'end');
    const contentEvents = events.filter(({ type }) =>
      ['source', 'delta', 'followUps'].includes(type),
    );
    const answer: Message = {
      ...contentEvents.reduce(applyContentEvent, start?.answer),
      status: end?.status,
      creditsCharged: end?.creditsCharged,
    };
    return { request, events, answer, end };
  }

  return { request, readUntil, readToEnd, disconnect: () => reader.cancel() };
}
