import { z } from 'zod';

import type { PurchaseClaim } from '@contracts/billing';
import { HOUR_MS } from '@contracts/durations';
import { defineEndpoint, emptyBodySchema } from '@contracts/endpoint';

import { findBoundSubscription, findTaggedUid } from './ownership';
import { createJwsSchema } from './stores/app-store';
import { getSubscriptionId } from './subscription-repository';
import { readStore, saveStoreReading } from './sync-purchase';
import type { FunctionDependencies } from '../dependencies';
import { getUserRefs } from '../firestore/user-refs';
import { enforceRateLimit, type RateLimit } from '../http/rate-limit';

const NOTIFICATION_RATE_LIMIT: RateLimit = {
  name: 'storeNotifications',
  maxRequestCount: 60,
  windowMs: HOUR_MS,
};

const transactionSchema = z.object({
  originalTransactionId: z.string().regex(/^\d{1,32}$/),
  appAccountToken: z.string().max(36).toLowerCase().optional(),
});

const notificationSchema = z.object({
  signedPayload: createJwsSchema(
    z.object({
      // Test and summary notifications name no transaction.
      data: z
        .object({ signedTransactionInfo: createJwsSchema(transactionSchema).optional() })
        .optional(),
    }),
  ),
});

/** The address for App Store Server Notifications, version 2. */
export const RECEIVE_APP_STORE_NOTIFICATION = defineEndpoint(
  '/billing/app-store-notification',
  notificationSchema,
  emptyBodySchema,
);

/**
 * The notification is untrusted: it only names a subscription to read from the store. To protect the
 * API quota, it must concern a live account and counts against that account's rate limit.
 */
export async function handleAppStoreNotification(
  dependencies: FunctionDependencies,
  { signedPayload }: z.infer<typeof notificationSchema>,
): Promise<void> {
  const transaction = signedPayload.data?.signedTransactionInfo;
  if (!transaction) return;
  const claim: PurchaseClaim = { store: 'app_store', reference: transaction.originalTransactionId };
  const subscriptionId = getSubscriptionId(dependencies.hmacKey, claim);
  const uid =
    (await findBoundSubscription(dependencies, subscriptionId))?.uid ??
    (await findTaggedUid(dependencies, transaction.appAccountToken));
  if (!uid) return;

  const refs = getUserRefs(dependencies.firestore, uid);
  await enforceRateLimit({ ...dependencies, refs }, NOTIFICATION_RATE_LIMIT);
  const reading = await readStore(dependencies, claim);
  if (typeof reading !== 'string') await saveStoreReading(dependencies, reading);
}
