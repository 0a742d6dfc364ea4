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

export interface ChatState extends OpenChat {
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

export type ChatPhase = 'idle' | 'asking' | 'streaming';

export function getChatPhase({ liveAnswer, conversationId }: ChatState): ChatPhase {
  if (liveAnswer?.conversationId !== conversationId) return 'idle';
  return liveAnswer.text === '' ? 'asking' : 'streaming';
}

/** Replaces each of `updates` by ID, or appends it. */
export function upsertMessages(messages: Message[], updates: Message[]): Message[] {
  return [...new Map([...messages, ...updates].map((message) => [message.id, message])).values()];
}
