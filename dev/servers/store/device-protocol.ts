import { z } from 'zod';

import { tierSchema } from '@contracts/plans';
import { storeSchema } from '@contracts/store-products';

/** How long the payment of a pending order takes to clear. */
export const PENDING_PAYMENT_MS = 60_000;

/** The Apple or Google account that a device is signed in to. */
export const storeAccountSchema = z.object({ store: storeSchema, storeAccountId: z.string() });
export type StoreAccount = z.infer<typeof storeAccountSchema>;

export const orderSchema = storeAccountSchema.extend({
  tier: tierSchema,
  accountTag: z.string().nullable(),
  isPending: z.boolean().optional(),
  isSandbox: z.boolean().optional(),
});
export type Order = z.infer<typeof orderSchema>;

/** What a customer, a bank or the store itself can do to a subscription. */
export const storeActionSchema = z.enum([
  'cancel',
  'resume',
  'renew',
  'declinePayments',
  'fixPayment',
  'refund',
]);
export type StoreAction = z.infer<typeof storeActionSchema>;
