import {
  type CachedConversation,
  getPageCount,
  MESSAGES_PER_PAGE,
} from '@/storage/history/history-records';
import type { HistoryRepository } from '@/storage/history/history-repository';
import type { Message } from '@contracts/messages';

import { mergeMessages } from './merge-messages';

/** Page indexes. `end` is exclusive, and the default range is the whole conversation. */
export interface PageRange {
  start?: number;
  end?: number;
}

function getIndexes(start: number, end: number): number[] {
  return Array.from({ length: end - start }, (_, offset) => start + offset);
}

export async function readMessagePages(
  repository: HistoryRepository,
  conversation: CachedConversation,
  { start = 0, end = getPageCount(conversation) }: PageRange = {},
): Promise<{ pages: Message[][]; isIncomplete: boolean }> {
  const pages = await repository.readPages(conversation.id, getIndexes(start, end));
  const expectedCount =
    Math.min(conversation.messageCount, end * MESSAGES_PER_PAGE) - start * MESSAGES_PER_PAGE;
  // A write that was interrupted between two pages can leave one message on both.
  const distinctCount = new Set(pages.flat().map(({ id }) => id)).size;
  return { pages, isIncomplete: distinctCount < expectedCount };
}

/** Adds or replaces messages, writes the pages that changed, and returns the fields that describe them. */
export async function updateMessagePages(
  repository: HistoryRepository,
  conversation: CachedConversation,
  incomingMessages: Message[],
): Promise<
  Pick<CachedConversation, 'messageCount' | 'savedAnswerCount' | 'isIncomplete'> & {
    hasChanged: boolean;
  }
> {
  const { pages, isIncomplete } = await readMessagePages(repository, conversation);
  const messages = mergeMessages(pages.flat(), incomingMessages);
  const messageCount = messages.length;
  let hasChanged = messageCount !== conversation.messageCount;

  for (const pageIndex of getIndexes(0, Math.max(pages.length, getPageCount({ messageCount })))) {
    const page = messages.slice(pageIndex * MESSAGES_PER_PAGE, (pageIndex + 1) * MESSAGES_PER_PAGE);
    const isStored =
      page.length > 0 && page.every((message, index) => message === pages[pageIndex]?.[index]);
    if (isStored) continue;
    repository.setRecord(['messages', conversation.id, pageIndex], page.length > 0 ? page : null);
    hasChanged = true;
  }
  const savedAnswerCount = messages.filter(({ isSaved }) => isSaved).length;
  return { messageCount, savedAnswerCount, isIncomplete, hasChanged };
}

export function removeMessagePages(
  repository: HistoryRepository,
  conversation: CachedConversation,
): void {
  for (const pageIndex of getIndexes(0, getPageCount(conversation))) {
    repository.setRecord(['messages', conversation.id, pageIndex], null);
  }
}
