import { Router, urlencoded } from 'express';
import { decodeJwt } from 'jose';

import { PRODUCT_IDS } from '@contracts/store-products';

import type { StoreSimulation } from './store-simulation';
import { type FakeSubscription, GRACE_PERIOD_MS } from './subscription-lifecycle';

const ACCESS_TOKEN = 'development-access-token';
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const STATE_NAMES: Record<FakeSubscription['status'], string> = {
  pending: 'PENDING',
  active: 'ACTIVE',
  grace: 'IN_GRACE_PERIOD',
  on_hold: 'ON_HOLD',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
  replaced: 'EXPIRED',
};

function createLineItems(subscription: FakeSubscription): object[] {
  const { status, tier, renewalTier, renewalCount } = subscription;
  const productId = PRODUCT_IDS[tier];
  if (status === 'pending') return [{ productId }];

  const graceMs = status === 'grace' || status === 'on_hold' ? GRACE_PERIOD_MS : 0;
  const orderSuffix = renewalCount > 0 ? `..${renewalCount - 1}` : '';
  // Google's JSON omits a field whose value is false.
  const autoRenewingPlan = subscription.willRenew ? { autoRenewEnabled: true } : {};
  const item = {
    productId,
    expiryTime: new Date(subscription.periodEndMs + graceMs).toISOString(),
    latestSuccessfulOrderId: `GPA.${subscription.orderNumber}${orderSuffix}`,
  };
  if (renewalTier === tier) return [{ ...item, autoRenewingPlan }];
  const replacement = { productId: PRODUCT_IDS[renewalTier] };
  return [
    { ...replacement, autoRenewingPlan },
    { ...item, autoRenewingPlan: {}, deferredItemReplacement: replacement },
  ];
}

function createPurchaseResource(subscription: FakeSubscription): object {
  const { status, accountTag, isFinished } = subscription;
  const isCancelled = status === 'active' && !subscription.willRenew;
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${isCancelled ? 'CANCELED' : STATE_NAMES[status]}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${isFinished ? 'ACKNOWLEDGED' : 'PENDING'}`,
    lineItems: createLineItems(subscription),
    linkedPurchaseToken: subscription.replacedReference,
    ...(status !== 'pending' && { startTime: new Date(subscription.orderedAtMs).toISOString() }),
    ...(status === 'replaced' && { canceledStateContext: { replacementCancellation: {} } }),
    ...(accountTag && { externalAccountIdentifiers: { obfuscatedExternalAccountId: accountTag } }),
    ...(subscription.isSandbox && { testPurchase: {} }),
  };
}

function createPurchasesRouter(simulation: StoreSimulation): Router {
  return Router()
    .use((request, response, next) => {
      if (request.get('authorization') === `Bearer ${ACCESS_TOKEN}`) next();
      else response.sendStatus(401);
    })
    .get('/subscriptionsv2/tokens/:token', (request, response) => {
      const subscription = simulation.findByReference('play_store', request.params.token);
      if (subscription) response.json(createPurchaseResource(subscription));
      else response.sendStatus(400);
    })
    .post<string, { token: string }>(
      '/subscriptions/:productId/tokens/:token\\:acknowledge',
      (request, response) => {
        const subscription = simulation.findByReference('play_store', request.params.token);
        if (subscription) subscription.isFinished = true;
        response.sendStatus(subscription ? 204 : 400);
      },
    );
}

/** Google's OAuth token endpoint and the Play Developer API. */
export function createPlayStoreApi(simulation: StoreSimulation): Router {
  return Router()
    .post('/token', urlencoded(), (request, response) => {
      if (decodeJwt(request.body.assertion).scope === SCOPE) {
        response.json({ access_token: ACCESS_TOKEN, expires_in: 3_600, token_type: 'Bearer' });
      } else {
        response.status(400).json({ error: 'invalid_scope' });
      }
    })
    .use(
      '/androidpublisher/v3/applications/:packageName/purchases',
      createPurchasesRouter(simulation),
    );
}
