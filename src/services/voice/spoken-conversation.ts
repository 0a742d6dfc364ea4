import type { ChatRequest } from '@contracts/chat';
import type { Message } from '@contracts/messages';
import type { SpeechSegment } from '@contracts/speech-text';

import { VoiceError } from './voice-error';
import { createEmptyChat } from '../chat/chat-state';
import { createChatRequest } from '../chat/create-chat-request';
import { createNextExchange } from '../chat/create-next-exchange';
import { type AnswerResult, cancelAnswer, requestAnswer } from '../chat/request-answer';
import type { CoreRuntime } from '../core-runtime';
import type { HistoryService } from '../history/history-service';

/** A chat of its own, so that the one on screen and its draft stay untouched. */
export interface SpokenConversation {
  /** Rejects unless the answer is complete, because half of a ruling can mislead. */
  requestSpokenAnswer: (text: string, signal: AbortSignal) => Promise<SpeechSegment>;
}

async function requestWithRecovery(
  core: CoreRuntime,
  request: ChatRequest,
  pendingAnswer: Message,
  signal: AbortSignal,
): Promise<AnswerResult> {
  const stopAnswer = (): void => void cancelAnswer(core, request.requestId);
  signal.addEventListener('abort', stopAnswer);
  try {
    const result = await requestAnswer(core, request, pendingAnswer);
    const isInterrupted = result.spokenText === undefined && !signal.aborted;
    // The same IDs replay the stored answer without a second charge.
    return isInterrupted ? await requestAnswer(core, request, pendingAnswer) : result;
  } finally {
    signal.removeEventListener('abort', stopAnswer);
  }
}

export function createSpokenConversation(
  core: CoreRuntime,
  history: HistoryService,
  isTemporary: boolean,
): SpokenConversation {
  const chat = createEmptyChat({ isTemporary });

  return {
    async requestSpokenAnswer(text, signal) {
      const language = core.settings.getUiLanguage();
      const exchange = createNextExchange(chat, { text, language, attachments: [] });
      const request = { ...createChatRequest(chat, exchange, core.settings), isSpoken: true };
      const { answer, spokenText } = await requestWithRecovery(
        core,
        request,
        exchange.answer,
        signal,
      );
      void history.synchronize();
      const isConnectionLost = answer.status === 'stopped' && spokenText === undefined;
      if (isConnectionLost) throw new VoiceError('network_unavailable');
      if (answer.status !== 'done' || !spokenText) throw new VoiceError('answer_failed');
      chat.messages.push(exchange.question, answer);
      return { text: spokenText, language: answer.language };
    },
  };
}
