import { z } from 'zod';

import { AppError } from '@contracts/errors';
import { type Tier, tierSchema } from '@contracts/plans';
import { findProductTier, storeSchema } from '@contracts/store-products';

/** A subscription as its store reports it, in one form for both stores. */
export const storeStateSchema = z.object({
  store: storeSchema,
  /** The App Store's original transaction ID, or Play's purchase token. */
  reference: z.string(),
  /** Play issues a new token for a plan change; this is the token that it replaces. */
  replacedReference: z.string().nullable(),
  /** The `User.id` that the app passed to the checkout. */
  accountTag: z.string().nullable(),
  isSandbox: z.boolean(),
  status: z.enum(['active', 'grace', 'on_hold', 'paused', 'expired', 'refunded']),
  tier: tierSchema,
  nextTier: tierSchema.nullable(),
  willRenew: z.boolean(),
  /** Identifies the latest successful payment. */
  paymentId: z.string(),
  /** True when the store, not the customer, initiated that payment. */
  isRenewal: z.boolean(),
  /** When the App Store transaction or the Play token takes effect. */
  startsAt: z.iso.datetime(),
  /** Includes a grace period. */
  endsAt: z.iso.datetime(),
  needsAcknowledgement: z.boolean(),
});
export type StoreState = z.infer<typeof storeStateSchema>;

/** A Play token has no state while its payment is `pending`, or once it is `void`: abandoned or replaced. */
export type StoreLookup = StoreState | 'pending' | 'void';

export function getProductTier(productId: string): Tier {
  const tier = findProductTier(productId);
  if (!tier) throw new AppError('purchase_invalid', `productId ${productId} is not a tier`);
  return tier;
}

export function grantsAccess({ status, endsAt }: StoreState, now: Date): boolean {
  return (status === 'active' || status === 'grace') && now < new Date(endsAt);
}

export function hasEnded({ status }: StoreState): boolean {
  return status === 'expired' || status === 'refunded';
}
