import type { Cursor } from '@/storage/history/history-records';
import type { Message } from '@contracts/messages';

import type { HistoryCache } from './history-cache';
import type { HistoryState } from './history-state';
import {
  CHANGE_PAGE_SIZE,
  type CollectionName,
  type RemoteHistory,
  type SyncedDocuments,
} from './remote-history';

/**
 * A write can become visible after one with the same or a later `updatedAt`. The sync that follows
 * any change therefore reads this much of the past again.
 */
const OVERLAP_SECONDS = 2;

export interface SyncContext {
  uid: string;
  cache: HistoryCache;
  remote: RemoteHistory;
}

function isSameCursor(first: Cursor | null, second: Cursor | null): boolean {
  return (
    first?.documentId === second?.documentId &&
    first?.seconds === second?.seconds &&
    first?.nanoseconds === second?.nanoseconds
  );
}

async function pullCollection<Name extends CollectionName>(
  { uid, cache, remote }: SyncContext,
  collectionName: Name,
  applyDocuments: (documents: SyncedDocuments[Name][]) => Promise<void> | void,
): Promise<void> {
  const { cursor: initialCursor = null, isConfirmed } =
    cache.store.getState().checkpoints[collectionName] ?? {};
  let cursor = initialCursor;
  let pageStart =
    cursor && !isConfirmed ? { ...cursor, seconds: cursor.seconds - OVERLAP_SECONDS } : cursor;
  for (;;) {
    const changes = await remote.readChanges(uid, collectionName, pageStart);
    if (changes.length === 0 && isConfirmed) return;
    await applyDocuments(changes.map(({ document }) => document));
    cursor = changes.at(-1)?.cursor ?? cursor;
    await cache.saveCheckpoints({
      [collectionName]: { cursor, isConfirmed: isSameCursor(cursor, initialCursor) },
    });
    if (changes.length < CHANGE_PAGE_SIZE) return;
    pageStart = cursor;
  }
}

/** Reads one conversation and all its messages, regardless of the checkpoints. */
export async function restoreConversation(
  { uid, cache, remote }: SyncContext,
  conversationId: string,
): Promise<void> {
  const [conversation, messages] = await Promise.all([
    remote.readConversation(uid, conversationId),
    remote.readMessages(uid, conversationId),
  ]);
  await (conversation
    ? cache.applyConversations([conversation])
    : cache.removeConversations([conversationId]));
  await cache.applyMessages(messages);
  cache.updateConversation(conversationId, { isIncomplete: false });
  cache.store.setState(({ corruptConversationIds }) => ({
    corruptConversationIds: corruptConversationIds.filter((id) => id !== conversationId),
  }));
}

export function getUnreadableConversationIds({
  conversations,
  corruptConversationIds,
}: HistoryState): string[] {
  const incompleteConversations = [...conversations.values()].filter(
    ({ isIncomplete }) => isIncomplete,
  );
  return [...corruptConversationIds, ...incompleteConversations.map(({ id }) => id)];
}

/** Repairs the cache, then applies everything that changed on the server since the checkpoints. */
export async function pullChanges(context: SyncContext): Promise<void> {
  const { cache } = context;

  function pullConversations(): Promise<void> {
    return pullCollection(context, 'conversations', cache.applyConversations);
  }

  async function applyMessages(messages: Message[]): Promise<void> {
    const { conversations } = cache.store.getState();
    // Another device may have started a conversation since the conversations were read.
    if (messages.some(({ conversationId }) => !conversations.has(conversationId)))
      await pullConversations();
    await cache.applyMessages(messages);
  }

  for (const conversationId of getUnreadableConversationIds(cache.store.getState())) {
    await restoreConversation(context, conversationId);
  }
  await pullConversations();
  await pullCollection(context, 'projects', cache.applyProjects);
  await pullCollection(context, 'messages', applyMessages);
}
