import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';

import type { ConsentType } from '@contracts/consents';

import { useRuntime } from '../use-runtime';
import { useShowError } from '../use-show-error';

export function useGrantConsents(
  onSuccess?: () => void,
): UseMutationResult<void, unknown, readonly ConsentType[]> {
  const { session } = useRuntime();
  return useMutation({ mutationFn: session.grantConsents, onSuccess, onError: useShowError() });
}

export function useWithdrawConsent(): UseMutationResult<void, unknown, ConsentType> {
  const { session } = useRuntime();
  return useMutation({
    mutationFn: session.withdrawConsent,
    onSuccess(_result, type) {
      if (type !== 'ai_processing') router.dismissTo('/settings');
    },
    onError: useShowError(),
  });
}

export function useDeclineConsents(): () => void {
  const { session } = useRuntime();
  return () => {
    session.declineConsents();
    router.dismissTo('/settings');
  };
}
