import { createConversation, createPreview } from '@contracts/conversations';
import { type Exchange, mergeAnswers, type Message } from '@contracts/messages';

import type { CoreRuntime } from '../core-runtime';
import { type ChatStore, upsertMessages } from './chat-state';
import { createChatRequest } from './create-chat-request';
import { cancelAnswer, requestAnswer, type StartEvent } from './request-answer';
import type { HistoryService } from '../history/history-service';

export const RENDER_INTERVAL_MS = 50;

export interface AnswerRun {
  /** Rejects when the server refuses; the chat's messages are then as they were before. */
  completion: Promise<void>;
  /** Ends the answer at once, and resolves when the server has been asked to stop. */
  stop: () => Promise<void>;
  /** Ends the run without a request or a write, for an account that has signed out. */
  abandon: () => void;
}

/**
 * Runs one request for the open chat, and updates the store and the history cache as it proceeds.
 * `onSaved` is called when the exchange is first written to the cache.
 */
export function startAnswerRun(
  core: CoreRuntime,
  history: HistoryService,
  store: ChatStore,
  exchange: Exchange,
  onSaved?: () => void,
): AnswerRun {
  const chat = store.getState();
  const request = createChatRequest(chat, exchange, core.settings);
  const previousAnswer = chat.messages.find(({ id }) => id === request.answerId);
  let { question, answer } = exchange;
  let conversation =
    history.getConversation(chat.conversationId) ?? createConversation(question, chat.projectId);
  let renderTimer: ReturnType<typeof setTimeout> | undefined;
  let isLive = true;
  let isSaved = false;

  function updateMessages(getMessages: (messages: Message[]) => Message[]): void {
    const { conversationId, messages } = store.getState();
    if (conversationId === chat.conversationId) store.setState({ messages: getMessages(messages) });
  }

  function saveToHistory(savedAnswer: Message): void {
    if (chat.isTemporary) return;
    const preview = createPreview(savedAnswer.text) || conversation.preview;
    history.saveExchange({ ...conversation, preview }, { question, answer: savedAnswer });
    if (!isSaved) onSaved?.();
    isSaved = true;
  }

  function endLiveAnswer(): void {
    clearTimeout(renderTimer);
    if (isLive) store.setState({ liveAnswer: null });
    isLive = false;
  }

  function finishAnswer(finalAnswer: Message): void {
    const mergedAnswer = mergeAnswers(previousAnswer, finalAnswer);
    updateMessages((messages) => upsertMessages(messages, [question, mergedAnswer]));
    endLiveAnswer();
    saveToHistory(mergedAnswer);
  }

  function handleStart(event: StartEvent): void {
    if (!isLive) return;
    ({ question, answer } = event);
    conversation = event.conversation ?? conversation;
    // If the app is killed mid-stream, the cached answer must offer Retry.
    saveToHistory(mergeAnswers(previousAnswer, { ...answer, status: 'stopped' }));
  }

  function handleProgress(latestAnswer: Message): void {
    if (!isLive) return;
    const isFirstText = answer.text === '';
    answer = latestAnswer;
    if (isFirstText) store.setState({ liveAnswer: answer });
    renderTimer ??= setTimeout(() => {
      renderTimer = undefined;
      store.setState({ liveAnswer: answer });
    }, RENDER_INTERVAL_MS);
  }

  function revertExchange(messages: Message[]): Message[] {
    if (previousAnswer) return upsertMessages(messages, [previousAnswer]);
    return messages.filter(({ id }) => id !== question.id && id !== answer.id);
  }

  async function runRequest(): Promise<void> {
    try {
      const result = await requestAnswer(core, request, answer, {
        onStart: handleStart,
        onProgress: handleProgress,
      });
      // After Stop, the server's result still brings the charge, unless a retry has replaced the answer.
      const isLatestAttempt = store
        .getState()
        .messages.some(({ id, requestId }) => id === answer.id && requestId === request.requestId);
      if (isLive || isLatestAttempt) finishAnswer(result.answer);
    } catch (error) {
      if (!isLive) return;
      updateMessages(revertExchange);
      endLiveAnswer();
      throw error;
    } finally {
      if (!chat.isTemporary) void history.synchronize();
    }
  }

  store.setState({
    messages: upsertMessages(chat.messages, [question, answer]),
    liveAnswer: answer,
  });
  return {
    completion: runRequest(),
    abandon: endLiveAnswer,
    async stop() {
      if (!isLive) return;
      finishAnswer({ ...answer, status: 'stopped' });
      await cancelAnswer(core, request.requestId);
    },
  };
}
