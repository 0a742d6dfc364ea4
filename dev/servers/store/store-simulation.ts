import { isHigherTier, type Store } from '@contracts/store-products';

import type { Order, StoreAccount, StoreAction } from './device-protocol';
import {
  advanceSubscription,
  createNumericId,
  createSubscription,
  type FakeSubscription,
  STORE_ACTIONS,
} from './subscription-lifecycle';

export interface StoreSimulation {
  findByReference: (store: Store, reference: string) => FakeSubscription | undefined;
  /** Returns the store account's newest subscription. */
  findByStoreAccount: (storeAccount: StoreAccount) => FakeSubscription | undefined;
  /** Subscribes, or changes the tier of the store account's running subscription. */
  placeOrder: (order: Order) => FakeSubscription;
  applyAction: (storeAccount: StoreAccount, action: StoreAction) => void;
}

/** An Apple account keeps one original transaction ID, and an upgrade restarts the billing cycle. */
function changeAppStorePlan(
  current: FakeSubscription,
  order: Order,
  nowMs: number,
): FakeSubscription {
  if (current.status === 'active' && !isHigherTier(order.tier, current.tier)) {
    return Object.assign(current, { renewalTier: order.tier, willRenew: true });
  }
  return Object.assign(current, createSubscription(order, nowMs), { reference: current.reference });
}

/** Play issues a new token for a plan change and keeps the billing cycle. */
function replacePlayToken(
  current: FakeSubscription,
  order: Order,
  nowMs: number,
): FakeSubscription {
  const upgrade = isHigherTier(order.tier, current.tier) && {
    tier: order.tier,
    orderNumber: createNumericId(),
    renewalCount: 0,
  };
  current.status = 'replaced';
  return {
    ...current,
    ...upgrade,
    status: 'active',
    reference: createNumericId(),
    replacedReference: current.reference,
    renewalTier: order.tier,
    willRenew: true,
    orderedAtMs: nowMs,
    isFinished: false,
  };
}

/** The rules of both stores, without HTTP. It changes `subscriptions` in place. */
export function createStoreSimulation(
  getCurrentTime: () => Date,
  subscriptions: FakeSubscription[],
): StoreSimulation {
  function findNewest(isMatch: (entry: FakeSubscription) => boolean): FakeSubscription | undefined {
    const subscription = subscriptions.findLast(isMatch);
    if (subscription) advanceSubscription(subscription, getCurrentTime().getTime());
    return subscription;
  }

  function findByStoreAccount({
    store,
    storeAccountId,
  }: StoreAccount): FakeSubscription | undefined {
    return findNewest((entry) => entry.store === store && entry.storeAccountId === storeAccountId);
  }

  return {
    findByStoreAccount,
    findByReference: (store, reference) =>
      findNewest((entry) => entry.store === store && entry.reference === reference),
    placeOrder(order) {
      const nowMs = getCurrentTime().getTime();
      const current = findByStoreAccount(order);
      if (current?.store === 'app_store') return changeAppStorePlan(current, order, nowMs);
      const subscription =
        current?.status === 'active'
          ? replacePlayToken(current, order, nowMs)
          : createSubscription(order, nowMs);
      subscriptions.push(subscription);
      return subscription;
    },
    applyAction(storeAccount, action) {
      const subscription = findByStoreAccount(storeAccount);
      if (subscription) STORE_ACTIONS[action](subscription, getCurrentTime().getTime());
    },
  };
}
