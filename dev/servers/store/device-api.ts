import { json, Router } from 'express';

import { orderSchema, storeAccountSchema, storeActionSchema } from './device-protocol';
import type { StoreSimulation } from './store-simulation';
import type { FakeSubscription } from './subscription-lifecycle';

const PRICES_IN_EUROS = { tier1: 4.99, tier2: 8.99, tier3: 15.99 };

/** A device lists a running subscription. Play also lists a pending one; StoreKit does not. */
function getDevicePurchase(subscription: FakeSubscription | undefined): object | null {
  if (!subscription) return null;
  const { store, status, reference, isFinished } = subscription;
  const isListed =
    status === 'active' || status === 'grace' || (status === 'pending' && store === 'play_store');
  return isListed ? { reference, isFinished } : null;
}

/** What StoreKit and Play Billing do on a phone, for the development client. */
export function createDeviceApi(simulation: StoreSimulation): Router {
  const findSubscription = (body: unknown): FakeSubscription | undefined =>
    simulation.findByStoreAccount(storeAccountSchema.parse(body));

  return Router()
    .use(json(), (_request, response, next) => {
      response.set({ 'Access-Control-Allow-Origin': '*', 'Access-Control-Allow-Headers': '*' });
      next();
    })
    .post('/prices', (_request, response) => response.json(PRICES_IN_EUROS))
    .post('/purchase', ({ body }, response) =>
      response.json(getDevicePurchase(findSubscription(body))),
    )
    .post('/order', ({ body }, response) => {
      simulation.placeOrder(orderSchema.parse(body));
      response.json(null);
    })
    .post('/finish', ({ body }, response) => {
      const subscription = findSubscription(body);
      if (subscription?.store === 'app_store') subscription.isFinished = true;
      response.json(null);
    })
    .post('/action', ({ body }, response) => {
      simulation.applyAction(storeAccountSchema.parse(body), storeActionSchema.parse(body.action));
      response.json(null);
    });
}
