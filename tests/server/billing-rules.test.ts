import { describe, expect, it } from 'vitest';

import type { Tier } from '@contracts/plans';
import { type Store, storeSchema } from '@contracts/store-products';

import { getDayTimestamp, startScenarioStore } from './support/billing-scenario';

const createScenario = await startScenarioStore();

/** Subscribes on day 0 for 30 days, and spends 3,000 credits. */
async function createSubscriber(store: Store, tier: Tier = 'tier2', options = {}) {
  const scenario = createScenario(store);
  await scenario.buyTier(tier, options);
  scenario.spendCredits(3_000);
  return scenario;
}

async function createSubscriberInGracePeriod(store: Store) {
  const scenario = await createSubscriber(store);
  scenario.applyAction('declinePayments');
  scenario.advanceDays(31);
  await scenario.syncWithStore();
  return scenario;
}

describe.each(storeSchema.options)('%s', (store) => {
  it('starts the first period without the credits that the trial used', async () => {
    const scenario = createScenario(store);
    scenario.spendCredits(1_500);

    expect(await scenario.buyTier('tier1')).toMatchObject({
      plan: 'tier1',
      status: 'active',
      creditsAllowance: 5_000,
      creditsUsed: 0,
      periodEnd: getDayTimestamp(30),
    });
  });

  it('resets creditsUsed at a renewal, without carry-over', async () => {
    const scenario = await createSubscriber(store);

    scenario.advanceDays(30);

    expect(await scenario.syncWithStore()).toMatchObject({
      creditsAllowance: 10_000,
      creditsUsed: 0,
      periodEnd: getDayTimestamp(60),
    });
  });

  it('applies an upgrade at once and keeps creditsUsed', async () => {
    const scenario = await createSubscriber(store);

    scenario.advanceDays(10);

    expect(await scenario.buyTier('tier3')).toMatchObject({
      plan: 'tier3',
      creditsAllowance: 20_000,
      creditsUsed: 3_000,
    });
  });

  it('resets creditsUsed when an upgrade follows a renewal that was never read', async () => {
    const scenario = await createSubscriber(store);

    scenario.advanceDays(35);

    expect(await scenario.buyTier('tier3')).toMatchObject({ plan: 'tier3', creditsUsed: 0 });
  });

  it('keeps the tier and the credits after a downgrade', async () => {
    const scenario = await createSubscriber(store);

    expect(await scenario.buyTier('tier1')).toMatchObject({
      plan: 'tier2',
      creditsAllowance: 10_000,
      creditsUsed: 3_000,
      subscription: { nextTier: 'tier1' },
    });
  });

  it('applies a downgrade at the next renewal', async () => {
    const scenario = await createSubscriber(store);
    await scenario.buyTier('tier1');

    scenario.advanceDays(30);

    expect(await scenario.syncWithStore()).toMatchObject({
      plan: 'tier1',
      creditsAllowance: 5_000,
      creditsUsed: 0,
      subscription: { nextTier: null },
    });
  });

  it('keeps a cancelled plan until periodEnd', async () => {
    const scenario = await createSubscriber(store);
    scenario.applyAction('cancel');

    scenario.advanceDays(29);

    expect(await scenario.syncWithStore()).toMatchObject({
      status: 'active',
      cancelAtPeriodEnd: true,
      periodEnd: getDayTimestamp(30),
    });
  });

  it('ends a cancelled plan at periodEnd', async () => {
    const scenario = await createSubscriber(store);
    scenario.applyAction('cancel');

    scenario.advanceDays(30);

    expect(await scenario.syncWithStore()).toMatchObject({
      status: 'expired',
      subscription: { status: 'ended' },
    });
  });

  it('gives no credits for cancelling and resuming', async () => {
    const scenario = await createSubscriber(store);
    scenario.applyAction('cancel');
    await scenario.syncWithStore();

    scenario.applyAction('resume');

    expect(await scenario.syncWithStore()).toMatchObject({
      cancelAtPeriodEnd: false,
      creditsUsed: 3_000,
    });
  });

  it('keeps the plan in a grace period, without new credits', async () => {
    const scenario = await createSubscriberInGracePeriod(store);

    expect(scenario.getEntitlement()).toMatchObject({
      status: 'active',
      creditsUsed: 3_000,
      periodEnd: getDayTimestamp(37),
      subscription: { status: 'grace' },
    });
  });

  it('resets creditsUsed when the payment succeeds in the grace period', async () => {
    const scenario = await createSubscriberInGracePeriod(store);

    scenario.applyAction('fixPayment');

    expect(await scenario.syncWithStore()).toMatchObject({
      creditsUsed: 0,
      periodEnd: getDayTimestamp(60),
    });
  });

  it('suspends the plan when the grace period ends in a hold', async () => {
    const scenario = await createSubscriberInGracePeriod(store);

    scenario.advanceDays(6);

    expect(await scenario.syncWithStore()).toMatchObject({
      status: 'expired',
      subscription: { status: 'on_hold' },
    });
  });

  it('starts a new period when the payment succeeds during a hold', async () => {
    const scenario = await createSubscriberInGracePeriod(store);
    scenario.advanceDays(9);
    await scenario.syncWithStore();

    scenario.applyAction('fixPayment');

    expect(await scenario.syncWithStore()).toMatchObject({
      status: 'active',
      creditsUsed: 0,
      periodEnd: getDayTimestamp(70),
    });
  });

  it('ends a refunded plan at once', async () => {
    const scenario = await createSubscriber(store);

    scenario.applyAction('refund');

    expect(await scenario.syncWithStore()).toMatchObject({ status: 'expired' });
  });

  it('gives a full allowance to a new purchase after a refund', async () => {
    const scenario = await createSubscriber(store);
    scenario.applyAction('refund');
    await scenario.syncWithStore();

    expect(await scenario.buyTier('tier3')).toMatchObject({ status: 'active', creditsUsed: 0 });
  });

  it('gives no second allowance at a sandbox renewal', async () => {
    const scenario = await createSubscriber(store, 'tier2', { isSandbox: true });

    scenario.advanceDays(30);

    expect(await scenario.syncWithStore()).toMatchObject({ status: 'active', creditsUsed: 3_000 });
  });

  it.each([
    ['sandbox', true, 3_000],
    ['paid', false, 0],
  ])(
    'after a sandbox subscription, starts a %s one (isSandbox %s) at creditsUsed %i',
    async (_kind, isSandbox, creditsUsed) => {
      const scenario = await createSubscriber(store, 'tier2', { isSandbox: true });
      scenario.applyAction('cancel');
      scenario.advanceDays(40);

      expect(await scenario.buyTier('tier2', { isSandbox })).toMatchObject({
        status: 'active',
        creditsUsed,
      });
    },
  );
});

it('keeps the running period when the App Store charges a renewal early', async () => {
  const scenario = await createSubscriber('app_store');
  await scenario.buyTier('tier1');
  scenario.advanceDays(29.5);

  scenario.applyAction('renew');

  expect(await scenario.syncWithStore()).toMatchObject({
    plan: 'tier2',
    creditsUsed: 3_000,
    periodEnd: getDayTimestamp(30),
  });
});

it('keeps the plan when a replaced Play token is read before its successor', async () => {
  const scenario = await createSubscriber('play_store');
  const firstToken = scenario.getStoreSubscription();
  scenario.placeOrder('tier3');

  const entitlement = scenario.applyReading(await scenario.takeReading(firstToken));

  expect(entitlement).toMatchObject({ plan: 'tier2', status: 'active', creditsUsed: 3_000 });
});

it('gives no credits when the store only moves the renewal date', async () => {
  const scenario = await createSubscriber('app_store');

  const entitlement = scenario.applyReading({
    ...(await scenario.takeReading()),
    endsAt: getDayTimestamp(45),
  });

  expect(entitlement).toMatchObject({ creditsUsed: 3_000, periodEnd: getDayTimestamp(45) });
});
