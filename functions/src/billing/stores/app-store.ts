import { decodeJwt, importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';

import { AppError } from '@contracts/errors';
import { findProductTier } from '@contracts/store-products';

import type { AppStoreConfig } from '../store-config';
import { parseStoreResponse, requestStore } from './store-request';
import { getProductTier, type StoreState } from './store-state';

const STATUSES = { 1: 'active', 2: 'expired', 3: 'on_hold', 4: 'grace', 5: 'refunded' } as const;
const UNKNOWN_TRANSACTION_STATUSES = [400, 404];

/** Parses the payload of a JWS without checking its signature. */
export function createJwsSchema<Payload>(payloadSchema: z.ZodType<Payload>): z.ZodType<Payload> {
  return z
    .string()
    .transform((jws, context): unknown => {
      try {
        return decodeJwt(jws);
      } catch {
        context.addIssue('Expected a compact JWS with a JSON payload');
        return z.NEVER;
      }
    })
    .pipe(payloadSchema);
}

const subscriptionItemSchema = z.object({
  status: z.literal([1, 2, 3, 4, 5]),
  signedTransactionInfo: createJwsSchema(
    z.object({
      originalTransactionId: z.string(),
      // Unlike transactionId, this stays the same when a purchase is restored.
      webOrderLineItemId: z.string(),
      productId: z.string(),
      purchaseDate: z.number(),
      expiresDate: z.number(),
      transactionReason: z.string(),
      environment: z.string(),
      appAccountToken: z.string().toLowerCase().optional(),
    }),
  ),
  signedRenewalInfo: createJwsSchema(
    z.object({
      autoRenewStatus: z.number(),
      autoRenewProductId: z.string().optional(),
      gracePeriodExpiresDate: z.number().optional(),
    }),
  ),
});
type SubscriptionItem = z.infer<typeof subscriptionItemSchema>;

const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(subscriptionItemSchema) })),
});

function convertSubscriptionItem(item: SubscriptionItem): StoreState {
  const { signedTransactionInfo: transaction, signedRenewalInfo: renewal } = item;
  const status = STATUSES[item.status];
  const tier = getProductTier(transaction.productId);
  const renewalTier = findProductTier(renewal.autoRenewProductId);
  const graceEndMs = status === 'grace' ? renewal.gracePeriodExpiresDate : undefined;
  return {
    store: 'app_store',
    reference: transaction.originalTransactionId,
    replacedReference: null,
    accountTag: transaction.appAccountToken ?? null,
    isSandbox: transaction.environment !== 'Production',
    status,
    tier,
    nextTier: renewalTier === tier ? null : renewalTier,
    willRenew: renewal.autoRenewStatus === 1,
    paymentId: transaction.webOrderLineItemId,
    isRenewal: transaction.transactionReason === 'RENEWAL',
    startsAt: new Date(transaction.purchaseDate).toISOString(),
    endsAt: new Date(graceEndMs ?? transaction.expiresDate).toISOString(),
    needsAcknowledgement: false,
  };
}

async function createApiToken(config: AppStoreConfig): Promise<string> {
  return new SignJWT({ bid: config.bundleId })
    .setProtectedHeader({ alg: 'ES256', kid: config.keyId, typ: 'JWT' })
    .setIssuer(config.issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(config.privateKey, 'ES256'));
}

async function requestStatuses(config: AppStoreConfig, transactionId: string): Promise<Response> {
  const path = `/inApps/v1/subscriptions/${transactionId}`;
  const options = { headers: { Authorization: `Bearer ${await createApiToken(config)}` } };
  const response = await requestStore(`${config.productionUrl}${path}`, options);
  // App Review buys in the sandbox, and production answers 401 until the app's first release.
  if (response.status !== 404 && response.status !== 401) return response;
  const sandboxResponse = await requestStore(`${config.sandboxUrl}${path}`, options);
  // After a 401, production may still know a transaction that the sandbox does not.
  return response.status === 401 && !sandboxResponse.ok ? response : sandboxResponse;
}

/** Reads the App Store Server API. TLS authenticates the response, including the JWS values in it. */
export async function readAppStoreState(
  config: AppStoreConfig,
  originalTransactionId: string,
): Promise<StoreState> {
  const response = await requestStatuses(config, originalTransactionId);
  if (UNKNOWN_TRANSACTION_STATUSES.includes(response.status)) {
    throw new AppError('purchase_invalid', `App Store lookup returned status ${response.status}`);
  }
  const { data } = await parseStoreResponse(statusResponseSchema, response);
  const item = data
    .flatMap((group) => group.lastTransactions)
    .find((entry) => entry.signedTransactionInfo.originalTransactionId === originalTransactionId);
  if (!item) throw new AppError('purchase_invalid', 'reference is not an original transaction ID');
  return convertSubscriptionItem(item);
}
