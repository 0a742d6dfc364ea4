import { skipToken, useQuery } from '@tanstack/react-query';
import { useDeferredValue, useEffect, useState } from 'react';

import type { SearchResult } from '@/services/history/search-index';
import { createExcerpt, getSearchableText, parseSearchTerms } from '@/services/history/search-text';

import { useRuntime } from '../use-runtime';
import { useSortedConversations } from './use-history';

interface HistorySearch {
  terms: string[];
  results: SearchResult[];
  /** False while older conversations are still being indexed. */
  isComplete: boolean;
}

export function useHistorySearch(query: string): HistorySearch {
  const { history } = useRuntime();
  const conversations = useSortedConversations();
  const terms = parseSearchTerms(useDeferredValue(query));
  const [progress, setProgress] = useState({ conversations, isComplete: false });

  useEffect(() => {
    let isCancelled = false;
    async function updateIndex(): Promise<void> {
      const isComplete = await history.indexNextBatch(conversations);
      if (isCancelled) return;
      // The index is mutable, so a new array is what invalidates the memoized results.
      setProgress({ conversations: [...conversations], isComplete });
      if (!isComplete) await updateIndex();
    }
    void updateIndex();
    return () => {
      isCancelled = true;
    };
  }, [history, conversations]);

  return {
    terms,
    results: history.search(progress.conversations, terms),
    isComplete: progress.isComplete,
  };
}

/** Returns the passage of a result's message around the match, or else the conversation's preview. */
export function useExcerpt({ conversation, match }: SearchResult, terms: string[]): string {
  const { history } = useRuntime();
  const { data: page } = useQuery({
    queryKey: ['messagePage', conversation.id, conversation.revision, match?.pageIndex],
    queryFn: match
      ? () =>
          history.readMessages(conversation.id, {
            start: match.pageIndex,
            end: match.pageIndex + 1,
          })
      : skipToken,
    gcTime: 0,
  });
  const message = page?.find(({ id }) => id === match?.messageId);
  const excerpt = message && createExcerpt(getSearchableText(message), terms);
  return excerpt && excerpt !== conversation.title ? excerpt : conversation.preview;
}
