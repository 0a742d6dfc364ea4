import { type CachedConversation, MESSAGES_PER_PAGE } from '@/storage/history/history-records';
import type { Message } from '@contracts/messages';

import { getSearchableText } from './search-text';
import { createWordIndex } from './word-index';

/** Conversations indexed between two renders of the results. */
const INDEXING_BATCH_SIZE = 50;

interface MessageLocation {
  messageId: string;
  pageIndex: number;
}

export interface SearchResult {
  conversation: CachedConversation;
  /** The newest of the messages with the most terms, or null if only the title matches. */
  match: MessageLocation | null;
}

interface IndexedConversation {
  revision: number;
  title: string;
  titleTextIndex: number;
  messages: { location: MessageLocation; textIndex: number }[];
}

/** An in-memory index of titles and messages. It is built when the user first searches. */
export interface SearchIndex {
  /** Indexes the next batch of new or changed conversations. Resolves to true if none remains. */
  indexNextBatch: (conversations: CachedConversation[]) => Promise<boolean>;
  /**
   * Returns the indexed conversations that contain every term: first those whose title does, then
   * those in which one message does, then the rest, each in the order of `conversations`.
   */
  search: (conversations: CachedConversation[], terms: string[]) => SearchResult[];
}

/** `termMatches` holds the result of `findTexts` for each term. A lower rank is better. */
function rankConversation(
  { titleTextIndex, messages }: IndexedConversation,
  termMatches: Uint8Array[],
): { rank: number; match: MessageLocation | null } | null {
  const hasEveryTerm = termMatches.every(
    (matches) => matches[titleTextIndex] || messages.some(({ textIndex }) => matches[textIndex]),
  );
  if (!hasEveryTerm) return null;

  const countTerms = (textIndex: number): number =>
    termMatches.reduce((count, matches) => count + (matches[textIndex] ?? 0), 0);
  let match: MessageLocation | null = null;
  let maxTermCount = 1;
  for (const { location, textIndex } of messages) {
    const termCount = countTerms(textIndex);
    if (termCount < maxTermCount) continue;
    match = location;
    maxTermCount = termCount;
  }
  if (countTerms(titleTextIndex) === termMatches.length) return { rank: 0, match };
  return { rank: maxTermCount === termMatches.length ? 1 : 2, match };
}

export function createSearchIndex(
  readMessages: (conversationId: string) => Promise<Message[]>,
): SearchIndex {
  const words = createWordIndex();
  const indexedConversations = new Map<string, IndexedConversation>();
  /** Checking the whole list again for every batch would take quadratic time. */
  const remainingByList = new WeakMap<CachedConversation[], CachedConversation[]>();

  function isStale({ id, revision, title }: CachedConversation): boolean {
    const indexed = indexedConversations.get(id);
    return indexed?.revision !== revision || indexed.title !== title;
  }

  async function indexConversation({ id, revision, title }: CachedConversation): Promise<void> {
    const messages = (await readMessages(id)).map((message, messageIndex) => ({
      location: { messageId: message.id, pageIndex: Math.floor(messageIndex / MESSAGES_PER_PAGE) },
      textIndex: words.addText(getSearchableText(message)),
    }));
    indexedConversations.set(id, {
      revision,
      title,
      titleTextIndex: words.addText(title),
      messages,
    });
  }

  return {
    async indexNextBatch(conversations) {
      const staleConversations =
        remainingByList.get(conversations) ?? conversations.filter(isStale);
      for (const conversation of staleConversations.slice(0, INDEXING_BATCH_SIZE)) {
        if (isStale(conversation)) await indexConversation(conversation);
      }
      remainingByList.set(conversations, staleConversations.slice(INDEXING_BATCH_SIZE));
      return staleConversations.length <= INDEXING_BATCH_SIZE;
    },
    search(conversations, terms) {
      if (terms.length === 0) return [];
      const termMatches = words.findTexts(terms);
      const resultsByRank: SearchResult[][] = [[], [], []];
      for (const conversation of conversations) {
        const indexed = indexedConversations.get(conversation.id);
        const ranking = indexed && rankConversation(indexed, termMatches);
        if (ranking) resultsByRank[ranking.rank]?.push({ conversation, match: ranking.match });
      }
      return resultsByRank.flat();
    },
  };
}
