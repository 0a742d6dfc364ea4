import { afterEach, describe, expect, it } from 'vitest';

import {
  readPurchasesForExport,
  releaseStoreSubscriptions,
} from '@functions/billing/account-records';

import {
  createBuyer,
  createSubscriber,
  markAccountDeleted,
  submitPurchase,
} from './support/store-customer';
import { startTestServer } from './support/test-server';
import { PENDING_PAYMENT_MS } from '../../dev/servers/store/device-protocol';
import { PERIOD_MS } from '../../dev/servers/store/subscription-lifecycle';

const server = await startTestServer();
afterEach(() => server.store.setOutage(null));

describe('a submitted purchase', () => {
  it.each(['app_store', 'play_store'])('grants the tier that %s reports', async (store) => {
    const { user, purchase } = await createBuyer(server, { store });

    const { account } = await submitPurchase(user, purchase);

    expect(account.entitlement).toMatchObject({ plan: 'tier2', subscription: { store } });
  });

  it.each(['app_store', 'play_store'])('is refused when %s does not know it', async (store) => {
    const user = await server.createUser();

    await expect(submitPurchase(user, { store, reference: '12345' })).rejects.toMatchObject({
      code: 'purchase_invalid',
    });
  });

  it('is refused when its reference is not one path segment', async () => {
    const user = await server.createUser();

    await expect(
      submitPurchase(user, { store: 'play_store', reference: '../orders' }),
    ).rejects.toMatchObject({ code: 'invalid_request' });
  });

  it('gives no second allowance when it is submitted again', async () => {
    const { user, purchase } = await createSubscriber(server);

    await submitPurchase(user, purchase);

    expect(await user.readEntitlement()).toMatchObject({ creditsUsed: 3_000 });
  });

  it('grants nothing while its payment is pending', async () => {
    const { user, purchase } = await createBuyer(server, { isPending: true });

    expect(await submitPurchase(user, purchase)).toMatchObject({
      status: 'pending',
      account: { entitlement: { plan: 'trial' } },
    });
  });

  it('is granted once its pending payment has cleared', async () => {
    const { user, purchase } = await createBuyer(server, { isPending: true });

    server.clock.advance(PENDING_PAYMENT_MS);

    expect(await submitPurchase(user, purchase)).toMatchObject({ status: 'active' });
  });

  it('leaves the trial running when it was refunded', async () => {
    const { user, purchase } = await createBuyer(server);
    server.store.applyAction(purchase, 'refund');

    expect(await submitPurchase(user, purchase)).toMatchObject({
      status: 'inactive',
      account: { entitlement: { plan: 'trial', status: 'active' } },
    });
  });

  it('is refused as retryable during a store outage', async () => {
    const { user, purchase } = await createBuyer(server);
    server.store.setOutage(/play-store/);

    await expect(submitPurchase(user, purchase)).rejects.toMatchObject({
      code: 'store_unavailable',
    });
  });

  it('is acknowledged to Play after the grant', async () => {
    const { purchase } = await createSubscriber(server);

    expect(purchase.isFinished).toBe(true);
  });
});

describe('a second subscription', () => {
  async function buyInBothStores() {
    const { user, purchase: first } = await createSubscriber(server, { store: 'app_store' });
    return { user, first, second: server.store.placeOrder({ ...first, store: 'play_store' }) };
  }

  it('is refused', async () => {
    const { user, second } = await buyInBothStores();

    await expect(submitPurchase(user, second)).rejects.toMatchObject({
      code: 'subscribed_in_other_store',
    });
  });

  it('stays unacknowledged, so that Play refunds it', async () => {
    const { user, second } = await buyInBothStores();

    await Promise.allSettled([submitPurchase(user, second)]);

    expect(second.isFinished).toBe(false);
  });

  it('is granted when the first was refunded without notice', async () => {
    const { user, first, second } = await buyInBothStores();
    server.store.applyAction(first, 'refund');

    const { account } = await submitPurchase(user, second);

    expect(account.entitlement).toMatchObject({
      creditsUsed: 0,
      subscription: { store: 'play_store' },
    });
  });
});

