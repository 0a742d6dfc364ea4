import { z } from 'zod';

import { AppError } from '@contracts/errors';
import { findProductTier, PRODUCT_IDS } from '@contracts/store-products';

import type { PlayStoreConfig } from '../store-config';
import { getPlayAccessToken } from './play-access-token';
import { assertStoreSuccess, parseStoreResponse, requestStore } from './store-request';
import { getProductTier, type StoreLookup, type StoreState } from './store-state';

const STATUSES = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  // A cancelled subscription runs until its expiry time.
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
  SUBSCRIPTION_STATE_ON_HOLD: 'on_hold',
  SUBSCRIPTION_STATE_PAUSED: 'paused',
  SUBSCRIPTION_STATE_EXPIRED: 'expired',
  SUBSCRIPTION_STATE_PENDING: 'pending',
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: 'void',
} as const;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const timeSchema = z.iso
  .datetime({ offset: true })
  .transform((time) => new Date(time).toISOString());
const accountIdentifiersSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() });

const lineItemSchema = z.object({
  productId: z.string(),
  expiryTime: timeSchema.optional(),
  latestSuccessfulOrderId: z.string().optional(),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
  deferredItemReplacement: z.object({ productId: z.string() }).optional(),
});
type LineItem = z.infer<typeof lineItemSchema>;

const purchaseSchema = z.object({
  subscriptionState: z.enum(Object.keys(STATUSES) as (keyof typeof STATUSES)[]),
  acknowledgementState: z.string(),
  startTime: timeSchema.optional(),
  lineItems: z.array(lineItemSchema),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  canceledStateContext: z.object({ replacementCancellation: z.object({}).optional() }).optional(),
  externalAccountIdentifiers: accountIdentifiersSchema.optional(),
  outOfAppPurchaseContext: z
    .object({ expiredExternalAccountIdentifiers: accountIdentifiersSchema.optional() })
    .optional(),
});
type Purchase = z.infer<typeof purchaseSchema>;

/** A deferred downgrade lists both products. The one in force has the latest expiry time. */
function sortByLatestExpiry(lineItems: LineItem[]): LineItem[] {
  return lineItems.toSorted((a, b) => (b.expiryTime ?? '').localeCompare(a.expiryTime ?? ''));
}

function convertPurchase(purchase: Purchase, purchaseToken: string): StoreLookup {
  const status = STATUSES[purchase.subscriptionState];
  if (status === 'pending' || status === 'void') return status;
  if (purchase.canceledStateContext?.replacementCancellation) return 'void';

  const lineItems = sortByLatestExpiry(purchase.lineItems);
  const [item] = lineItems;
  const orderId = lineItems.map((entry) => entry.latestSuccessfulOrderId).find(Boolean);
  if (!item?.expiryTime || !orderId || !purchase.startTime) {
    throw new AppError(
      'store_unavailable',
      'Play purchase lacks expiryTime, order ID or startTime',
    );
  }
  const accountIdentifiers =
    purchase.externalAccountIdentifiers ??
    purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return {
    store: 'play_store',
    reference: purchaseToken,
    replacedReference: purchase.linkedPurchaseToken ?? null,
    accountTag: accountIdentifiers?.obfuscatedExternalAccountId ?? null,
    isSandbox: purchase.testPurchase !== undefined,
    status,
    tier: getProductTier(item.productId),
    nextTier: findProductTier(item.deferredItemReplacement?.productId),
    willRenew: lineItems.some((entry) => entry.autoRenewingPlan?.autoRenewEnabled),
    paymentId: orderId,
    // Renewal orders repeat the first order's ID with the suffix ..0, ..1 and so on.
    isRenewal: orderId.includes('..'),
    startsAt: purchase.startTime,
    endsAt: item.expiryTime,
    needsAcknowledgement: purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}

async function requestPurchases(
  config: PlayStoreConfig,
  method: 'GET' | 'POST',
  path: string,
): Promise<Response> {
  return requestStore(
    `${config.apiUrl}/androidpublisher/v3/applications/${config.packageName}/purchases/${path}`,
    { method, headers: { Authorization: `Bearer ${await getPlayAccessToken(config)}` } },
  );
}

export async function readPlayStoreState(
  config: PlayStoreConfig,
  purchaseToken: string,
): Promise<StoreLookup> {
  const response = await requestPurchases(config, 'GET', `subscriptionsv2/tokens/${purchaseToken}`);
  if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) {
    throw new AppError('purchase_invalid', `Play lookup returned status ${response.status}`);
  }
  return convertPurchase(await parseStoreResponse(purchaseSchema, response), purchaseToken);
}

/** Play refunds a purchase that is not acknowledged within three days. */
export async function acknowledgePlayPurchase(
  config: PlayStoreConfig,
  { tier, reference }: StoreState,
): Promise<void> {
  const path = `subscriptions/${PRODUCT_IDS[tier]}/tokens/${reference}:acknowledge`;
  assertStoreSuccess(await requestPurchases(config, 'POST', path));
}
