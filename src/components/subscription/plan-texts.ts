import type { TFunction } from 'i18next';

import type { PaywallReason } from '@/hooks/use-plan';
import { formatDate } from '@/i18n/format';
import type { Entitlement } from '@contracts/entitlement';
import type { Plan } from '@contracts/plans';

interface PlanTextInput {
  t: TFunction;
  language: string;
  entitlement: Entitlement;
  activePlan: Plan;
}

/** Says what happens to the plan next. */
export function getPlanOutlook({ t, language, entitlement, activePlan }: PlanTextInput): string {
  const { subscription, cancelAtPeriodEnd } = entitlement;
  const date = formatDate(entitlement.periodEnd, language);
  if (subscription && subscription.status !== 'active' && subscription.status !== 'ended') {
    return t(`subscription.outlook.${subscription.status}`, { date });
  }
  if (activePlan === 'none') return t('subscription.outlook.none');
  if (activePlan === 'trial') return t('subscription.outlook.trial', { date });
  if (cancelAtPeriodEnd || !subscription) return t('subscription.outlook.ends', { date });
  if (subscription.nextTier) {
    return t('subscription.outlook.changes', { date, plan: t(`plans.${subscription.nextTier}`) });
  }
  return t('subscription.outlook.renews', { date });
}

/** Says why the screen opened, or returns null once the plan has resolved `reason`. */
export function getReasonText(
  { t, language, entitlement, activePlan }: PlanTextInput,
  reason: PaywallReason | undefined,
): string | null {
  const isHighestTier = activePlan === 'tier3';
  if (reason === 'files' || reason === 'projects') {
    return isHighestTier ? null : t(`subscription.reasons.${reason}`);
  }
  if (activePlan === 'none') {
    const wasTrial = entitlement.plan === 'trial';
    return t(wasTrial ? 'subscription.reasons.trialEnded' : 'errors.subscription_required');
  }
  if (reason !== 'credits') return null;
  if (!isHighestTier) return t('subscription.reasons.credits');
  if (entitlement.cancelAtPeriodEnd) return t('errors.insufficient_credits');
  return t('subscription.reasons.creditsReset', {
    date: formatDate(entitlement.periodEnd, language),
  });
}
