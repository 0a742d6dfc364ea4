import { QueryClient } from '@tanstack/react-query';

import type { KeyValueStore } from '@/storage/key-value-store';

import type { AppServices } from './app-services';
import { type AttachmentDrafts, createAttachmentDrafts } from './attachments/attachment-drafts';
import { createPurchaseService, type PurchaseService } from './billing/purchase-service';
import { type ChatEngine, createChatEngine } from './chat/chat-engine';
import { type CoreRuntime, createCoreRuntime } from './core-runtime';
import { reportUnexpectedError } from './crash-reports/crash-reporter';
import { createHistoryService, type HistoryService } from './history/history-service';
import { subscribeToSyncTriggers } from './sync-triggers';
import { createVoiceRuntime, type VoiceRuntime } from './voice/voice-runtime';

/** The app's state and logic outside React. Hooks reach it through `useRuntime`. */
export interface AppRuntime extends CoreRuntime {
  queryClient: QueryClient;
  history: HistoryService;
  chat: ChatEngine;
  attachments: AttachmentDrafts;
  purchases: PurchaseService;
  voice: VoiceRuntime;
}

/** Erases the personal data that the device holds outside the history cache. */
function subscribeToErasures(
  { session, settings, services }: CoreRuntime,
  history: HistoryService,
  queryClient: QueryClient,
): void {
  session.subscribeToUid((uid) => {
    if (uid) return;
    queryClient.clear();
    // The school of law reveals a religious belief and would shape the next account's answers.
    settings.updateSettings({ school: null }).catch(services.crashReporter.reportError);
  });

  // A shared export file holds every chat.
  session.subscribeToUid(() => services.fileSharing.deleteFiles());
  history.store.subscribe(({ conversations }, previousState) => {
    if (conversations.size < previousState.conversations.size) services.fileSharing.deleteFiles();
  });
}

export function createAppRuntime(services: AppServices, storage?: KeyValueStore): AppRuntime {
  const core = createCoreRuntime(services, storage);
  const history = createHistoryService(core);
  const chat = createChatEngine(core, history);
  const attachments = createAttachmentDrafts(core, chat);
  const purchases = createPurchaseService(core);
  const voice = createVoiceRuntime(core, chat, history);
  // The API client fails at once when offline, and each error state offers its own retry.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  subscribeToErasures(core, history, queryClient);
  subscribeToSyncTriggers(core, () => {
    core.session
      .refreshAccount()
      .catch((error: unknown) => reportUnexpectedError(services.crashReporter, error));
    void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
  });
  return { ...core, queryClient, history, chat, attachments, purchases, voice };
}
