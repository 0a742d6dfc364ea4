import { z } from 'zod';

import { DAY_MS } from './durations';
import { type Plan, planSchema } from './plans';

export const entitlementSchema = z.object({
  plan: planSchema,
  status: z.enum(['active', 'expired']),
  periodStart: z.iso.datetime(),
  periodEnd: z.iso.datetime(),
  creditsAllowance: z.int(),
  creditsUsed: z.int(),
  cancelAtPeriodEnd: z.boolean(),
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
