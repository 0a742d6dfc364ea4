import {
  type ChatEvent,
  type ChatRequest,
  chatRequestSchema,
  type EarlierMessage,
} from '@contracts/chat';
import { finalStatusSchema } from '@contracts/messages';

import { authenticateUser, type UserContext } from '../http/authenticate';
import { parseJsonBody } from '../http/parse-input';
import type { HttpHandler } from '../http/route';
import { logError } from '../log-error';
import type { AdmittedRequest } from './admit-request';
import { authorizeRequest } from './authorize-request';
import { listenForCancellation } from './cancellation';
import { commitAnswer, type CommittedAnswer } from './commit-answer';
import { type EventSender, sendEventStream } from './event-stream';
import { startLeaseRenewal } from './lease';
import { produceAnswer, type ProducedAnswer } from './produce-answer';
import { readChatState } from './read-chat-state';
import { readEarlierMessages } from './read-earlier-messages';
import { createReplayEvents, findReplayableExchange } from './replay-answer';

async function createEndEvent(
  request: ChatRequest,
  { answer, entitlement }: CommittedAnswer,
): Promise<ChatEvent> {
  const status = finalStatusSchema.parse(answer.status);
  const event = {
    type: 'end',
    status,
    creditsCharged: answer.creditsCharged,
    entitlement,
  } as const;
  if (!request.isSpoken) return event;
  // A static import would load ten locale files at every start.
  const { createSpokenText } = await import('../voice/create-spoken-text');
  return { ...event, spokenText: createSpokenText(answer) };
}

function createFailedAnswer({ answer }: AdmittedRequest): ProducedAnswer {
  return {
    answer: { ...answer, status: 'failed' },
    usage: { inputTokens: 0, outputTokens: 0 },
    title: '',
    corpusVersion: null,
  };
}

async function answerRequest(
  context: UserContext,
  admitted: AdmittedRequest,
  earlierMessages: EarlierMessage[],
  sendEvent: EventSender,
): Promise<CommittedAnswer> {
  const { requestId } = admitted.request;
  const cancellation = new AbortController();
  const stopListening = listenForCancellation(context, requestId, () => cancellation.abort());
  const stopLeaseRenewal = startLeaseRenewal(context, requestId);
  let produced: ProducedAnswer;
  try {
    produced = await produceAnswer(
      context,
      admitted,
      earlierMessages,
      cancellation.signal,
      sendEvent,
    );
  } catch (error) {
    // The commit below must still run: it ends the stored message and releases the lease.
    logError('Answer pipeline failed', error);
    produced = createFailedAnswer(admitted);
  }
  stopListening();
  stopLeaseRenewal();
  return commitAnswer(context, admitted, produced);
}

export const streamAnswer: HttpHandler = async (dependencies, httpRequest, response) => {
  const context = await authenticateUser(dependencies, httpRequest);
  const request = parseJsonBody(chatRequestSchema, httpRequest);
  const { heartbeatIntervalMs } = context.chatTimeouts;
  const [state, earlierMessages] = await Promise.all([
    readChatState(context, request),
    readEarlierMessages(context, request),
  ]);

  const storedExchange = findReplayableExchange(state, request);
  if (storedExchange) {
    return sendEventStream(response, heartbeatIntervalMs, async (sendEvent) => {
      createReplayEvents(state, storedExchange).forEach(sendEvent);
      sendEvent(
        await createEndEvent(request, {
          answer: storedExchange.answer,
          entitlement: state.entitlement,
        }),
      );
    });
  }

  const admitted = await authorizeRequest(context, request, state);
  // Cloud Run throttles the CPU once the response ends, so the commit happens within the stream.
  return sendEventStream(response, heartbeatIntervalMs, async (sendEvent) => {
    const committed = await answerRequest(context, admitted, earlierMessages, sendEvent);
    sendEvent(await createEndEvent(request, committed));
  });
};
