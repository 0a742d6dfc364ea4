import { DAY_MS, getTimestampAfter } from '@contracts/durations';
import type { SubscriptionSummary } from '@contracts/entitlement';

import { runCheckout, writeDailyCharges } from '../support/checkout-driver';
import { defineScreen } from '../support/define-screen';
import { expect, test } from '../support/fixtures';

const DAILY_CREDITS = [24, 58, 12, 35, 81, 44, 16, 29, 66, 19, 38, 52];

async function openPaywall({ app, page }, options = {}) {
  await app.openSignedIn({ path: '/subscription', ...options });
  await expect(page.getByRole('radio')).toHaveCount(3);
}

async function openAndCheckOut({ app, page, t }, choice?: string) {
  await openPaywall({ app, page });
  await runCheckout(page, t('subscription.actions.subscribe', { plan: 'Plus' }), choice);
}

/** The subscription exists only in the entitlement, so the screen's refresh must not reach the server. */
async function openAsSubscriber({ app, page }, overrides: Partial<SubscriptionSummary>) {
  const subscription = {
    id: 'id',
    store: 'play_store',
    status: 'active',
    nextTier: null,
    ...overrides,
  };
  const periodEnd = getTimestampAfter(new Date(), 19 * DAY_MS);
  const user = await app.createUser({ plan: 'tier2', entitlement: { subscription, periodEnd } });
  await writeDailyCharges(user, DAILY_CREDITS);
  await page.route('**/billing/refresh', (route) => route.abort());
  await app.openAsUser(user, { path: '/subscription' });
  await expect(page.getByTestId('usage-card').getByRole('img')).toBeVisible();
}

test(
  'subscription-trial',
  defineScreen((fixtures) => openPaywall(fixtures)),
);

test(
  'subscription-trial-ended',
  defineScreen((fixtures) =>
    openPaywall(fixtures, {
      path: '/subscription?reason=expired',
      entitlement: { periodEnd: new Date().toISOString() },
    }),
  ),
);

test(
  'subscription-loading',
  defineScreen(async ({ app, page, t }) => {
    await page.route('**/store/device/prices', () => {});
    await app.openSignedIn({ path: '/subscription?reason=files' });
    await expect(page.getByText(t('subscription.usage.empty'))).toBeVisible();
  }),
);

test(
  'subscription-offers-unavailable',
  defineScreen(async ({ app, page, t }) => {
    await page.route('**/store/device/prices', (route) => route.abort());
    await app.openSignedIn({ path: '/subscription?reason=projects' });
    await expect(page.getByText(t('subscription.offersUnavailable'))).toBeVisible();
  }),
);

test(
  'subscription-purchasing',
  defineScreen(async ({ app, page, t }) => {
    await openPaywall({ app, page });
    await app.getButton(t('subscription.actions.subscribe', { plan: 'Plus' })).click();
    await expect(page.getByText('Complete the purchase')).toBeInViewport();
  }),
);

test(
  'subscription-pending',
  defineScreen(async ({ app, page, t }) => {
    await openAndCheckOut({ app, page, t }, 'Leave it pending');
    await expect(page.getByText(t('subscription.outcomes.pending'))).toBeVisible();
  }),
);

test(
  'subscription-failed',
  defineScreen(async ({ app, page, t }) => {
    await openAndCheckOut({ app, page, t }, 'Fail the payment');
    await expect(page.getByText(t('subscription.outcomes.failed'))).toBeVisible();
  }),
);

test(
  'subscription-success',
  defineScreen(async (fixtures) => {
    await openAndCheckOut(fixtures);
    await expect(fixtures.app.getButton(fixtures.t('common.done'))).toBeVisible();
  }),
);

test(
  'subscription-scheduled-change',
  defineScreen((fixtures) => openAsSubscriber(fixtures, { nextTier: 'tier1' })),
);

test(
  'subscription-upgrade',
  defineScreen(async (fixtures) => {
    await openAsSubscriber(fixtures, {});
    await fixtures.page.getByRole('radio').last().click();
  }),
);

test(
  'subscription-grace-period',
  defineScreen((fixtures) => openAsSubscriber(fixtures, { status: 'grace' })),
);

test(
  'subscription-other-store',
  defineScreen((fixtures) => openAsSubscriber(fixtures, { store: 'app_store' })),
);
