import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { PurchaseOutcome } from '@/services/billing/purchase-service';
import type { PurchaseIssue } from '@/services/billing/purchase-sync';
import { reportUnexpectedError } from '@/services/crash-reports/crash-reporter';
import { getErrorCode } from '@contracts/errors';
import type { Tier } from '@contracts/plans';

import { useRuntime } from '../use-runtime';

export interface PurchaseFlow {
  buyTier: (tier: Tier) => void;
  restorePurchase: () => void;
  clearOutcome: () => void;
  isBuying: boolean;
  isRestoring: boolean;
  outcome: PurchaseOutcome | undefined;
  errorMessage: string | undefined;
  issue: PurchaseIssue | null;
}

export function usePurchase(): PurchaseFlow {
  const { t } = useTranslation();
  const { purchases, services } = useRuntime();
  const issue = useStore(purchases.store, (state) => state.issue);
  const { mutate, reset, isPending, variables, data, error } = useMutation({
    mutationFn: (request: Tier | 'restore') =>
      request === 'restore' ? purchases.restorePurchase() : purchases.buyTier(request),
    onError: (cause) => reportUnexpectedError(services.crashReporter, cause),
  });
  const failureMessage = data === 'failed' ? t('subscription.outcomes.failed') : undefined;
  return {
    buyTier: (tier) => mutate(tier),
    restorePurchase: () => mutate('restore'),
    clearOutcome: reset,
    isBuying: isPending && variables !== 'restore',
    isRestoring: isPending && variables === 'restore',
    outcome: data,
    errorMessage: error ? t(`errors.${getErrorCode(error)}`) : failureMessage,
    issue,
  };
}
