import { DELETE_CONVERSATION } from '@contracts/conversations';

import type { CoreRuntime } from '../core-runtime';
import type { HistoryCache } from './history-cache';
import { reportUnexpectedError } from '../crash-reports/crash-reporter';

/** A deletion hides its conversation at once, and stays stored until the server has confirmed it. */
export interface DeletionQueue {
  /** Returns a function that undoes the deletion during the next `undoDurationMs`. */
  scheduleDeletion: (conversationId: string, undoDurationMs: number) => () => void;
  /** Sends the deletions that can no longer be undone. One that fails stays queued. */
  sendDueDeletions: () => Promise<void>;
  endUndoPeriods: () => void;
}

export function createDeletionQueue(
  { api, services }: CoreRuntime,
  cache: HistoryCache,
): DeletionQueue {
  const undoTimers = new Map<string, ReturnType<typeof setTimeout>>();

  function endUndoPeriod(conversationId: string): void {
    clearTimeout(undoTimers.get(conversationId));
    undoTimers.delete(conversationId);
  }

  async function sendDeletion(conversationId: string): Promise<void> {
    endUndoPeriod(conversationId);
    try {
      await api.callEndpoint(DELETE_CONVERSATION, { conversationId });
      await cache.removeConversations([conversationId]);
      cache.setIsDeletionPending(conversationId, false);
    } catch (error) {
      reportUnexpectedError(services.crashReporter, error);
    }
  }

  return {
    scheduleDeletion(conversationId, undoDurationMs) {
      endUndoPeriod(conversationId);
      undoTimers.set(
        conversationId,
        setTimeout(() => void sendDeletion(conversationId), undoDurationMs),
      );
      cache.setIsDeletionPending(conversationId, true);
      return () => {
        if (!undoTimers.has(conversationId)) return;
        endUndoPeriod(conversationId);
        cache.setIsDeletionPending(conversationId, false);
      };
    },
    async sendDueDeletions() {
      const dueIds = cache.store.getState().pendingDeletionIds.filter((id) => !undoTimers.has(id));
      await Promise.all(dueIds.map(sendDeletion));
    },
    endUndoPeriods: () => [...undoTimers.keys()].forEach(endUndoPeriod),
  };
}
