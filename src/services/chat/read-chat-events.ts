import { createParser } from 'eventsource-parser';

import { type ChatEvent, chatEventSchema, type ChatRequest } from '@contracts/chat';
import { AppError, getErrorCode } from '@contracts/errors';

import type { ApiClient } from '../api/api-client';
import type { CoreRuntime } from '../core-runtime';

/** Five missed heartbeats. A crashed server sends neither an error nor the end of the stream. */
export const IDLE_TIMEOUT_MS = 25_000;
const LEASE_RETRY_DELAY_MS = 500;
const MAX_LEASE_RETRY_COUNT = 10;

async function readStream(
  api: ApiClient,
  request: ChatRequest,
  onEvent: (event: ChatEvent) => void,
): Promise<void> {
  const controller = new AbortController();
  const startIdleTimer = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
  let idleTimer = startIdleTimer();
  try {
    const { body } = await api.postRequest('/streamAnswer', {
      body: JSON.stringify(request),
      signal: controller.signal,
    });
    if (!body) return;
    const reader = body.getReader();
    const decoder = new TextDecoder();
    const parser = createParser({
      onEvent: ({ data }) => onEvent(chatEventSchema.parse(JSON.parse(data))),
    });
    for (;;) {
      const { done, value } = await reader
        .read()
        .catch(() => Promise.reject(new AppError('network_unavailable')));
      if (done) return;
      clearTimeout(idleTimer);
      idleTimer = startIdleTimer();
      parser.feed(decoder.decode(value, { stream: true }));
    }
  } catch (error) {
    // After an invalid event the connection is still open.
    controller.abort();
    throw error;
  } finally {
    clearTimeout(idleTimer);
  }
}

/** Sends `request` and reads its events until the stream ends. It waits briefly for a held lease. */
export async function readChatEvents(
  { api, session }: CoreRuntime,
  request: ChatRequest,
  onEvent: (event: ChatEvent) => void,
): Promise<void> {
  const uid = session.getSession()?.uid;
  for (let retryCount = 0; ; retryCount += 1) {
    try {
      return await readStream(api, request, onEvent);
    } catch (error) {
      if (getErrorCode(error) !== 'request_in_progress' || retryCount === MAX_LEASE_RETRY_COUNT)
        throw error;
      await new Promise((resolve) => setTimeout(resolve, LEASE_RETRY_DELAY_MS));
      // A further attempt would carry the next account's ID token.
      if (session.getSession()?.uid !== uid) throw error;
    }
  }
}
