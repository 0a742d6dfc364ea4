import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';

import type { Attachment } from '@contracts/attachments';
import { MAX_QUESTION_LENGTH } from '@contracts/chat';
import { AppError, getErrorCode } from '@contracts/errors';
import { createExchange, type Exchange } from '@contracts/messages';

import type { CoreRuntime } from '../core-runtime';
import { type AnswerRun, startAnswerRun } from './answer-run';
import { type ChatNavigation, createChatNavigation } from './chat-navigation';
import {
  type ChatState,
  type ChatStore,
  createEmptyChat,
  hasTemporaryLiveAnswer,
  INITIAL_TRANSCRIPT_STATE,
  isChatBlank,
  type OpenChat,
} from './chat-state';
import { createNextExchange } from './create-next-exchange';
import { cancelAnswer } from './request-answer';
import type { HistoryService } from '../history/history-service';

/** The methods that send reject with an `AppError` when the question is refused. */
export interface ChatEngine extends Omit<ChatNavigation, 'replaceDeletedChat'> {
  store: ChatStore;
  setDraft: (draft: string) => void;
  /** Sends the draft, and puts it back if it is refused. */
  sendDraft: (attachments: Attachment[]) => Promise<void>;
  /** Sends a starter or follow-up question and leaves the draft alone. */
  sendQuestion: (text: string, attachments?: Attachment[]) => Promise<void>;
  retryLastAnswer: () => Promise<void>;
  stopAnswer: () => void;
}

interface SendListeners {
  onSaved?: () => void;
  onRefused?: () => void;
}

export function createChatEngine(core: CoreRuntime, history: HistoryService): ChatEngine {
  const store = createStore<ChatState>(() => ({
    ...createEmptyChat(),
    ...INITIAL_TRANSCRIPT_STATE,
    liveAnswer: null,
  }));
  const { replaceDeletedChat, ...navigation } = createChatNavigation(history, store, stopAnswer);
  let run: AnswerRun | undefined;

  function stopAnswer(): void {
    void run?.stop();
  }

  /** Changes the draft of `chat`, which may no longer be the open one. */
  function updateDraft(
    { conversationId, isTemporary }: OpenChat,
    getDraft: (currentDraft: string) => string,
  ): void {
    const isOpen = conversationId === store.getState().conversationId;
    const draft = getDraft(isOpen ? store.getState().draft : history.getDraft(conversationId));
    if (isOpen) store.setState({ draft });
    if (!isTemporary) history.saveDraft(conversationId, draft);
  }

  async function runExchange(
    exchange: Exchange,
    { onSaved, onRefused }: SendListeners = {},
  ): Promise<void> {
    const { text, conversationId } = exchange.question;
    try {
      if (text.length > MAX_QUESTION_LENGTH) throw new AppError('question_too_long');
      if (core.isOffline()) throw new AppError('network_unavailable');
      if (store.getState().liveAnswer) throw new AppError('request_in_progress');
      run = startAnswerRun(core, history, store, exchange, onSaved);
      await run.completion;
    } catch (error) {
      onRefused?.();
      const isOpen = conversationId === store.getState().conversationId;
      if (isOpen && getErrorCode(error) === 'conversation_deleted') replaceDeletedChat();
      throw error;
    }
  }

  function sendQuestion(
    text: string,
    attachments: Attachment[] = [],
    listeners?: SendListeners,
  ): Promise<void> {
    const question = { text, attachments, language: core.settings.getUiLanguage() };
    return runExchange(createNextExchange(store.getState(), question), listeners);
  }

  function sendDraft(attachments: Attachment[]): Promise<void> {
    const chat = store.getState();
    const removeSentText = (draft: string): string => (draft === chat.draft ? '' : draft);
    // The stored draft remains until the history has the question, in case the app is killed.
    store.setState({ draft: '' });
    return sendQuestion(chat.draft, attachments, {
      onSaved: () => updateDraft(chat, removeSentText),
      onRefused() {
        updateDraft(chat, (draft) =>
          [chat.draft, removeSentText(draft)].filter(Boolean).join('\n'),
        );
        const isUnsentChat = !chat.isTemporary && !history.getConversation(chat.conversationId);
        if (isUnsentChat && isChatBlank(store.getState())) navigation.startNewChat(chat);
      },
    });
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

  core.session.addSignOutTask(async () => {
    if (hasTemporaryLiveAnswer(store.getState())) await run?.stop();
  });
  core.session.subscribeToUid(() => {
    run?.abandon();
    store.setState({ ...createEmptyChat(), ...INITIAL_TRANSCRIPT_STATE });
  });
  history.store.subscribe(({ pendingDeletionIds }) => {
    const { liveAnswer } = store.getState();
    if (liveAnswer && pendingDeletionIds.includes(liveAnswer.conversationId)) stopAnswer();
  });

  return {
    ...navigation,
    store,
    setDraft: (draft) => updateDraft(store.getState(), () => draft),
    sendDraft,
    sendQuestion,
    retryLastAnswer,
    stopAnswer,
  };
}
