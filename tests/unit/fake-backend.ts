import { ReadableStream } from 'node:stream/web';

import type { Fetch } from '@/services/api/api-client';
import type { Account } from '@contracts/account';
import type { ChatEvent, ChatRequest } from '@contracts/chat';
import { createConversation } from '@contracts/conversations';
import { AppError, ERROR_STATUSES } from '@contracts/errors';
import { createExchange, type FinalStatus } from '@contracts/messages';

/** The server's end of one `streamAnswer` response. */
function createAnswerStream(request: ChatRequest, signal: AbortSignal, account: Account) {
  let controller: ReadableStreamDefaultController;
  const body = new ReadableStream({
    start: (streamController) => void (controller = streamController),
  });
  signal.addEventListener('abort', () => controller.error(new Error('aborted')));

  const encodeEvent = (event: ChatEvent) =>
    new TextEncoder().encode(`data: ${JSON.stringify(event)}\n\n`);
  const sendEvent = (event: ChatEvent) => controller.enqueue(encodeEvent(event));

  const { question, answer } = createExchange(
    { ...request, language: request.uiLanguage, attachments: [] },
    new Date(),
  );
  const conversation = request.temporaryChat
    ? null
    : createConversation(question, request.projectId);
  sendEvent({ type: 'start', conversation, question, answer: { ...answer, status: 'streaming' } });

  return {
    request,
    body,
    sendEvent,
    sendText: (text: string) => sendEvent({ type: 'delta', text }),
    sendEventByteByByte: (event: ChatEvent) =>
      encodeEvent(event).forEach((byte) => controller.enqueue(Uint8Array.of(byte))),
    dropConnection: () => controller.close(),
    finish({
      status = 'done',
      creditsCharged = 12,
      spokenText,
    }: { status?: FinalStatus; creditsCharged?: number; spokenText?: string } = {}) {
      const entitlement = {
        ...account.entitlement,
        creditsUsed: account.entitlement.creditsUsed + creditsCharged,
      };
      sendEvent({ type: 'end', status, creditsCharged, entitlement, spokenText });
      controller.close();
    },
  };
}

type AnswerStream = ReturnType<typeof createAnswerStream>;

/** Stands in for `fetch`. A handler returns the response body, or throws an `AppError` to refuse. */
export function createFakeBackend(account: Account) {
  const requests: { path: string; body; headers?: Record<string, string> }[] = [];
  const streams: AnswerStream[] = [];
  const handlers = new Map<string, (body) => unknown>([
    ['/account/create', () => account],
    ['/account/get', () => account],
    ['/chat/stop', () => ({})],
    ['/streamAnswer', () => ({})],
  ]);

  const fetch: Fetch = async (url, options) => {
    const path = url.replace('/handleApiRequest', '');
    const body = typeof options.body === 'string' ? JSON.parse(options.body) : options.body;
    requests.push({ path, body, headers: options.headers });
    if (!handlers.has(path)) throw new TypeError(`No handler for ${path}`);
    try {
      const result = await handlers.get(path)(body);
      const stream =
        path === '/streamAnswer' ? createAnswerStream(body, options.signal, account) : null;
      if (stream) streams.push(stream);
      return {
        ok: true,
        status: 200,
        body: stream?.body,
        text: async () => JSON.stringify(result),
      };
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      return {
        ok: false,
        status: ERROR_STATUSES[error.code],
        body: null,
        text: async () => JSON.stringify({ code: error.code }),
      };
    }
  };

  return {
    fetch,
    requests,
    streams,
    setHandler: (path: string, handler: (body) => unknown) => void handlers.set(path, handler),
  };
}
