import { useStore } from 'zustand';

import { type DateGroup, groupByDate } from '@/services/history/date-groups';
import {
  findConversation,
  type HistoryState,
  listConversations,
} from '@/services/history/history-state';
import type { CachedConversation } from '@/storage/history/history-records';

import { useCurrentTime } from '../use-current-time';
import { useRuntime } from '../use-runtime';

export function useHistoryState<Value>(selectValue: (state: HistoryState) => Value): Value {
  return useStore(useRuntime().history.store, selectValue);
}

export function useConversation(conversationId: string): CachedConversation | undefined {
  return useHistoryState((state) => findConversation(state, conversationId));
}

/** Returns every conversation, newest first. */
export function useSortedConversations(): CachedConversation[] {
  const conversations = useHistoryState((state) => state.conversations);
  const pendingDeletionIds = useHistoryState((state) => state.pendingDeletionIds);
  return listConversations({ conversations, pendingDeletionIds });
}

export function useDateGroups(
  conversations: CachedConversation[],
): DateGroup<CachedConversation>[] {
  const now = useCurrentTime();
  return groupByDate(conversations, now);
}
