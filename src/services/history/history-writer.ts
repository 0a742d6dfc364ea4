import { replaceEqualDeep } from '@tanstack/react-query';

import type { CachedConversation, Checkpoints, LastChat } from '@/storage/history/history-records';
import type { HistoryRepository } from '@/storage/history/history-repository';
import type { Project } from '@contracts/projects';

import { compareTimestamps, type HistoryStore } from './history-state';

/** iOS rewrites the file that holds all small records at each write, so not every keystroke is flushed. */
const DRAFT_FLUSH_INTERVAL_MS = 1_000;

/** Changes the in-memory state and its stored records together. */
export interface HistoryWriter {
  /** Resolves to false if storage refused a write. */
  flush: () => Promise<boolean>;
  /** A null conversation is removed. */
  setConversations: (updates: [conversationId: string, CachedConversation | null][]) => void;
  /** A tombstone removes its project. */
  applyProjects: (changedProjects: Project[]) => void;
  setIsDeletionPending: (conversationId: string, isPending: boolean) => void;
  saveCheckpoints: (updates: Checkpoints) => Promise<void>;
  saveDraft: (conversationId: string, draft: string) => void;
  saveLastChat: (lastChat: LastChat | null) => void;
}

export function createHistoryWriter(
  repository: HistoryRepository,
  store: HistoryStore,
): HistoryWriter {
  let lastFlushTime = 0;

  async function flush(): Promise<boolean> {
    lastFlushTime = Date.now();
    const isStored = await repository.flush();
    store.setState({ isStorageFull: !isStored });
    return isStored;
  }

  return {
    flush,
    setConversations(updates) {
      const conversations = new Map(store.getState().conversations);
      const changes = updates.filter(([conversationId, conversation]) => {
        const current = conversations.get(conversationId) ?? null;
        return replaceEqualDeep(current, conversation) !== current;
      });
      if (changes.length === 0) return;
      for (const [conversationId, conversation] of changes) {
        if (conversation) conversations.set(conversationId, conversation);
        else conversations.delete(conversationId);
        repository.setRecord(['conversation', conversationId], conversation);
      }
      store.setState({ conversations });
      void flush();
    },
    applyProjects(changedProjects) {
      const allProjects = [...store.getState().projects, ...changedProjects];
      const projects = [...new Map(allProjects.map((project) => [project.id, project])).values()]
        .filter(({ deletedAt }) => !deletedAt)
        .sort((first, second) => compareTimestamps(second.createdAt, first.createdAt));
      repository.setRecord(['projects'], projects);
      store.setState({ projects });
      void flush();
    },
    setIsDeletionPending(conversationId, isPending) {
      const otherIds = store.getState().pendingDeletionIds.filter((id) => id !== conversationId);
      const pendingDeletionIds = isPending ? [...otherIds, conversationId] : otherIds;
      repository.setRecord(['pendingDeletionIds'], pendingDeletionIds);
      store.setState({ pendingDeletionIds });
      void flush();
    },
    async saveCheckpoints(updates) {
      const checkpoints = { ...store.getState().checkpoints, ...updates };
      store.setState({ checkpoints });
      // A checkpoint that is stored before its documents would hide them from every later sync.
      if (!(await flush())) return;
      repository.setRecord(['checkpoints'], checkpoints);
      await flush();
    },
    saveDraft(conversationId, draft) {
      const drafts = new Map(store.getState().drafts);
      if (draft === (drafts.get(conversationId) ?? '')) return;
      if (draft) drafts.set(conversationId, draft);
      else drafts.delete(conversationId);
      repository.setRecord(['draft', conversationId], draft || null);
      store.setState({ drafts });
      if (!draft || Date.now() - lastFlushTime >= DRAFT_FLUSH_INTERVAL_MS) void flush();
    },
    saveLastChat(lastChat) {
      repository.setRecord(['lastChat'], lastChat);
      void flush();
    },
  };
}
