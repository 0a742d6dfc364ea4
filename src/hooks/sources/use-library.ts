import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  CHECK_QUOTE,
  GET_SOURCE_CONTEXT,
  LIST_EDITIONS,
  type QuoteForm,
  type QuoteResult,
  type SourceContext,
} from '@contracts/library';
import type { Edition, Source } from '@contracts/sources';

import { useRuntime } from '../use-runtime';
import { useUiLanguage } from '../use-settings';

/** The corpus changes only with a deployment. */
const CORPUS_STALE_TIME_MS = Infinity;

export function useSourceContext(source: Source, language: string): UseQueryResult<SourceContext> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['sourceContext', source.id, language],
    queryFn: () => api.callEndpoint(GET_SOURCE_CONTEXT, { sourceId: source.id, language }),
    enabled: source.kind !== 'file',
    staleTime: CORPUS_STALE_TIME_MS,
  });
}

export function useEditions(): UseQueryResult<{ corpusVersion: string; editions: Edition[] }> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['editions'],
    queryFn: () => api.callEndpoint(LIST_EDITIONS, {}),
    staleTime: CORPUS_STALE_TIME_MS,
  });
}

export function useQuoteCheck(): UseMutationResult<{ results: QuoteResult[] }, Error, QuoteForm> {
  const { api } = useRuntime();
  const language = useUiLanguage();
  return useMutation({
    mutationFn: ({ text }) => api.callEndpoint(CHECK_QUOTE, { text, language }),
  });
}
