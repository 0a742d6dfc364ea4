import type { AppDriver } from './support/app-driver';
import { runCheckout } from './support/checkout-driver';
import { expect, test } from './support/fixtures';

const PAYWALL = { path: '/subscription' };

async function openAsPlusSubscriber(app: AppDriver, page) {
  const user = await app.openSignedIn(PAYWALL);
  await runCheckout(page, 'Subscribe to Plus');
  await app.getButton('Done').click();
  return user;
}

test('acceptance 2: a trial without credits is refused and the paywall opens', async ({
  app,
  page,
}) => {
  const user = await app.openSignedIn({ entitlement: { creditsUsed: 2_000 } });

  await app.sendQuestion('What is sabr?');

  await expect(page.getByText('You do not have enough credits.')).toBeVisible();
  await expect(app.getButton('Subscribe to Plus')).toBeVisible();
  expect((await user.refs.messages.get()).size).toBe(0);
});

test('a completed purchase activates the plan', async ({ app, page }) => {
  await openAsPlusSubscriber(app, page);

  await expect(page.getByTestId('plan-card')).toContainText(/Plus.*10,000 of 10,000 credits/);
});

test('a cancelled checkout keeps the trial', async ({ app, page }) => {
  await app.openSignedIn(PAYWALL);

  await runCheckout(page, 'Subscribe to Plus', 'Cancel the purchase');

  await expect(page.getByText('Purchase cancelled. You were not charged.')).toBeVisible();
  await expect(page.getByTestId('plan-card')).toContainText('Trial');
});

test('a failed payment keeps the trial', async ({ app, page }) => {
  await app.openSignedIn(PAYWALL);

  await runCheckout(page, 'Subscribe to Plus', 'Fail the payment');

  await expect(page.getByText('The purchase could not be completed.')).toBeVisible();
  await expect(page.getByTestId('plan-card')).toContainText('Trial');
});

test('a cancellation in the store shows the end date', async ({ app, page }) => {
  await openAsPlusSubscriber(app, page);

  await runCheckout(page, 'Manage subscription', 'Cancel the subscription');

  await expect(page.getByTestId('plan-card')).toContainText(/Plus.*Ends on .* and does not renew/);
});

test('restoring moves the subscription of a deleted account to a new one', async ({
  app,
  page,
}) => {
  const buyer = await openAsPlusSubscriber(app, page);
  await buyer.refs.entitlement.update({ creditsUsed: 4_000 });
  await buyer.refs.user.update({ deletedAt: new Date().toISOString() });
  await app.openSignedIn(PAYWALL);

  await app.getButton('Restore purchases').click();

  await expect(page.getByRole('heading', { name: 'Plus was restored' })).toBeVisible();
  await expect(page.getByTestId('plan-card')).toContainText('6,000 of 10,000 credits');
});

test('restoring under another sign-in offers no second purchase', async ({ app, page }) => {
  await openAsPlusSubscriber(app, page);
  await app.openSignedIn(PAYWALL);

  await app.getButton('Restore purchases').click();

  await expect(page.getByText('Another account holds this subscription')).toBeVisible();
  await expect(app.getButton('Subscribe to Plus')).toBeHidden();
});

test('a purchase that never reached the server is granted at the next launch', async ({
  app,
  page,
}) => {
  await app.openSignedIn(PAYWALL);
  await page.route('**/billing/purchase', (route) => route.abort());
  await runCheckout(page, 'Subscribe to Plus');
  await expect(page.getByText('Your purchase is not confirmed yet.')).toBeVisible();
  await page.unrouteAll();

  await page.reload();

  await expect(page.getByTestId('plan-card')).toContainText('Plus');
});
