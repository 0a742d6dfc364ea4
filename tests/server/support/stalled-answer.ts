import { randomUUID } from 'node:crypto';

import { type ChatRequest, STOP_ANSWER } from '@contracts/chat';

import type { InProcessBackend } from '../../support/in-process-backend';
import type { TestUser } from '../../support/test-user';

/** Starts an answer whose model stalls within `answerText`, and reads up to its first text. */
export async function startStalledAnswer(
  server: InProcessBackend,
  user: TestUser,
  overrides: Partial<ChatRequest> = {},
  answerText = 'word '.repeat(200),
) {
  const request = { text: `What is sabr? ${randomUUID()}`, ...overrides };
  server.model.addScript({
    question: request.text,
    text: answerText,
    fault: { type: 'stall', tokenCount: 40 },
  });
  const stream = await user.startQuestion(request);
  await stream.readUntil('delta');

  async function stopAnswer() {
    await user.callEndpoint(STOP_ANSWER, stream.request);
    return stream.readToEnd();
  }

  return { ...stream, stopAnswer };
}
