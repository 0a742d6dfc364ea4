import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { TIERS } from '@contracts/plans';
import { storeSchema } from '@contracts/store-products';

import { startScenarioStore } from './support/billing-scenario';

const createScenario = await startScenarioStore();
const PARAMETERS = { seed: 4906, numRuns: 40 };

const stepArbitrary = fc.record({
  dayCount: fc.constantFrom(0.5, 3, 12, 20, 31),
  event: fc.constantFrom(...TIERS, 'cancel', 'resume', 'declinePayments', 'fixPayment', 'refund'),
});
const historyArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 8 });
/** For each step, the readings that reach the server, as indexes into those taken so far. */
const deliveriesArbitrary = fc.array(fc.array(fc.nat(), { maxLength: 4 }), {
  minLength: 8,
  maxLength: 8,
});

/** Returns the number of periods that the event paid for. */
async function applyStoreEvent(scenario, event): Promise<number> {
  const { status, tier, renewalCount } = scenario.getStoreSubscription();
  if (!TIERS.includes(event)) {
    scenario.applyAction(event);
    return scenario.getStoreSubscription().renewalCount - renewalCount;
  }
  const hasEnded = status === 'expired' || status === 'refunded';
  if (!hasEnded && (status !== 'active' || tier === event)) return 0;
  // The app synchronizes before a checkout, and submits the purchase after it.
  await scenario.syncWithStore();
  await scenario.buyTier(event);
  return hasEnded ? 1 : 0;
}

/** Takes a reading after each step. `selectReadings` decides which readings the server gets then. */
async function runHistory(scenario, history, selectReadings) {
  await scenario.buyTier('tier2');
  scenario.spendCredits(100);
  const readings = [await scenario.takeReading()];
  let paidPeriodCount = 1;

  for (const [stepIndex, { dayCount, event }] of history.entries()) {
    const { renewalCount } = scenario.getStoreSubscription();
    scenario.advanceDays(dayCount);
    paidPeriodCount += scenario.getStoreSubscription().renewalCount - renewalCount;
    paidPeriodCount += await applyStoreEvent(scenario, event);
    readings.push(await scenario.takeReading());
    selectReadings(readings, stepIndex).forEach(scenario.applyReading);
  }
  return { entitlement: await scenario.syncWithStore(), readings, paidPeriodCount };
}

const selectLatest = (readings) => readings.slice(-1);
const selectByIndexes = (deliveries) => (readings, stepIndex) =>
  deliveries[stepIndex].map((index) => readings[index % readings.length]);

/** Omits the random subscription ID, and `periodStart`, which is when the server reset the credits. */
function getComparableEntitlement({ entitlement }) {
  return {
    ...entitlement,
    periodStart: null,
    subscription: { ...entitlement.subscription, id: null },
  };
}

describe.each(storeSchema.options)('%s', (store) => {
  it('gives the same entitlement for repeated, reordered and delayed readings', () =>
    fc.assert(
      fc.asyncProperty(historyArbitrary, deliveriesArbitrary, async (history, deliveries) => {
        const expected = getComparableEntitlement(
          await runHistory(createScenario(store), history, selectLatest),
        );

        const actual = await runHistory(
          createScenario(store),
          history,
          selectByIndexes(deliveries),
        );

        expect(getComparableEntitlement(actual)).toEqual(expected);
      }),
      PARAMETERS,
    ));

  it('never gives more allowances than periods were paid for', () =>
    fc.assert(
      fc.asyncProperty(historyArbitrary, deliveriesArbitrary, async (history, deliveries) => {
        let allowanceCount = 0;
        const scenario = createScenario(store, ({ creditsUsed }) => {
          if (creditsUsed === 0) allowanceCount += 1;
          scenario.spendCredits(1);
        });
        const { entitlement, readings, paidPeriodCount } = await runHistory(
          scenario,
          history,
          selectByIndexes(deliveries),
        );

        // A lagging replica of the store returns old data to a new request.
        const readAt = scenario.getCurrentTime().toISOString();
        for (const reading of readings.filter(({ id }) => id === entitlement.subscription.id)) {
          scenario.applyReading({ ...reading, readAt });
        }

        expect(allowanceCount).toBeLessThanOrEqual(paidPeriodCount);
      }),
      PARAMETERS,
    ));
});
