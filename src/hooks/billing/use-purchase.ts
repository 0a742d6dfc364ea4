import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { PurchaseOutcome } from '@/services/billing/purchase-service';
import type { PurchaseIssue } from '@/services/billing/purchase-sync';
import { reportUnexpectedError } from '@/services/crash-reports/crash-reporter';
import { getErrorCode } from '@contracts/errors';
import type { Plan, Tier } from '@contracts/plans';

import { usePlan } from '../use-plan';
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

type PurchaseRequest = Tier | 'restore';

/** A purchase that was left waiting counts as `subscribed` once its tier has become the plan. */
function getCurrentOutcome(
  outcome: PurchaseOutcome | undefined,
  request: PurchaseRequest | undefined,
  plan: Plan,
): PurchaseOutcome | undefined {
  if (outcome !== 'pending' && outcome !== 'unconfirmed') return outcome;
  if (request === 'restore') return undefined;
  return request === plan ? 'subscribed' : outcome;
}

export function usePurchase(): PurchaseFlow {
  const { t } = useTranslation();
  const { purchases, services } = useRuntime();
  const { plan } = usePlan();
  const issue = useStore(purchases.store, (state) => state.issue);
  const { mutate, reset, isPending, variables, data, error } = useMutation({
    mutationFn: (request: PurchaseRequest) =>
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
    outcome: getCurrentOutcome(data, variables, plan),
    errorMessage: error ? t(`errors.${getErrorCode(error)}`) : failureMessage,
    issue,
  };
}
