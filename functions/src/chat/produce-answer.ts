import { applyContentEvent, type ContentEvent, type EarlierMessage } from '@contracts/chat';
import { createTitle } from '@contracts/conversations';
import type { TokenUsage } from '@contracts/credits';
import type { Message } from '@contracts/messages';

import type { AdmittedRequest } from './admit-request';
import { buildPrompt } from './build-prompt';
import type { EventSender } from './event-stream';
import { generateAnswer } from './generate-answer';
import { rewriteQuery } from './rewrite-query';
import { openCorpus } from '../corpus/corpus';
import type { UserContext } from '../http/authenticate';
import { createAnswerProcessor } from '../verification/answer-processor';

export interface ProducedAnswer {
  answer: Message;
  usage: TokenUsage;
  /** The model's title for the conversation; empty when it proposed none. */
  title: string;
  corpusVersion: string | null;
}

/** Rewrites the query, retrieves passages, and streams the model's verified output to `sendEvent`. */
export async function produceAnswer(
  context: UserContext,
  admitted: AdmittedRequest,
  earlierMessages: EarlierMessage[],
  cancelSignal: AbortSignal,
  sendEvent: EventSender,
): Promise<ProducedAnswer> {
  const corpus = openCorpus(context.corpusPath);
  const rewrite = await rewriteQuery(context, admitted.request.text, earlierMessages, cancelSignal);
  const prompt = buildPrompt(corpus, admitted, earlierMessages, rewrite);
  const { language, sources } = prompt;

  let answer: Message = { ...admitted.answer, language, status: 'streaming' };
  sendEvent({
    type: 'start',
    conversation: admitted.conversation,
    question: { ...admitted.question, language },
    answer,
  });

  function publishEvents(events: ContentEvent[]): void {
    answer = events.reduce(applyContentEvent, answer);
    events.forEach(sendEvent);
  }

  const processor = createAnswerProcessor({ corpus, sources, language });
  const { status, usage } = await generateAnswer(context, prompt, cancelSignal, (text) =>
    publishEvents(processor.pushText(text)),
  );
  publishEvents(processor.flush());

  const isUnexpectedlyEmpty = answer.text.trim() === '' && !cancelSignal.aborted;
  return {
    answer: { ...answer, status: isUnexpectedlyEmpty ? 'failed' : status },
    usage,
    title: createTitle(rewrite.title ?? ''),
    corpusVersion: corpus.version,
  };
}
