import { createStore } from 'zustand/vanilla';

import type { CachedConversation } from '@/storage/history/history-records';
import type { HistoryRepository } from '@/storage/history/history-repository';
import type { Conversation } from '@contracts/conversations';
import type { Exchange, Message } from '@contracts/messages';

import { type HistoryState, type HistoryStore, INITIAL_HISTORY_STATE } from './history-state';
import { createHistoryWriter, type HistoryWriter } from './history-writer';
import {
  type PageRange,
  readMessagePages,
  removeMessagePages,
  updateMessagePages,
} from './message-pages';

const UNCACHED_FIELDS = {
  messageCount: 0,
  savedAnswerCount: 0,
  revision: 0,
  isOnServer: false,
  isIncomplete: false,
};

/** One account's history on this device. Conversations are in memory; messages are read on demand. */
export interface HistoryCache extends Omit<HistoryWriter, 'setConversations'> {
  store: HistoryStore;
  load: () => Promise<void>;
  /** Returns the readable messages, oldest first, and sets `isIncomplete` if any is missing. */
  readMessages: (conversationId: string, range?: PageRange) => Promise<Message[]>;
  /** Applies the server's copies. A tombstone removes its conversation with its messages and draft. */
  applyConversations: (conversations: Conversation[]) => Promise<void>;
  /** Ignores the messages of a conversation that is not cached. */
  applyMessages: (messages: Message[]) => Promise<void>;
  updateConversation: (conversationId: string, fields: Partial<CachedConversation>) => void;
  removeConversations: (conversationIds: string[]) => Promise<void>;
  /** Saves an exchange that this device has sent. */
  saveExchange: (conversation: Conversation, exchange: Exchange) => void;
}

export function createHistoryCache(repository: HistoryRepository): HistoryCache {
  const store = createStore<HistoryState>(() => INITIAL_HISTORY_STATE);
  const { setConversations, ...writer } = createHistoryWriter(repository, store);
  /** Keeps an answer that ends after the deletion of its conversation from restoring it. */
  const removedIds = new Set<string>();
  let lastPageOperation: Promise<unknown> = Promise.resolve();

  /** Pages are read, merged and written back, so operations on them run one at a time. */
  function enqueuePageOperation<Result>(
    operation: () => Promise<Result> | Result,
  ): Promise<Result> {
    const result = lastPageOperation.then(operation, operation);
    lastPageOperation = result;
    return result;
  }

  function getCached(conversationId: string): CachedConversation | undefined {
    return store.getState().conversations.get(conversationId);
  }

  function updateConversation(conversationId: string, fields: Partial<CachedConversation>): void {
    const cached = getCached(conversationId);
    if (cached) setConversations([[conversationId, { ...cached, ...fields }]]);
  }

  async function writeMessages(messages: Message[]): Promise<void> {
    const conversationIds = new Set(messages.map(({ conversationId }) => conversationId));
    const conversations = [...conversationIds].flatMap((id) => getCached(id) ?? []);
    const results = await Promise.all(
      conversations.map(async (conversation) => {
        const ownMessages = messages.filter(
          ({ conversationId }) => conversationId === conversation.id,
        );
        return {
          conversation,
          ...(await updateMessagePages(repository, conversation, ownMessages)),
        };
      }),
    );
    setConversations(
      results.map(({ conversation, hasChanged, ...fields }) => {
        const latest = getCached(conversation.id) ?? conversation;
        const revision = latest.revision + (hasChanged ? 1 : 0);
        const isIncomplete = latest.isIncomplete || fields.isIncomplete;
        return [latest.id, { ...latest, ...fields, revision, isIncomplete }];
      }),
    );
  }

  function applyMessages(messages: Message[]): Promise<void> {
    return enqueuePageOperation(() => writeMessages(messages));
  }

  function removeConversations(conversationIds: string[]): Promise<void> {
    return enqueuePageOperation(() => {
      for (const conversationId of conversationIds) {
        const cached = getCached(conversationId);
        if (cached) removeMessagePages(repository, cached);
        // A corrupt record is in storage but not in memory.
        else repository.setRecord(['conversation', conversationId], null);
        removedIds.add(conversationId);
        writer.saveDraft(conversationId, '');
      }
      setConversations(conversationIds.map((conversationId) => [conversationId, null]));
    });
  }

  return {
    ...writer,
    store,
    applyMessages,
    updateConversation,
    removeConversations,
    flush: () => enqueuePageOperation(writer.flush),
    async load() {
      // Unreadable storage is an empty cache, which the next sync fills.
      const snapshot = await repository.readSnapshot().catch(() => INITIAL_HISTORY_STATE);
      store.setState(({ conversations, drafts }) => ({
        ...snapshot,
        conversations: new Map([...snapshot.conversations, ...conversations]),
        drafts: new Map([...snapshot.drafts, ...drafts]),
        isLoaded: true,
      }));
    },
    readMessages: (conversationId, range) =>
      enqueuePageOperation(async () => {
        const cached = getCached(conversationId);
        if (!cached) return [];
        const { pages, isIncomplete } = await readMessagePages(repository, cached, range);
        if (isIncomplete) updateConversation(conversationId, { isIncomplete });
        return pages.flat();
      }),
    async applyConversations(conversations) {
      setConversations(
        conversations
          .filter(({ id, deletedAt }) => !deletedAt && !removedIds.has(id))
          .map((conversation) => [
            conversation.id,
            {
              ...UNCACHED_FIELDS,
              ...getCached(conversation.id),
              ...conversation,
              isOnServer: true,
            },
          ]),
      );
      await removeConversations(
        conversations.filter(({ deletedAt }) => deletedAt).map(({ id }) => id),
      );
    },
    saveExchange(conversation, { question, answer }) {
      const { id, preview } = conversation;
      if (removedIds.has(id)) return;
      // The cached title and project may have changed while the answer streamed.
      const cached = getCached(id) ?? { ...UNCACHED_FIELDS, ...conversation };
      // The write is queued first, so that whoever reacts to the new revision reads its result.
      void applyMessages([question, answer]);
      setConversations([
        [
          id,
          { ...cached, preview, lastMessageAt: answer.createdAt, revision: cached.revision + 1 },
        ],
      ]);
    },
  };
}
