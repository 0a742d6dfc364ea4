import { type FinishReason, type LanguageModelUsage, streamText } from 'ai';

import type { TokenUsage } from '@contracts/credits';
import type { FinalStatus } from '@contracts/messages';

import type { FunctionDependencies } from '../dependencies';
import { logError } from '../log-error';
import type { AnswerPrompt } from './build-prompt';
import { countTokens } from '../models/count-tokens';
import { loadLanguageModel } from '../models/load-language-model';

interface Generation {
  status: FinalStatus;
  usage: TokenUsage;
}

interface ModelFinish {
  finishReason: FinishReason;
  totalUsage: LanguageModelUsage;
}

function getStatus(finish: ModelFinish | null, isCancelled: boolean): FinalStatus {
  if (finish?.finishReason === 'stop') return 'done';
  return isCancelled || finish?.finishReason === 'length' ? 'stopped' : 'failed';
}

/** A provider reports no usage after an abort, and its input count includes separately charged files. */
function getUsage(
  prompt: AnswerPrompt,
  outputText: string,
  finish: ModelFinish | null,
): TokenUsage {
  const reportedInputTokens = prompt.hasSeparatelyChargedInput
    ? undefined
    : finish?.totalUsage.inputTokens;
  return {
    inputTokens:
      reportedInputTokens ?? countTokens(prompt.chargedInputText) + prompt.chargedImageTokens,
    outputTokens: finish?.totalUsage.outputTokens ?? countTokens(outputText),
  };
}

/** Streams the model's raw output to `onText`. A provider error, stall or truncation yields `failed`. */
export async function generateAnswer(
  { models, chatTimeouts }: FunctionDependencies,
  prompt: AnswerPrompt,
  cancelSignal: AbortSignal,
  onText: (text: string) => void,
): Promise<Generation> {
  const timeoutController = new AbortController();
  const idleTimer = setTimeout(() => timeoutController.abort(), chatTimeouts.modelIdleMs);
  const deadlineTimer = setTimeout(() => timeoutController.abort(), chatTimeouts.modelDeadlineMs);
  let outputText = '';
  let finish: ModelFinish | null = null;
  try {
    const { fullStream } = streamText({
      model: await loadLanguageModel(models.answer),
      system: prompt.system,
      messages: prompt.messages,
      maxOutputTokens: prompt.maxOutputTokens,
      abortSignal: AbortSignal.any([cancelSignal, timeoutController.signal]),
      // The default handler prints the error, which contains the question.
      onError: () => {},
    });
    for await (const part of fullStream) {
      idleTimer.refresh();
      if (part.type === 'error') throw part.error;
      if (part.type === 'finish') finish = part;
      if (part.type === 'text-delta') {
        outputText += part.text;
        onText(part.text);
      }
    }
    timeoutController.signal.throwIfAborted();
  } catch (error) {
    if (!cancelSignal.aborted) logError('Answer generation failed', error);
  } finally {
    clearTimeout(idleTimer);
    clearTimeout(deadlineTimer);
  }
  return {
    status: getStatus(finish, cancelSignal.aborted),
    usage: getUsage(prompt, outputText, finish),
  };
}
