import { randomUUID } from 'node:crypto';

import express from 'express';
import { afterAll } from 'vitest';

import { DAY_MS, getTimestampAfter } from '@contracts/durations';
import type { Entitlement } from '@contracts/entitlement';
import type { Tier } from '@contracts/plans';
import type { Store } from '@contracts/store-products';
import type { BillingAccount } from '@functions/billing/subscription';
import { readStore } from '@functions/billing/sync-purchase';
import { applyElapsedTime, applyStoreReading } from '@functions/billing/transition';

import { createFakeStoreConfig } from '../../../dev/functions/store-config';
import type { Order, StoreAction } from '../../../dev/servers/store/device-protocol';
import { createFakeStore } from '../../../dev/servers/store/fake-store';
import { buildEntitlement } from '../../support/builders';
import { listenOnFreePort } from '../../support/serve-functions';

const START_TIME = new Date('2027-03-01T00:00:00Z');

/** Returns the time `dayCount` days after a scenario's start. */
export const getDayTimestamp = (dayCount: number) =>
  getTimestampAfter(START_TIME, dayCount * DAY_MS);

/**
 * Returns a factory of scenarios: one account in memory, which starts as a trial and reads the fake
 * store through the production clients. Time moves only in `advanceDays`. Use one scenario at a time.
 */
export async function startScenarioStore() {
  let now = START_TIME;
  const fakeStore = createFakeStore(() => now);
  const server = await listenOnFreePort(express().use(fakeStore.router));
  afterAll(server.close);
  const dependencies = {
    stores: createFakeStoreConfig(server.url),
    hmacKey: 'key',
    getCurrentTime: () => now,
  };

  return function createScenario(store: Store, onTransition?: (entitlement: Entitlement) => void) {
    now = START_TIME;
    const storeAccount = { store, storeAccountId: randomUUID() };
    const entitlement = buildEntitlement({
      periodStart: getDayTimestamp(0),
      periodEnd: getDayTimestamp(7),
    });
    let account: BillingAccount = { uid: 'uid', entitlement, subscriptions: [] };

    const takeReading = (claim = fakeStore.findByStoreAccount(storeAccount)) =>
      readStore(dependencies, claim);

    function applyReading(reading) {
      account =
        typeof reading === 'string'
          ? applyElapsedTime(account, undefined, now)
          : applyStoreReading(account, reading, undefined, now);
      onTransition?.(account.entitlement);
      return account.entitlement;
    }

    const syncWithStore = async () => applyReading(await takeReading());
    const placeOrder = (tier: Tier, options?: Partial<Order>) =>
      fakeStore.placeOrder({ ...storeAccount, tier, accountTag: null, ...options });

    return {
      takeReading,
      applyReading,
      syncWithStore,
      placeOrder,
      buyTier(tier: Tier, options?: Partial<Order>) {
        placeOrder(tier, options);
        return syncWithStore();
      },
      applyAction: (action: StoreAction) => fakeStore.applyAction(storeAccount, action),
      getStoreSubscription: () => fakeStore.findByStoreAccount(storeAccount),
      getEntitlement: () => account.entitlement,
      getCurrentTime: () => now,
      advanceDays(dayCount: number) {
        now = new Date(now.getTime() + dayCount * DAY_MS);
      },
      spendCredits(credits: number) {
        account.entitlement.creditsUsed += credits;
      },
    };
  };
}
