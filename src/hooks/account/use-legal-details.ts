import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { HOUR_MS } from '@contracts/durations';
import { GET_LEGAL_DETAILS, type LegalDetails } from '@contracts/legal';

import { useRuntime } from '../use-runtime';

export function useLegalDetails(): UseQueryResult<LegalDetails> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['legalDetails'],
    queryFn: () => api.callEndpoint(GET_LEGAL_DETAILS, {}),
    staleTime: HOUR_MS,
  });
}
