import { applyContentEvent, type ChatEvent, type ChatRequest, STOP_ANSWER } from '@contracts/chat';
import { getErrorCode } from '@contracts/errors';
import type { Message } from '@contracts/messages';

import type { CoreRuntime } from '../core-runtime';
import { readChatEvents } from './read-chat-events';
import { reportUnexpectedError } from '../crash-reports/crash-reporter';

export type StartEvent = Extract<ChatEvent, { type: 'start' }>;

interface AnswerListeners {
  onStart?: (event: StartEvent) => void;
  onProgress?: (answer: Message) => void;
}

export interface AnswerResult {
  /** `stopped`, with the text so far, if the connection failed. */
  answer: Message;
  spokenText?: string;
}

function isRefusal(error: unknown): boolean {
  return !['network_unavailable', 'internal'].includes(getErrorCode(error));
}

/** Streams the answer to `request` into `pendingAnswer`. It rejects only when the server refuses. */
export async function requestAnswer(
  core: CoreRuntime,
  request: ChatRequest,
  pendingAnswer: Message,
  { onStart, onProgress }: AnswerListeners = {},
): Promise<AnswerResult> {
  const { session, services } = core;
  const uid = session.getSession()?.uid;
  let answer = pendingAnswer;
  let result: AnswerResult | undefined;

  function handleEvent(event: ChatEvent): void {
    if (event.type === 'start') {
      answer = event.answer;
      onStart?.(event);
    } else if (event.type === 'end') {
      const { status, creditsCharged, entitlement, spokenText } = event;
      result = { answer: { ...answer, status, creditsCharged }, spokenText };
      if (session.getSession()?.uid === uid) session.updateAccount({ entitlement });
    } else if (event.type === 'error') {
      result = { answer: { ...answer, status: 'failed' } };
    } else {
      answer = applyContentEvent(answer, event);
      onProgress?.(answer);
    }
  }

  try {
    await readChatEvents(core, request, handleEvent);
  } catch (error) {
    if (isRefusal(error)) throw error;
    reportUnexpectedError(services.crashReporter, error);
  }
  return result ?? { answer: { ...answer, status: 'stopped' } };
}

/** Asks the server to stop `requestId`. Offline this fails silently, and the server finishes the answer. */
export async function cancelAnswer(
  { api, services }: CoreRuntime,
  requestId: string,
): Promise<void> {
  await api
    .callEndpoint(STOP_ANSWER, { requestId })
    .catch((error: unknown) => reportUnexpectedError(services.crashReporter, error));
}
