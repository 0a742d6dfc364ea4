import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { DAY_MS, getTimestampAfter } from '@contracts/durations';

import type { TestUser } from '../../support/test-user';

/** Presses the paywall's `buttonName` and answers the development store's sheet with `choice`. */
export async function runCheckout(
  page: Page,
  buttonName: string,
  choice = 'Complete the purchase',
) {
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await page.getByRole('button', { name: choice }).click();
}

/** Writes one ledger entry a day, ending today, and moves the start of the period to the first. */
export async function writeDailyCharges(user: TestUser, dailyCredits: number[]) {
  const periodStart = new Date(Date.now() - (dailyCredits.length - 1) * DAY_MS);
  await Promise.all(
    dailyCredits.map((credits, dayIndex) =>
      user.refs.ledger
        .doc(randomUUID())
        .set({ credits, createdAt: getTimestampAfter(periodStart, dayIndex * DAY_MS) }),
    ),
  );
  await user.refs.entitlement.update({
    periodStart: periodStart.toISOString(),
    creditsUsed: dailyCredits.reduce((sum, credits) => sum + credits),
  });
}
