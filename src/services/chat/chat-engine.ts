import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';

import type { Attachment } from '@contracts/attachments';
import { MAX_QUESTION_LENGTH } from '@contracts/chat';
import { AppError } from '@contracts/errors';
import { createExchange, type Exchange } from '@contracts/messages';

import type { CoreRuntime } from '../core-runtime';
import { type AnswerRun, startAnswerRun } from './answer-run';
import {
  type ChatState,
  type ChatStore,
  createEmptyChat,
  getChatPhase,
  type NewChatOptions,
} from './chat-state';
import { cancelAnswer } from './request-answer';
import type { HistoryService } from '../history/history-service';

/** The methods that send reject with an `AppError` when the question is refused. */
export interface ChatEngine {
  store: ChatStore;
  startNewChat: (options?: NewChatOptions) => void;
  setDraft: (draft: string) => void;
  /** Sends the draft, and puts it back if it is refused. */
  sendDraft: (attachments: Attachment[]) => Promise<void>;
  /** Sends a starter or follow-up question and leaves the draft alone. */
  sendQuestion: (text: string, attachments?: Attachment[]) => Promise<void>;
  retryLastAnswer: () => Promise<void>;
  stopAnswer: () => void;
}

export function createChatEngine(core: CoreRuntime, history: HistoryService): ChatEngine {
  const store = createStore<ChatState>(() => ({ ...createEmptyChat(), liveAnswer: null }));
  let run: AnswerRun | undefined;

  async function runExchange(exchange: Exchange): Promise<void> {
    if (exchange.question.text.length > MAX_QUESTION_LENGTH)
      throw new AppError('question_too_long');
    if (core.connectivity.getState().isOnline === false) throw new AppError('network_unavailable');
    if (store.getState().liveAnswer) throw new AppError('request_in_progress');
    run = startAnswerRun(core, history, store, exchange);
    await run.completion;
  }

  function sendQuestion(text: string, attachments: Attachment[] = []): Promise<void> {
    const fields = {
      conversationId: store.getState().conversationId,
      requestId: randomUUID(),
      questionId: randomUUID(),
      answerId: randomUUID(),
      text: text.trim(),
      language: core.settings.getUiLanguage(),
      attachments,
    };
    return runExchange(createExchange(fields, new Date()));
  }

  async function sendDraft(attachments: Attachment[]): Promise<void> {
    const { draft } = store.getState();
    store.setState({ draft: '' });
    try {
      await sendQuestion(draft, attachments);
    } catch (error) {
      store.setState((state) => ({ draft: [draft, state.draft].filter(Boolean).join('\n') }));
      throw error;
    }
  }

  async function retryLastAnswer(): Promise<void> {
    const { messages, liveAnswer } = store.getState();
    const [question, answer] = messages.slice(-2);
    if (!question || !answer || answer.id === liveAnswer?.id) return;
    // After a broken connection, the earlier request may still hold the lease.
    void cancelAnswer(core, answer.requestId);
    const fields = {
      ...question,
      requestId: randomUUID(),
      questionId: question.id,
      answerId: answer.id,
    };
    await runExchange(createExchange(fields, new Date(question.createdAt)));
  }

  function startNewChat(options?: NewChatOptions): void {
    const state = store.getState();
    if (state.isTemporary && getChatPhase(state) !== 'idle') run?.stop();
    store.setState(createEmptyChat(options));
  }

  core.session.subscribeToUid(() => {
    run?.stop();
    startNewChat();
  });

  return {
    store,
    startNewChat,
    setDraft: (draft) => store.setState({ draft }),
    sendDraft,
    sendQuestion,
    retryLastAnswer,
    stopAnswer: () => run?.stop(),
  };
}
