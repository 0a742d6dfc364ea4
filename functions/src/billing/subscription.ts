import { z } from 'zod';

import type { Entitlement } from '@contracts/entitlement';

import { storeStateSchema } from './stores/store-state';

/** One read of a store. `id` and `replacedId` are the keyed hashes of the two references. */
const storeReadingSchema = storeStateSchema.extend({
  id: z.string(),
  replacedId: z.string().nullable(),
  /** When the request to the store began. */
  readAt: z.iso.datetime(),
});
export type StoreReading = z.infer<typeof storeReadingSchema>;

/** A document of `storeSubscriptions`: the latest reading, with its credit period. */
export const subscriptionSchema = storeReadingSchema.extend({
  uid: z.string(),
  /** The end of the time that `paymentId` paid for. A grace period does not move it. */
  paidUntil: z.iso.datetime(),
  periodStart: z.iso.datetime(),
  /** While this subscription pays for the plan, the entitlement holds the newer count. */
  creditsUsed: z.int(),
  isReplaced: z.boolean(),
  nextSyncAt: z.iso.datetime().nullable(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

/** A document of `releasedSubscriptions`: all that remains of a deleted account's subscription. */
export const releasedSubscriptionSchema = z.object({
  creditsUsed: z.int(),
  expiresAt: z.iso.datetime(),
});
export type ReleasedSubscription = z.infer<typeof releasedSubscriptionSchema>;

export interface BillingAccount {
  uid: string;
  entitlement: Entitlement;
  subscriptions: Subscription[];
}

/** Returns the subscription that pays, or last paid, for the plan. */
export function findCurrentSubscription(account: BillingAccount): Subscription | undefined {
  return account.subscriptions.find(({ id }) => id === account.entitlement.subscription?.id);
}

/** Copies the entitlement's `creditsUsed`, which every answer raises, to the current subscription. */
export function copyCreditsUsed(account: BillingAccount): BillingAccount {
  const current = findCurrentSubscription(account);
  const { creditsUsed } = account.entitlement;
  const subscriptions = account.subscriptions.map((subscription) =>
    subscription === current ? { ...subscription, creditsUsed } : subscription,
  );
  return { ...account, subscriptions };
}
