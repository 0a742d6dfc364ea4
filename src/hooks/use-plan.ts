import { router } from 'expo-router';

import { getActivePlan, getCreditBalance } from '@contracts/entitlement';
import type { Plan } from '@contracts/plans';

import { useCurrentTime } from './use-current-time';
import { useAccount } from './use-session';

export type PaywallReason = 'credits' | 'expired' | 'files' | 'projects';

export function usePlan(): { plan: Plan; creditBalance: number } {
  const entitlement = useAccount()?.entitlement;
  const now = useCurrentTime();
  if (!entitlement) return { plan: 'none', creditBalance: 0 };
  return {
    plan: getActivePlan(entitlement, now),
    creditBalance: getCreditBalance(entitlement, now),
  };
}

export function openSubscription(reason?: PaywallReason): void {
  router.navigate({ pathname: '/subscription', params: reason ? { reason } : {} });
}
