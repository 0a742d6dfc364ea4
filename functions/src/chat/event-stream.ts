import type { Response } from 'express';

import type { ChatEvent } from '@contracts/chat';
import { getErrorCode } from '@contracts/errors';

import { logError } from '../log-error';

export type EventSender = (event: ChatEvent) => void;

/** Responds with the server-sent events of `writeEvents`. Its failure becomes an `error` event. */
export async function sendEventStream(
  response: Response,
  heartbeatIntervalMs: number,
  writeEvents: (sendEvent: EventSender) => Promise<void>,
): Promise<void> {
  response.writeHead(200, {
    'Content-Type': 'text/event-stream; charset=utf-8',
    'Cache-Control': 'no-store, no-transform',
  });
  response.flushHeaders();
  const heartbeatTimer = setInterval(() => response.write(': heartbeat\n\n'), heartbeatIntervalMs);
  const sendEvent: EventSender = (event) =>
    response.write(`event: ${event.type}\ndata: ${JSON.stringify(event)}\n\n`);
  try {
    await writeEvents(sendEvent);
  } catch (error) {
    const code = getErrorCode(error);
    if (code === 'internal') logError('Event stream failed', error);
    sendEvent({ type: 'error', code });
  } finally {
    clearInterval(heartbeatTimer);
    response.end();
  }
}
