import { DAY_MS, getTimestampAfter, HOUR_MS } from '@contracts/durations';
import type { Entitlement, SubscriptionSummary } from '@contracts/entitlement';
import { PLANS } from '@contracts/plans';

import { grantsAccess, hasEnded, type StoreState } from './stores/store-state';
import type { Subscription } from './subscription';

/** How long a plan outlasts its period while the store reports neither a renewal nor a failure. */
const MAX_UNCONFIRMED_MS = 3 * DAY_MS;
const RETRY_INTERVAL_MS = HOUR_MS;
/** Play reports refunds and cancellations only when asked. */
const POLL_INTERVAL_MS = DAY_MS;
/** Longer than a pause of three months followed by a hold of 60 days. */
const MAX_RECOVERY_MS = 160 * DAY_MS;

function getOverdueMs(state: StoreState, now: Date): number {
  return now.getTime() - Date.parse(state.endsAt);
}

function getSummaryStatus(state: StoreState, now: Date): SubscriptionSummary['status'] {
  if (state.status === 'expired' || state.status === 'refunded') return 'ended';
  if (grantsAccess(state, now) || state.status === 'paused') return state.status;
  if (!state.willRenew) return 'ended';
  if (state.status !== 'active') return 'on_hold';
  return getOverdueMs(state, now) < MAX_UNCONFIRMED_MS ? 'unconfirmed' : 'ended';
}

export function deriveEntitlement(subscription: Subscription, now: Date): Entitlement {
  const { id, store, tier, nextTier, willRenew } = subscription;
  const status = getSummaryStatus(subscription, now);
  const isUnconfirmed = status === 'unconfirmed';
  return {
    plan: tier,
    status: isUnconfirmed || grantsAccess(subscription, now) ? 'active' : 'expired',
    periodStart: subscription.periodStart,
    periodEnd: isUnconfirmed ? getTimestampAfter(now, RETRY_INTERVAL_MS) : subscription.endsAt,
    creditsAllowance: PLANS[tier].credits,
    creditsUsed: subscription.creditsUsed,
    cancelAtPeriodEnd: !willRenew,
    subscription: { id, store, status, nextTier: willRenew ? nextTier : null },
  };
}

/** Returns when the schedule reads the store again, or null when it never does. */
export function getNextSyncTime(state: StoreState, now: Date): string | null {
  const overdueMs = getOverdueMs(state, now);
  if (hasEnded(state) || overdueMs > MAX_RECOVERY_MS) return null;
  const needsRetry = state.needsAcknowledgement || getSummaryStatus(state, now) === 'unconfirmed';
  const intervalMs = needsRetry ? RETRY_INTERVAL_MS : POLL_INTERVAL_MS;
  return getTimestampAfter(now, overdueMs < 0 ? Math.min(intervalMs, -overdueMs) : intervalMs);
}
