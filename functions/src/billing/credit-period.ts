import { DAY_MS, isExpired } from '@contracts/durations';
import { PLANS } from '@contracts/plans';
import { isHigherTier } from '@contracts/store-products';

import type { StoreState } from './stores/store-state';
import type { ReleasedSubscription, Subscription } from './subscription';

/** A Play plan change keeps the billing cycle, but may move its end by some hours. */
const CYCLE_TOLERANCE_MS = DAY_MS;

/** What the server knew before it read the store. */
interface CreditHistory {
  /** The stored record of this subscription, or of the one that it replaces. */
  previous: Subscription | undefined;
  released: ReleasedSubscription | undefined;
  accountSubscriptions: Subscription[];
}

function extendsBeyond(state: StoreState, time: string): boolean {
  return Date.parse(state.endsAt) - Date.parse(time) > CYCLE_TOLERANCE_MS;
}

/** Returns true for a paid renewal or a fresh subscription. Dates that merely move do not count. */
export function startsCreditPeriod(previous: Subscription, state: StoreState): boolean {
  if (state.paymentId === previous.paymentId) return false;
  if (previous.status === 'refunded') return true;
  // An App Store upgrade is a new payment that also moves the renewal date.
  const isUpgrade =
    !state.isRenewal &&
    isHigherTier(state.tier, previous.tier) &&
    state.startsAt < previous.paidUntil;
  return !isUpgrade && extendsBeyond(state, previous.paidUntil);
}

/** Returns `creditsUsed` for a subscription that is new to the account. */
function getInitialCreditsUsed(
  state: StoreState,
  released: ReleasedSubscription | undefined,
  now: Date,
): number {
  if (!released || isExpired(released, now)) {
    // A grace period is unpaid, so it brings no allowance of its own.
    return state.status === 'grace' ? PLANS[state.tier].credits : 0;
  }
  const hasRenewed =
    state.status === 'active' && state.isRenewal && extendsBeyond(state, released.expiresAt);
  return hasRenewed ? 0 : released.creditsUsed;
}

export function getCreditPeriod(
  state: StoreState,
  { previous, released, accountSubscriptions }: CreditHistory,
  now: Date,
): Pick<Subscription, 'periodStart' | 'creditsUsed'> {
  // Sandbox purchases are free and renew within minutes, so all those of an account share one allowance.
  const [sandboxPeriod] = accountSubscriptions
    .filter(({ isSandbox }) => isSandbox && state.isSandbox)
    .sort((a, b) => b.creditsUsed - a.creditsUsed);
  const continuedPeriod =
    sandboxPeriod ?? (previous && !startsCreditPeriod(previous, state) ? previous : undefined);
  if (continuedPeriod) {
    return { periodStart: continuedPeriod.periodStart, creditsUsed: continuedPeriod.creditsUsed };
  }
  return {
    periodStart: now.toISOString(),
    creditsUsed: previous ? 0 : getInitialCreditsUsed(state, released, now),
  };
}

export function getPaidUntil(
  state: StoreState,
  previous: Subscription | undefined,
  now: Date,
): string {
  if (previous?.paymentId === state.paymentId) return previous.paidUntil;
  return state.status === 'grace' ? now.toISOString() : state.endsAt;
}
