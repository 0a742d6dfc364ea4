import { useStore } from 'zustand';

import type { ChatEngine } from '@/services/chat/chat-engine';
import { type ChatPhase, type ChatState, getChatPhase } from '@/services/chat/chat-state';

import { useRuntime } from '../use-runtime';

export function useChatState<Value>(selectValue: (state: ChatState) => Value): Value {
  return useStore(useRuntime().chat.store, selectValue);
}

export function useChatPhase(): ChatPhase {
  return useChatState(getChatPhase);
}

export function useDraft(): [draft: string, setDraft: (draft: string) => void] {
  return [useChatState((state) => state.draft), useRuntime().chat.setDraft];
}

export function useChatNavigation(): Pick<
  ChatEngine,
  'startNewChat' | 'openConversation' | 'loadEarlierMessages' | 'toggleTemporaryChat'
> {
  return useRuntime().chat;
}
