import { getPageCount, type LastChat } from '@/storage/history/history-records';

import {
  type ChatStore,
  createEmptyChat,
  hasTemporaryLiveAnswer,
  INITIAL_TRANSCRIPT_STATE,
  isChatBlank,
  type NewChatOptions,
  type OpenChat,
  type TranscriptState,
} from './chat-state';
import { createTranscriptLoader } from './transcript-loader';
import type { HistoryService } from '../history/history-service';
import { findConversation, type HistoryState } from '../history/history-state';

/** The last page may hold a single exchange. */
const INITIAL_PAGE_COUNT = 2;

/** Decides which chat is open, and applies the history's changes to it. */
export interface ChatNavigation {
  /** Unless it is temporary, the new chat resumes the draft of a chat that was never sent. */
  startNewChat: (options?: NewChatOptions) => void;
  /** Opens at `messageId`, or else at the newest message. */
  openConversation: (conversationId: string, messageId?: string) => Promise<void>;
  loadEarlierMessages: () => Promise<void>;
  toggleTemporaryChat: () => void;
  /** Moves the draft of the open chat, which the server has deleted, into a new chat. */
  replaceDeletedChat: () => void;
}

export function createChatNavigation(
  history: HistoryService,
  store: ChatStore,
  stopAnswer: () => void,
): ChatNavigation {
  const loadTranscript = createTranscriptLoader(history, store);

  function saveLastChat({ conversationId, projectId, isTemporary }: OpenChat): void {
    history.saveLastChat(isTemporary ? null : { conversationId, projectId });
  }

  function showChat(fields: Partial<OpenChat & TranscriptState>): void {
    if (hasTemporaryLiveAnswer(store.getState())) stopAnswer();
    const draft = fields.conversationId ? history.getDraft(fields.conversationId) : '';
    store.setState({ ...createEmptyChat(), ...INITIAL_TRANSCRIPT_STATE, draft, ...fields });
    saveLastChat(store.getState());
  }

  function startNewChat({ projectId = null, isTemporary = false }: NewChatOptions = {}): void {
    const { drafts, conversations } = history.store.getState();
    const sendingId = store.getState().liveAnswer?.conversationId;
    const unsentId = [...drafts.keys()].find((id) => !conversations.has(id) && id !== sendingId);
    showChat(
      unsentId && !isTemporary
        ? { conversationId: unsentId, projectId }
        : { projectId, isTemporary },
    );
  }

  async function openConversation(conversationId: string, messageId?: string): Promise<void> {
    const conversation = history.getConversation(conversationId);
    const chat = store.getState();
    const isShown = chat.conversationId === conversationId && chat.messages.length > 0;
    if (!conversation || (isShown && !messageId)) return;
    showChat({
      conversationId,
      projectId: conversation.projectId,
      isLoading: true,
      firstPageIndex: messageId ? 0 : Math.max(0, getPageCount(conversation) - INITIAL_PAGE_COUNT),
      focusedMessageId: messageId ?? null,
    });
    await loadTranscript();
  }

  async function loadEarlierMessages(): Promise<void> {
    const { firstPageIndex } = store.getState();
    if (firstPageIndex === 0) return;
    store.setState({ firstPageIndex: firstPageIndex - 1 });
    await loadTranscript();
  }

  function toggleTemporaryChat(): void {
    const { conversationId, isTemporary, messages, draft } = store.getState();
    if (isTemporary) return startNewChat();
    if (messages.length > 0 || history.getConversation(conversationId))
      return showChat({ isTemporary: true });
    // The user has decided that the question being typed must not be stored.
    history.saveDraft(conversationId, '');
    showChat({ isTemporary: true, draft });
  }

  function replaceDeletedChat(): void {
    const { conversationId, draft } = store.getState();
    history.saveDraft(conversationId, '');
    showChat({ draft, replacesDeletedChat: true });
    history.saveDraft(store.getState().conversationId, draft);
  }

  function restoreLastChat(lastChat: LastChat | null): void {
    if (!lastChat || !isChatBlank(store.getState())) saveLastChat(store.getState());
    else if (history.getConversation(lastChat.conversationId))
      void openConversation(lastChat.conversationId);
    else startNewChat({ projectId: lastChat.projectId });
  }

  function applyHistoryChange(state: HistoryState, previousState: HistoryState): void {
    const { conversationId, projectId } = store.getState();
    const conversation = findConversation(state, conversationId);
    const previousConversation = findConversation(previousState, conversationId);
    if (conversation) {
      if (conversation.projectId !== projectId)
        store.setState({ projectId: conversation.projectId });
      if (conversation.revision !== previousConversation?.revision) void loadTranscript();
    } else if (previousConversation) {
      if (state.pendingDeletionIds.includes(conversationId)) startNewChat();
      else replaceDeletedChat();
    } else if (projectId && !state.projects.some(({ id }) => id === projectId)) {
      store.setState({ projectId: null });
    }
  }

  history.store.subscribe((state, previousState) => {
    if (!state.isLoaded) return;
    if (previousState.isLoaded) applyHistoryChange(state, previousState);
    else restoreLastChat(state.lastChat);
  });

  return {
    startNewChat,
    openConversation,
    loadEarlierMessages,
    toggleTemporaryChat,
    replaceDeletedChat,
  };
}
