import { afterEach, describe, expect, it } from 'vitest';

import { GET_ACCOUNT } from '@contracts/account';
import { GET_USAGE, REFRESH_SUBSCRIPTION } from '@contracts/billing';
import { DAY_MS, getTimestampAfter, HOUR_MS } from '@contracts/durations';
import { RECEIVE_APP_STORE_NOTIFICATION } from '@functions/billing/app-store-notification';
import { syncSubscriptions } from '@functions/billing/sync-subscriptions';

import { createAppStoreNotification } from '../../dev/servers/store/app-store-api';
import { PERIOD_MS } from '../../dev/servers/store/subscription-lifecycle';
import { createTestClient } from '../support/test-user';
import { createBuyer, createSubscriber, markAccountDeleted } from './support/store-customer';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
afterEach(async () => {
  server.store.setOutage(null);
  await server.firestore.recursiveDelete(server.firestore.collection('storeSubscriptions'));
});

const requestEntitlement = async (user) => (await user.callEndpoint(GET_ACCOUNT)).entitlement;

describe('a request after periodEnd', () => {
  it('expires a paid plan that has no store subscription', async () => {
    const user = await server.createUser({ plan: 'tier1' });

    server.clock.advance(7 * DAY_MS);

    expect(await requestEntitlement(user)).toMatchObject({ status: 'expired' });
  });

  it('is charged to the renewed period', async () => {
    const { user } = await createSubscriber(server);
    server.clock.advance(PERIOD_MS);

    await user.askQuestion();

    const [ledgerEntry] = await user.readLedger();
    expect(await user.readEntitlement()).toMatchObject({ creditsUsed: ledgerEntry.credits });
  });
});

describe('a store outage at renewal', () => {
  async function reachRenewalInOutage() {
    const { user } = await createSubscriber(server);
    server.store.setOutage(/play-store/);
    server.clock.advance(PERIOD_MS);
    return { user, entitlement: await requestEntitlement(user) };
  }

  it('keeps the plan, without new credits', async () => {
    const { entitlement } = await reachRenewalInOutage();

    expect(entitlement).toMatchObject({
      status: 'active',
      creditsUsed: 3_000,
      subscription: { status: 'unconfirmed' },
    });
  });

  it('lets the user ask', async () => {
    const { user } = await reachRenewalInOutage();

    await user.askQuestion();

    expect(await user.readLedger()).toHaveLength(1);
  });

  it('ends with the new allowance', async () => {
    const { user } = await reachRenewalInOutage();

    server.store.setOutage(null);
    server.clock.advance(HOUR_MS);

    expect(await requestEntitlement(user)).toMatchObject({
      creditsUsed: 0,
      subscription: { status: 'active' },
    });
  });

  it('is bridged for at most 3 days', async () => {
    const { user } = await reachRenewalInOutage();

    server.clock.advance(3 * DAY_MS);

    expect(await requestEntitlement(user)).toMatchObject({ status: 'expired' });
  });

  it('does not extend a cancelled plan', async () => {
    const { user, purchase } = await createSubscriber(server);
    server.store.applyAction(purchase, 'cancel');
    await user.callEndpoint(REFRESH_SUBSCRIPTION);

    server.store.setOutage(/play-store/);
    server.clock.advance(PERIOD_MS);

    expect(await requestEntitlement(user)).toMatchObject({ status: 'expired' });
  });
});

describe('the schedule', () => {
  function runScheduleAfter(durationMs: number) {
    server.clock.advance(durationMs);
    return syncSubscriptions(server.dependencies);
  }

  it('applies a renewal', async () => {
    const { user } = await createSubscriber(server);

    await runScheduleAfter(PERIOD_MS);

    expect(await user.readEntitlement()).toMatchObject({ status: 'active', creditsUsed: 0 });
  });

  it('finds a Play refund within a day', async () => {
    const { user, purchase } = await createSubscriber(server);
    server.store.applyAction(purchase, 'refund');

    await runScheduleAfter(DAY_MS);

    expect(await user.readEntitlement()).toMatchObject({ status: 'expired' });
  });

  it('retries a failed acknowledgement within an hour', async () => {
    server.store.setOutage(/acknowledge/);
    const { purchase } = await createSubscriber(server);
    server.store.setOutage(null);

    await runScheduleAfter(HOUR_MS);

    expect(purchase.isFinished).toBe(true);
  });

  it('stops synchronizing a deleted account', async () => {
    const { user } = await createSubscriber(server);
    await markAccountDeleted(user);

    await runScheduleAfter(DAY_MS);

    expect((await server.firestore.collection('storeSubscriptions').get()).size).toBe(0);
  });
});

describe('an App Store notification', () => {
  const sendNotification = (body) =>
    createTestClient(server).callEndpoint(RECEIVE_APP_STORE_NOTIFICATION, body);

  it('applies a refund', async () => {
    const { user, purchase } = await createSubscriber(server, { store: 'app_store' });
    server.store.applyAction(purchase, 'refund');

    await sendNotification(createAppStoreNotification(purchase));

    expect(await user.readEntitlement()).toMatchObject({ status: 'expired' });
  });

  it('grants a purchase that the app never submitted', async () => {
    const { user, purchase } = await createBuyer(server, { store: 'app_store' });

    await sendNotification(createAppStoreNotification(purchase));

    expect(await user.readEntitlement()).toMatchObject({ plan: 'tier2' });
  });

  it('is not trusted about the tier', async () => {
    const { user, purchase } = await createSubscriber(server, { store: 'app_store' });

    await sendNotification(createAppStoreNotification({ ...purchase, tier: 'tier3' }));

    expect(await user.readEntitlement()).toMatchObject({ plan: 'tier2' });
  });

  it('is not trusted about the account', async () => {
    const { user, purchase } = await createBuyer(server, { store: 'app_store', accountTag: null });

    await sendNotification(createAppStoreNotification({ ...purchase, accountTag: user.user.id }));

    expect(await user.readEntitlement()).toMatchObject({ plan: 'trial' });
  });

  it('fails during a store outage, so that Apple sends it again', async () => {
    const { purchase } = await createSubscriber(server, { store: 'app_store' });
    server.store.setOutage(/app-store/);

    await expect(sendNotification(createAppStoreNotification(purchase))).rejects.toMatchObject({
      code: 'store_unavailable',
    });
  });

  it('is refused when it is not a JWS', async () => {
    await expect(sendNotification({ signedPayload: 'text' })).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });
});

it('sums the ledger by day, counting a charge at midnight for the day that begins', async () => {
  const user = await server.createUser();
  const getTime = (hourCount: number) => getTimestampAfter(new Date(0), hourCount * HOUR_MS);
  await user.refs.ledger.add({ credits: 12, createdAt: getTime(1) });
  await user.refs.ledger.add({ credits: 8, createdAt: getTime(23) });
  await user.refs.ledger.add({ credits: 30, createdAt: getTime(24) });
  const days = [0, 24, 48].map((hourCount) => ({
    start: getTime(hourCount),
    end: getTime(hourCount + 24),
  }));

  expect((await user.callEndpoint(GET_USAGE, { days })).days).toEqual([
    { credits: 20, questionCount: 2 },
    { credits: 30, questionCount: 1 },
    { credits: 0, questionCount: 0 },
  ]);
});
