import {
  type Change,
  CHANGE_PAGE_SIZE,
  type CollectionName,
  type RemoteHistory,
  type SyncedDocuments,
} from '@/services/history/remote-history';
import type { Cursor } from '@/storage/history/history-records';
import { AppError } from '@contracts/errors';

const WRITE_INTERVAL_SECONDS = 60;

function compareCursors(first: Cursor, second: Cursor) {
  return first.seconds - second.seconds || first.documentId.localeCompare(second.documentId);
}

/** One account's Firestore history, in memory. */
export function createMockRemoteHistory() {
  const collections: { [Name in CollectionName]: Map<string, Change<Name>> } = {
    conversations: new Map(),
    messages: new Map(),
    projects: new Map(),
  };
  const usage = { documentReadCount: 0 };
  let seconds = 0;

  /** Writes as the server or another device would. `elapsedSeconds` is the time since the last write. */
  function writeDocuments<Name extends CollectionName>(
    collectionName: Name,
    documents: SyncedDocuments[Name][],
    elapsedSeconds = WRITE_INTERVAL_SECONDS,
  ) {
    seconds += elapsedSeconds;
    for (const document of documents) {
      const cursor = { seconds, nanoseconds: 0, documentId: document.id };
      collections[collectionName].set(document.id, { document, cursor });
    }
  }

  async function updateDocument(collectionName: CollectionName, id: string, fields: object) {
    const change = collections[collectionName].get(id);
    if (!change) throw new AppError('not_found');
    writeDocuments(collectionName, [{ ...change.document, ...fields }]);
  }

  const remote: RemoteHistory = {
    async readChanges(_uid, collectionName, cursor) {
      const changes = [...collections[collectionName].values()]
        .filter((change) => !cursor || compareCursors(change.cursor, cursor) > 0)
        .sort((first, second) => compareCursors(first.cursor, second.cursor))
        .slice(0, CHANGE_PAGE_SIZE);
      usage.documentReadCount += changes.length;
      return changes;
    },
    readConversation: async (_uid, id) => collections.conversations.get(id)?.document,
    readMessages: async (_uid, id) =>
      [...collections.messages.values()]
        .map(({ document }) => document)
        .filter(({ conversationId }) => conversationId === id),
    renameConversation: (_uid, id, title) => updateDocument('conversations', id, { title }),
    setAnswerSaved: (_uid, id, isSaved) => updateDocument('messages', id, { isSaved }),
  };
  return { ...remote, usage, writeDocuments };
}