describe('ownership', () => {
  it.each([
    ['holds', createSubscriber],
    ['has paid for but not submitted', createBuyer],
  ])('refuses a purchase that another account %s', async (_state, createOwner) => {
    const { purchase } = await createOwner(server);

    await expect(submitPurchase(await server.createUser(), purchase)).rejects.toMatchObject({
      code: 'purchase_owned_by_other_account',
    });
  });

  it('gives an untagged purchase to one of two accounts that claim it at once', async () => {
    const { user, purchase } = await createBuyer(server, { accountTag: null });
    const users = [user, await server.createUser()];

    await Promise.allSettled(users.map((claimant) => submitPurchase(claimant, purchase)));

    const entitlements = await Promise.all(users.map((claimant) => claimant.readEntitlement()));
    expect(entitlements.map(({ plan }) => plan).sort()).toEqual(['tier2', 'trial']);
  });

  it('moves a lapsed App Store subscription to the account that pays for it again', async () => {
    const { user, purchase } = await createSubscriber(server, { store: 'app_store' });
    server.store.applyAction(purchase, 'cancel');
    server.clock.advance(PERIOD_MS);
    const newUser = await server.createUser();

    await submitPurchase(
      newUser,
      server.store.placeOrder({ ...purchase, accountTag: newUser.user.id }),
    );

    expect(await newUser.readEntitlement()).toMatchObject({ plan: 'tier2', status: 'active' });
    expect(await user.readEntitlement()).toMatchObject({ status: 'expired' });
  });
});

describe('after the account is deleted', () => {
  async function createDeletedSubscriber(order = {}) {
    const { user, purchase } = await createSubscriber(server, order);
    await markAccountDeleted(user);
    await releaseStoreSubscriptions(server.dependencies, user.uid);
    return { user, purchase };
  }

  async function restoreInNewAccount(purchase) {
    return (await submitPurchase(await server.createUser(), purchase)).account.entitlement;
  }

  it('only creditsUsed remains, under the hash, until periodEnd', async () => {
    const { user } = await createDeletedSubscriber();
    const { subscription, periodEnd } = await user.readEntitlement();

    const documents = await server.firestore.getAll(
      server.firestore.doc(`storeSubscriptions/${subscription.id}`),
      server.firestore.doc(`releasedSubscriptions/${subscription.id}`),
    );

    expect(documents.map((document) => document.data())).toEqual([
      undefined,
      { creditsUsed: 3_000, expiresAt: periodEnd },
    ]);
  });

  it('restoring does not refill the credits', async () => {
    const { purchase } = await createDeletedSubscriber();

    expect(await restoreInNewAccount(purchase)).toMatchObject({
      plan: 'tier2',
      creditsUsed: 3_000,
    });
  });

  it.each(['app_store', 'play_store'])(
    'restoring an upgrade from %s does not refill them',
    async (store) => {
      const { purchase } = await createDeletedSubscriber({ store });
      server.clock.advance(PERIOD_MS / 2);

      const upgrade = server.store.placeOrder({ ...purchase, tier: 'tier3' });

      expect(await restoreInNewAccount(upgrade)).toMatchObject({
        plan: 'tier3',
        creditsUsed: 3_000,
      });
    },
  );

  it('restoring in an unpaid grace period does not refill them', async () => {
    const { purchase } = await createDeletedSubscriber();
    server.store.applyAction(purchase, 'declinePayments');
    server.clock.advance(PERIOD_MS);

    expect(await restoreInNewAccount(purchase)).toMatchObject({
      plan: 'tier2',
      creditsUsed: 10_000,
    });
  });

  it('restoring after a paid renewal gives the new allowance', async () => {
    const { purchase } = await createDeletedSubscriber();
    server.clock.advance(PERIOD_MS);

    expect(await restoreInNewAccount(purchase)).toMatchObject({ plan: 'tier2', creditsUsed: 0 });
  });
});

it('exports a purchase without its reference', async () => {
  const { user, purchase } = await createSubscriber(server);

  const purchases = await readPurchasesForExport(server.dependencies, user.uid);

  expect(purchases).toMatchObject([{ store: 'play_store', tier: 'tier2' }]);
  expect(JSON.stringify(purchases)).not.toContain(purchase.reference);
});
