import { z } from 'zod';

import { accountSchema } from './account';
import { defineEndpoint, emptyBodySchema } from './endpoint';
import { storeSchema } from './store-products';

export const MAX_USAGE_DAY_COUNT = 120;

const purchaseClaimSchema = z.object({
  store: storeSchema,
  /** An App Store original transaction ID or a Play purchase token. It becomes part of a URL path. */
  reference: z
    .string()
    .max(2_000)
    .regex(/^[\w-][\w.:-]*$/),
});
export type PurchaseClaim = z.infer<typeof purchaseClaimSchema>;

const purchaseStatusSchema = z.enum(['active', 'pending', 'inactive']);
export type PurchaseStatus = z.infer<typeof purchaseStatusSchema>;

/** Makes the server look a purchase up in its store. The claim itself grants nothing. */
export const SUBMIT_PURCHASE = defineEndpoint(
  '/billing/purchase',
  purchaseClaimSchema,
  z.object({ status: purchaseStatusSchema, account: accountSchema }),
);

/** Makes the server read the account's subscription from its store again. */
export const REFRESH_SUBSCRIPTION = defineEndpoint(
  '/billing/refresh',
  emptyBodySchema,
  accountSchema,
);

const timeRangeSchema = z.object({ start: z.iso.datetime(), end: z.iso.datetime() });
export type TimeRange = z.infer<typeof timeRangeSchema>;

const dayUsageSchema = z.object({ credits: z.int(), questionCount: z.int() });
export type DayUsage = z.infer<typeof dayUsageSchema>;

/** Sums the ledger for each of `days`. The device sends the ranges, as it knows the time zone. */
export const GET_USAGE = defineEndpoint(
  '/billing/usage',
  z.object({ days: z.array(timeRangeSchema).max(MAX_USAGE_DAY_COUNT) }),
  z.object({ days: z.array(dayUsageSchema) }),
);
