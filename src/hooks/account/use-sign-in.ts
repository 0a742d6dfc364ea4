import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { IdentityProvider } from '@contracts/account';

import { useRuntime } from '../use-runtime';
import { useShowError } from '../use-show-error';

export function useSignIn(): UseMutationResult<void, unknown, IdentityProvider> {
  const { session } = useRuntime();
  return useMutation({ mutationFn: session.signIn, onError: useShowError() });
}
