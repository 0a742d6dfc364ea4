import { Router } from 'express';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { z } from 'zod';

import { PRODUCT_IDS } from '@contracts/store-products';

import type { StoreSimulation } from './store-simulation';
import { type FakeSubscription, GRACE_PERIOD_MS } from './subscription-lifecycle';

const TRANSACTION_NOT_FOUND = { errorCode: 4040010, errorMessage: 'Transaction id not found.' };
const STATUS_CODES: Partial<Record<FakeSubscription['status'], number>> = {
  active: 1,
  expired: 2,
  on_hold: 3,
  grace: 4,
  refunded: 5,
};

const tokenClaimsSchema = z.object({
  iss: z.string(),
  bid: z.string(),
  aud: z.literal('appstoreconnect-v1'),
  exp: z.number(),
});

function encodeTransaction(subscription: FakeSubscription): string {
  const paymentNumber = `${subscription.orderNumber}${subscription.renewalCount}`;
  return new UnsecuredJWT({
    originalTransactionId: subscription.reference,
    webOrderLineItemId: paymentNumber,
    productId: PRODUCT_IDS[subscription.tier],
    purchaseDate: subscription.periodStartMs,
    expiresDate: subscription.periodEndMs,
    transactionReason: subscription.renewalCount > 0 ? 'RENEWAL' : 'PURCHASE',
    environment: subscription.isSandbox ? 'Sandbox' : 'Production',
    appAccountToken: subscription.accountTag ?? undefined,
  }).encode();
}

function encodeRenewalInfo(subscription: FakeSubscription): string {
  const isInGrace = subscription.status === 'grace';
  return new UnsecuredJWT({
    autoRenewStatus: Number(subscription.willRenew),
    autoRenewProductId: PRODUCT_IDS[subscription.renewalTier],
    gracePeriodExpiresDate: isInGrace ? subscription.periodEndMs + GRACE_PERIOD_MS : undefined,
  }).encode();
}

/** Returns the body of a server notification about `subscription`. */
export function createAppStoreNotification(subscription: FakeSubscription): object {
  const data = { signedTransactionInfo: encodeTransaction(subscription) };
  return { signedPayload: new UnsecuredJWT({ data }).encode() };
}

/** The App Store Server API. The fake holds no keys, so it checks a token's claims only. */
export function createAppStoreApi(simulation: StoreSimulation): Router {
  return Router().get('/:environment/inApps/v1/subscriptions/:id', (request, response) => {
    const token = request.get('authorization')?.replace('Bearer ', '');
    if (!token || !tokenClaimsSchema.safeParse(decodeJwt(token)).success) {
      return response.sendStatus(401);
    }
    const subscription = simulation.findByReference('app_store', request.params.id);
    const status = subscription && STATUS_CODES[subscription.status];
    if (!status || subscription.isSandbox !== (request.params.environment === 'sandbox')) {
      return response.status(404).json(TRANSACTION_NOT_FOUND);
    }
    const item = {
      status,
      originalTransactionId: subscription.reference,
      signedTransactionInfo: encodeTransaction(subscription),
      signedRenewalInfo: encodeRenewalInfo(subscription),
    };
    return response.json({ data: [{ lastTransactions: [item] }] });
  });
}
