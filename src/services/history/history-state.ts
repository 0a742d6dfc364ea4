import type { StoreApi } from 'zustand/vanilla';

import type { CachedConversation } from '@/storage/history/history-records';
import type { HistorySnapshot } from '@/storage/history/history-repository';

export interface HistoryState extends HistorySnapshot {
  isLoaded: boolean;
  /** The cause of the last sync's failure, or null. */
  syncError: unknown;
  isStorageFull: boolean;
}

export type HistoryStore = StoreApi<HistoryState>;

export const INITIAL_HISTORY_STATE: HistoryState = {
  isLoaded: false,
  syncError: null,
  isStorageFull: false,
  conversations: new Map(),
  corruptConversationIds: [],
  pendingDeletionIds: [],
  projects: [],
  checkpoints: {},
  drafts: new Map(),
  lastChat: null,
};

type ConversationFields = Pick<HistoryState, 'conversations' | 'pendingDeletionIds'>;

/** Returns undefined for a conversation that the user has deleted, even while that can be undone. */
export function findConversation(
  { conversations, pendingDeletionIds }: ConversationFields,
  conversationId: string,
): CachedConversation | undefined {
  return pendingDeletionIds.includes(conversationId)
    ? undefined
    : conversations.get(conversationId);
}

/** Orders ISO 8601 timestamps. On Hermes, `localeCompare` would call native code for each pair. */
export function compareTimestamps(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Returns the conversations that the user has not deleted, newest first. */
export function listConversations({
  conversations,
  pendingDeletionIds,
}: ConversationFields): CachedConversation[] {
  return [...conversations.values()]
    .filter(({ id }) => !pendingDeletionIds.includes(id))
    .sort((first, second) => compareTimestamps(second.lastMessageAt, first.lastMessageAt));
}
