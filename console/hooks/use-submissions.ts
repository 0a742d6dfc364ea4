import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { ApiClient } from '@/services/api/api-client';
import {
  COUNT_SUBMISSIONS,
  GET_SUBMISSION,
  LIST_SUBMISSIONS,
  type QueueFilter,
  REOPEN_SUBMISSION,
  RESOLVE_SUBMISSION,
  type Submission,
  type SubmissionKey,
  type SubmissionSummary,
} from '@contracts/moderation';
import type { PageCursor } from '@contracts/submissions';

import type { NoteDraft } from './use-note-drafts';

export const ApiContext = createContext<ApiClient | null>(null);

function useApi(): ApiClient {
  const api = use(ApiContext);
  if (!api) throw new Error('useApi requires an enclosing ApiContext');
  return api;
}

/** Returns the number of submissions that match `filter`, or undefined until it is known. */
export function useSubmissionCount({ queue, status, category }: QueueFilter): number | undefined {
  const api = useApi();
  const { data } = useQuery({
    queryKey: [COUNT_SUBMISSIONS.path],
    queryFn: () => api.callEndpoint(COUNT_SUBMISSIONS, {}),
  });
  return data?.counts
    .filter(({ filter }) => filter.queue === queue && filter.status === status)
    .filter(({ filter }) => category === null || filter.category === category)
    .reduce((total, { count }) => total + count, 0);
}

export function useSubmissionPage(
  filter: QueueFilter,
  cursor: PageCursor,
): UseQueryResult<{ items: SubmissionSummary[]; nextCursor: PageCursor }> {
  const api = useApi();
  return useQuery({
    queryKey: [LIST_SUBMISSIONS.path, filter, cursor],
    queryFn: () => api.callEndpoint(LIST_SUBMISSIONS, { filter, cursor }),
  });
}

export function useSubmission(key: SubmissionKey): UseQueryResult<Submission> {
  const api = useApi();
  return useQuery({
    queryKey: [GET_SUBMISSION.path, key],
    queryFn: () => api.callEndpoint(GET_SUBMISSION, key),
  });
}

/** Resolves an open submission with `noteDraft`. Reopening moves the note back into the draft. */
export function useToggleStatus(
  { queue, id, status, note }: Submission,
  noteDraft: NoteDraft,
): UseMutationResult<Submission, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      status === 'open'
        ? api.callEndpoint(RESOLVE_SUBMISSION, { queue, id, note: noteDraft.text })
        : api.callEndpoint(REOPEN_SUBMISSION, { queue, id }),
    onSuccess(submission) {
      noteDraft.setText(submission.status === 'resolved' ? '' : noteDraft.text || note);
      queryClient.setQueryData([GET_SUBMISSION.path, { queue, id }], submission);
    },
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
