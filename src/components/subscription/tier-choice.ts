import type { PaywallReason } from '@/hooks/use-plan';
import { type Entitlement, getOngoingSubscription } from '@contracts/entitlement';
import { type Plan, PLANS, type Tier, tierSchema } from '@contracts/plans';

type TierAction = 'subscribe' | 'upgrade' | 'downgrade' | 'manage';

/** Returns the tier that is selected at first: the current one, or one that resolves `reason`. */
export function getSuggestedTier(plan: Plan, reason: PaywallReason | undefined): Tier {
  if (reason === 'projects') return 'tier3';
  if (!reason) return tierSchema.safeParse(plan).data ?? 'tier2';
  return plan === 'tier2' || plan === 'tier3' ? 'tier3' : 'tier2';
}

export function getTierAction(entitlement: Entitlement, tier: Tier): TierAction {
  const subscription = getOngoingSubscription(entitlement);
  if (!subscription) return 'subscribe';
  const isAlreadyChosen = tier === entitlement.plan || tier === subscription.nextTier;
  if (isAlreadyChosen || subscription.status !== 'active') return 'manage';
  return PLANS[tier].credits > entitlement.creditsAllowance ? 'upgrade' : 'downgrade';
}
