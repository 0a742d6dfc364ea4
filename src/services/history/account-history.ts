import { createHistoryRepository } from '@/storage/history/history-repository';

import type { CoreRuntime } from '../core-runtime';
import { createDeletionQueue, type DeletionQueue } from './deletion-queue';
import { createHistoryCache } from './history-cache';
import { getUnreadableConversationIds, pullChanges, type SyncContext } from './pull-changes';
import { createSearchIndex, type SearchIndex } from './search-index';
import { reportUnexpectedError } from '../crash-reports/crash-reporter';

/** Lives from sign-in to sign-out. Work that ends later reaches neither storage nor the next account. */
export interface AccountHistory extends SyncContext {
  deletions: DeletionQueue;
  searchIndex: SearchIndex;
  /** Does nothing while offline. It records a failure in `syncError` and does not reject. */
  synchronize: () => Promise<void>;
  close: () => Promise<void>;
}

export function createAccountHistory(core: CoreRuntime, uid: string): AccountHistory {
  const repository = createHistoryRepository(core.storage, uid);
  const cache = createHistoryCache(repository);
  const deletions = createDeletionQueue(core, cache);
  const context: SyncContext = { uid, cache, remote: core.services.remoteHistory };
  let lastSync = Promise.resolve();
  let isSyncQueued = false;
  let isClosed = false;

  async function runSync(): Promise<void> {
    isSyncQueued = false;
    if (isClosed || !core.connectivity.getState().isOnline) return;
    cache.store.setState({ syncError: null });
    try {
      await Promise.all([deletions.sendDueDeletions(), pullChanges(context)]);
    } catch (syncError) {
      reportUnexpectedError(core.services.crashReporter, syncError);
      cache.store.setState({ syncError });
    }
  }

  /** Calls during a sync share one further sync, which sees the changes that they announce. */
  function synchronize(): Promise<void> {
    if (!isSyncQueued) lastSync = lastSync.then(runSync);
    isSyncQueued = true;
    return lastSync;
  }

  cache.store.subscribe((state, previousState) => {
    if (state.conversations === previousState.conversations) return;
    const hasNewUnreadableConversation =
      getUnreadableConversationIds(state).length >
      getUnreadableConversationIds(previousState).length;
    if (hasNewUnreadableConversation) void synchronize();
  });

  return {
    ...context,
    deletions,
    searchIndex: createSearchIndex(cache.readMessages),
    synchronize,
    close() {
      isClosed = true;
      deletions.endUndoPeriods();
      return repository.close();
    },
  };
}
