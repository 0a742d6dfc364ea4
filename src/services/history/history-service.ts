import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { CachedConversation } from '@/storage/history/history-records';
import { eraseHistory } from '@/storage/history/history-repository';
import { AppError } from '@contracts/errors';

import type { CoreRuntime } from '../core-runtime';
import { subscribeToSyncTriggers } from '../sync-triggers';
import { type AccountHistory, createAccountHistory } from './account-history';
import { createHistoryActions, type HistoryActions } from './history-actions';
import type { HistoryCache } from './history-cache';
import {
  findConversation,
  type HistoryState,
  type HistoryStore,
  INITIAL_HISTORY_STATE,
} from './history-state';
import type { SearchIndex } from './search-index';

/** The history of the signed-in account. While signed out it is empty and stores nothing. */
export interface HistoryService
  extends
    HistoryActions,
    SearchIndex,
    Pick<AccountHistory, 'synchronize'>,
    Pick<HistoryCache, 'readMessages' | 'saveExchange' | 'saveDraft' | 'saveLastChat'> {
  store: HistoryStore;
  getConversation: (conversationId: string) => CachedConversation | undefined;
  getDraft: (conversationId: string) => string;
  /** Stores the draft and the open chat and sends pending deletions. Await it before a reload or a sign-out. */
  flushWrites: () => Promise<void>;
}

export function createHistoryService(core: CoreRuntime): HistoryService {
  const store = createStore<HistoryState>(() => INITIAL_HISTORY_STATE);
  /** Undefined until the stored session has been read; null while signed out. */
  let account: AccountHistory | null | undefined;
  let unsubscribeFromCache: (() => void) | undefined;
  let lastAccountSwitch: Promise<unknown> = Promise.resolve();

  function switchAccount(uid: string | null): void {
    const closing = account?.close();
    const nextAccount = uid ? createAccountHistory(core, uid) : null;
    account = nextAccount;
    unsubscribeFromCache?.();
    unsubscribeFromCache = nextAccount?.cache.store.subscribe((state) => store.setState(state));
    store.setState(INITIAL_HISTORY_STATE);
    // This also runs at launch, which completes an erasure that was interrupted.
    lastAccountSwitch = Promise.all([lastAccountSwitch, closing])
      .then(() => eraseHistory(core.storage, uid))
      .catch(core.services.crashReporter.reportError)
      .then(nextAccount?.cache.load);
  }

  function getAccount(): AccountHistory {
    if (!account) throw new AppError('unauthenticated', 'History requires a signed-in account');
    return account;
  }

  async function synchronize(): Promise<void> {
    await lastAccountSwitch;
    await account?.synchronize();
  }

  core.session.store.subscribe(({ session }) => {
    if (account === undefined || session?.uid !== account?.uid) switchAccount(session?.uid ?? null);
  });
  subscribeToSyncTriggers(core, () => void synchronize());
  AppState.addEventListener('change', () => void account?.cache.flush());

  return {
    ...createHistoryActions(core, getAccount),
    store,
    synchronize,
    getConversation: (conversationId) => findConversation(store.getState(), conversationId),
    getDraft: (conversationId) => store.getState().drafts.get(conversationId) ?? '',
    readMessages: async (conversationId, range) =>
      account?.cache.readMessages(conversationId, range) ?? [],
    saveExchange: (conversation, exchange) => account?.cache.saveExchange(conversation, exchange),
    saveDraft: (conversationId, draft) => account?.cache.saveDraft(conversationId, draft),
    saveLastChat: (lastChat) => account?.cache.saveLastChat(lastChat),
    indexNextBatch: async (conversations) =>
      account?.searchIndex.indexNextBatch(conversations) ?? true,
    search: (conversations, terms) => account?.searchIndex.search(conversations, terms) ?? [],
    async flushWrites() {
      await lastAccountSwitch;
      account?.deletions.endUndoPeriods();
      await account?.deletions.sendDueDeletions();
      await account?.cache.flush();
    },
  };
}
