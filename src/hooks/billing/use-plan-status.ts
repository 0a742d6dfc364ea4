import { useTranslation } from 'react-i18next';

import { getActivePlan, getCreditBalance, getRemainingDayCount } from '@contracts/entitlement';

import { useCurrentTime } from '../use-current-time';
import { useAccount } from '../use-session';

interface PlanStatus {
  title: string;
  creditsText: string;
  /** The unspent share of the allowance, from 0 to 1. */
  balanceRatio: number;
}

export function usePlanStatus(): PlanStatus {
  const { t } = useTranslation();
  const entitlement = useAccount()?.entitlement;
  const now = useCurrentTime();
  if (!entitlement || getActivePlan(entitlement, now) === 'none') {
    return {
      title: t('plans.none'),
      creditsText: t('common.creditCount', { count: 0 }),
      balanceRatio: 0,
    };
  }
  const balance = getCreditBalance(entitlement, now);
  return {
    title:
      entitlement.plan === 'trial'
        ? t('subscription.trialDaysLeft', { count: getRemainingDayCount(entitlement, now) })
        : t(`plans.${entitlement.plan}`),
    creditsText: t('subscription.creditsLeft', {
      balance,
      allowance: entitlement.creditsAllowance,
    }),
    balanceRatio: balance / entitlement.creditsAllowance,
  };
}
