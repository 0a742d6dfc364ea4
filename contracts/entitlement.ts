import { z } from 'zod';

import { DAY_MS } from './durations';
import { type Plan, planSchema, tierSchema } from './plans';
import { storeSchema } from './store-products';

const subscriptionSummarySchema = z.object({
  id: z.string(),
  store: storeSchema,
  /** `unconfirmed`: a renewal is due, and the store has not yet reported its result. */
  status: z.enum(['active', 'unconfirmed', 'grace', 'on_hold', 'paused', 'ended']),
  /** The tier of the next period, when it differs from `plan`. */
  nextTier: tierSchema.nullable(),
});
export type SubscriptionSummary = z.infer<typeof subscriptionSummarySchema>;

export const entitlementSchema = z.object({
  plan: planSchema,
  status: z.enum(['active', 'expired']),
  periodStart: z.iso.datetime(),
  periodEnd: z.iso.datetime(),
  creditsAllowance: z.int(),
  creditsUsed: z.int(),
  cancelAtPeriodEnd: z.boolean(),
  /** The store subscription that pays for the plan. A trial has none. */
  subscription: subscriptionSummarySchema.optional(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** Returns the plan in force at `now`. An entitlement lapses at `periodEnd` without a write. */
export function getActivePlan(entitlement: Entitlement, now: Date): Plan {
  const isActive = entitlement.status === 'active' && now < new Date(entitlement.periodEnd);
  return isActive ? entitlement.plan : 'none';
}

/** Returns the spendable credits at `now`. The last answer of a period may overdraw; this is never negative. */
export function getCreditBalance(entitlement: Entitlement, now: Date): number {
  if (getActivePlan(entitlement, now) === 'none') return 0;
  return Math.max(0, entitlement.creditsAllowance - entitlement.creditsUsed);
}

/** Returns the days until `periodEnd`, rounded up. */
export function getRemainingDayCount(entitlement: Entitlement, now: Date): number {
  // A device clock that is behind the server's would otherwise add a day to a new period.
  const startMs = Math.max(now.getTime(), Date.parse(entitlement.periodStart));
  return Math.max(0, Math.ceil((Date.parse(entitlement.periodEnd) - startMs) / DAY_MS));
}

/** Returns the subscription unless it has ended. One that is on hold or paused can still be charged. */
export function getOngoingSubscription({ subscription }: Entitlement): SubscriptionSummary | null {
  return subscription && subscription.status !== 'ended' ? subscription : null;
}

/** Returns true when a paid period has ended and the store has not yet been asked about it. */
export function isRenewalDue(entitlement: Entitlement, now: Date): boolean {
  const isPaid = tierSchema.safeParse(entitlement.plan).success;
  return isPaid && entitlement.status === 'active' && now >= new Date(entitlement.periodEnd);
}
