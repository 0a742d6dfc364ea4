import { randomUUID } from 'node:crypto';

import type { ChatRequest } from '@contracts/chat';

import type { SampleFile } from './sample-files';
import { uploadSample } from './upload-sample';
import { buildChatRequest } from '../answer-stream';
import type { InProcessBackend } from '../in-process-backend';

/** Uploads `file` as a new Tier 3 user, and returns a unique, unsent question that attaches it. */
export async function prepareQuestion(
  server: InProcessBackend,
  file: SampleFile,
  overrides: Partial<ChatRequest> = {},
) {
  const user = await server.createUser({ plan: 'tier3' });
  const attachment = await uploadSample(server, user, file);
  const request = buildChatRequest({
    text: `Summarize this file, ${user.uid}.`,
    attachmentIds: [attachment.id],
    ...overrides,
  });
  const { conversationId } = request;
  const temporaryChat = overrides.temporaryChat && { earlierMessages: [], hasAttachments: true };
  return {
    user,
    attachment,
    request,
    /** Each call after the first is a retry. */
    sendQuestion: () => user.askQuestion({ ...request, requestId: randomUUID() }),
    sendFollowUp: (text = 'Tell me more.') =>
      user.askQuestion({ conversationId, text, temporaryChat }),
  };
}

/** Returns the last message of the latest answer call, as JSON. */
export function getLastPrompt(server: InProcessBackend) {
  return JSON.stringify(server.model.requests.findLast(({ stream }) => stream).messages.at(-1));
}
