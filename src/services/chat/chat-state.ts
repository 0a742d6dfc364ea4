import { randomUUID } from 'expo-crypto';
import type { StoreApi } from 'zustand/vanilla';

import type { Message } from '@contracts/messages';

/** The chat on screen. */
export interface OpenChat {
  conversationId: string;
  projectId: string | null;
  isTemporary: boolean;
  messages: Message[];
  draft: string;
}

/** How much of the open chat is loaded, and where it was opened. */
export interface TranscriptState {
  isLoading: boolean;
  /** Why a conversation without cached messages could not be downloaded, or null. */
  loadError: unknown;
  /** The oldest page of the history cache that `messages` includes. */
  firstPageIndex: number;
  /** The search result or saved answer at which the chat was opened. */
  focusedMessageId: string | null;
  /** This new chat took over from one that another device deleted. */
  replacesDeletedChat: boolean;
}

export const INITIAL_TRANSCRIPT_STATE: TranscriptState = {
  isLoading: false,
  loadError: null,
  firstPageIndex: 0,
  focusedMessageId: null,
  replacesDeletedChat: false,
};

export interface ChatState extends OpenChat, TranscriptState {
  /**
   * The answer in progress, which may belong to another chat. It is kept out of `messages` so that
   * a stream renders one row only.
   */
  liveAnswer: Message | null;
}

export type ChatStore = StoreApi<ChatState>;

export type NewChatOptions = Partial<Pick<OpenChat, 'projectId' | 'isTemporary'>>;

export function createEmptyChat({
  projectId = null,
  isTemporary = false,
}: NewChatOptions = {}): OpenChat {
  return { conversationId: randomUUID(), projectId, isTemporary, messages: [], draft: '' };
}

/** Returns true for a new chat that holds nothing of the user's. */
export function isChatBlank({ isTemporary, isLoading, messages, draft }: ChatState): boolean {
  return !isTemporary && !isLoading && messages.length === 0 && draft === '';
}

export function getLastQuestionText({ messages }: OpenChat): string {
  return messages.at(-2)?.text ?? '';
}

export type ChatPhase = 'idle' | 'asking' | 'streaming';

export function getChatPhase({ liveAnswer, conversationId }: ChatState): ChatPhase {
  if (liveAnswer?.conversationId !== conversationId) return 'idle';
  return liveAnswer.text === '' ? 'asking' : 'streaming';
}

/** Such an answer is stored nowhere, so leaving its chat stops it. */
export function hasTemporaryLiveAnswer(state: ChatState): boolean {
  return state.isTemporary && getChatPhase(state) !== 'idle';
}

/** Replaces each of `updates` by ID, or appends it. */
export function upsertMessages(messages: Message[], updates: Message[]): Message[] {
  return [...new Map([...messages, ...updates].map((message) => [message.id, message])).values()];
}
