import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useRuntime } from '../use-runtime';
import { useShowError } from '../use-show-error';

export function useSignOut(): UseMutationResult<void, unknown, void> {
  const { history, session } = useRuntime();
  return useMutation({
    async mutationFn() {
      // This also sends the chat deletions that could still be undone.
      await history.flushWrites();
      await session.signOut();
    },
    onError: useShowError(),
  });
}
