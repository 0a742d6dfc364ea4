import type { Conversation } from '@contracts/conversations';
import type { Exchange } from '@contracts/messages';

import type { CoreRuntime } from '../core-runtime';

export interface HistoryService {
  getConversation: (conversationId: string) => Conversation | undefined;
  saveExchange: (conversation: Conversation, exchange: Exchange) => void;
  synchronize: () => void;
  /** Resolves when the draft and the open chat are stored. It is awaited before a direction change reloads the app. */
  flushWrites: () => Promise<void>;
}

// SEAM
export function createHistoryService(_core: CoreRuntime): HistoryService {
  return {
    getConversation: () => undefined,
    saveExchange: () => {},
    synchronize: () => {},
    flushWrites: async () => {},
  };
}
