import type { Message } from '@contracts/messages';

import type { ChatStore } from './chat-state';
import type { HistoryService } from '../history/history-service';
import { mergeMessages } from '../history/merge-messages';

/** Returns a function that merges the cached pages from `firstPageIndex` on into the open chat. */
export function createTranscriptLoader(
  history: HistoryService,
  store: ChatStore,
): () => Promise<void> {
  let latestLoadId = 0;

  async function readMessages(conversationId: string, start: number): Promise<Message[]> {
    const cachedMessages = await history.readMessages(conversationId, { start });
    if (cachedMessages.length > 0) return cachedMessages;
    await history.downloadConversation(conversationId);
    return history.readMessages(conversationId, { start });
  }

  return async function loadTranscript() {
    latestLoadId += 1;
    const loadId = latestLoadId;
    const { conversationId, firstPageIndex } = store.getState();
    const isCurrent = (): boolean =>
      loadId === latestLoadId && conversationId === store.getState().conversationId;
    try {
      const loadedMessages = await readMessages(conversationId, firstPageIndex);
      if (!isCurrent()) return;
      const messages = mergeMessages(store.getState().messages, loadedMessages);
      store.setState({ messages, isLoading: false, loadError: null });
    } catch (loadError) {
      if (isCurrent()) store.setState({ isLoading: false, loadError });
    }
  };
}
