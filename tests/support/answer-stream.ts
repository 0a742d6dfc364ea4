import assert from 'node:assert';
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
  assert(response.body);
  const reader = response.body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream())
    .getReader();
  const events: ChatEvent[] = [];

  /** Reads up to the next event of `type`; without `type`, to the end of the stream. */
  async function readUntil(type?: ChatEvent['type']) {
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      const event = chatEventSchema.parse(JSON.parse(chunk.value.data));
      events.push(event);
      if (event.type === type) return;
    }
  }

  async function readToEnd() {
    await readUntil();
    const start = events.find((event) => event.type === 'start');
    const end = events.find((event) => event.type === 'end');
    const contentEvents = events.filter(
      (event) => event.type === 'source' || event.type === 'delta' || event.type === 'followUps',
    );
    const streamedAnswer = start && contentEvents.reduce(applyContentEvent, start.answer);
    const answer = {
      ...streamedAnswer,
      status: end?.status,
      creditsCharged: end?.creditsCharged,
    } as Message;
    return { request, events, answer, end };
  }

  return { request, readUntil, readToEnd, disconnect: () => reader.cancel() };
}
