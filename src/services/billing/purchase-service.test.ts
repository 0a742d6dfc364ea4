import { waitFor } from '@testing-library/react-native';

import { AppError, type ErrorCode } from '@contracts/errors';

import { buildAccount } from '../../../tests/support/builders';
import { buildSubscribedEntitlement, createMockBilling } from '../../../tests/unit/mocks/billing';
import { launchTestRuntime } from '../../../tests/unit/test-runtime';

const TRIAL_ACCOUNT = buildAccount();
const PLUS_ACCOUNT = { ...TRIAL_ACCOUNT, entitlement: buildSubscribedEntitlement() };
const NEW_PURCHASE = { reference: '1001', isFinished: false };
const FINISHED_PURCHASE = { reference: '1001', isFinished: true };

const grantPlus = () => ({ status: 'active', account: PLUS_ACCOUNT });
const reportPending = () => ({ status: 'pending', account: TRIAL_ACCOUNT });
const createRefusal = (code: ErrorCode) => () => Promise.reject(new AppError(code));

/** The checkout succeeds, and `handlePurchase` is the server's answer to a submitted purchase. */
async function launchApp({
  handlePurchase = grantPlus,
  devicePurchase = null,
  account = TRIAL_ACCOUNT,
} = {}) {
  const billing = createMockBilling();
  billing.purchase.mockResolvedValue({ status: 'purchased', purchase: NEW_PURCHASE });
  billing.currentEntitlement.mockResolvedValue(devicePurchase);
  const { runtime } = await launchTestRuntime({
    account,
    services: { billing },
    handlers: { '/billing/purchase': handlePurchase, '/billing/refresh': () => account },
  });
  return { billing, purchases: runtime.purchases };
}

it('tags the checkout with the user ID', async () => {
  const { purchases, billing } = await launchApp();

  await purchases.buyTier('tier2');

  expect(billing.purchase).toHaveBeenCalledWith('tier2', TRIAL_ACCOUNT.user.id);
});

it('finishes a purchase that the server has granted', async () => {
  const { purchases, billing } = await launchApp();

  expect(await purchases.buyTier('tier2')).toBe('subscribed');
  expect(billing.finishPurchase).toHaveBeenCalledWith(NEW_PURCHASE);
});

it('leaves a paid purchase unfinished while the server cannot confirm it', async () => {
  const { purchases, billing } = await launchApp({
    handlePurchase: createRefusal('store_unavailable'),
  });

  expect(await purchases.buyTier('tier2')).toBe('unconfirmed');
  expect(billing.finishPurchase).not.toHaveBeenCalled();
});

it('recovers an unfinished purchase at launch', async () => {
  const { billing } = await launchApp({ devicePurchase: NEW_PURCHASE });

  await waitFor(() => expect(billing.finishPurchase).toHaveBeenCalledWith(NEW_PURCHASE));
});

it('submits a purchase that the store reports outside a checkout', async () => {
  const { billing } = await launchApp();
  const [notifyUpdate] = billing.subscribeToUpdates.mock.lastCall;
  billing.currentEntitlement.mockResolvedValue(NEW_PURCHASE);

  notifyUpdate();

  await waitFor(() => expect(billing.finishPurchase).toHaveBeenCalledWith(NEW_PURCHASE));
});

it('reports a downgrade as scheduled, also when the checkout returns no purchase', async () => {
  const entitlement = buildSubscribedEntitlement({}, { nextTier: 'tier1' });
  const { purchases, billing } = await launchApp({
    account: PLUS_ACCOUNT,
    devicePurchase: FINISHED_PURCHASE,
    handlePurchase: () => ({ status: 'active', account: { ...PLUS_ACCOUNT, entitlement } }),
  });
  billing.purchase.mockResolvedValue({ status: 'purchased', purchase: null });

  expect(await purchases.buyTier('tier1')).toBe('scheduled');
});

describe('opens no checkout', () => {
  it('while an earlier payment is pending', async () => {
    const { purchases, billing } = await launchApp({
      devicePurchase: NEW_PURCHASE,
      handlePurchase: reportPending,
    });

    expect(await purchases.buyTier('tier2')).toBe('pending');
    expect(billing.purchase).not.toHaveBeenCalled();
  });

  it('when the store account has a subscription to restore', async () => {
    const { purchases, billing } = await launchApp({ devicePurchase: FINISHED_PURCHASE });

    expect(await purchases.buyTier('tier3')).toBe('restored');
    expect(billing.purchase).not.toHaveBeenCalled();
  });

  it('when another account holds the subscription of the store account', async () => {
    const code = 'purchase_owned_by_other_account';
    const { purchases, billing } = await launchApp({
      devicePurchase: FINISHED_PURCHASE,
      handlePurchase: createRefusal(code),
    });

    await expect(purchases.buyTier('tier2')).rejects.toMatchObject({ code });
    expect(billing.purchase).not.toHaveBeenCalled();
  });

  it('when another store account pays for the plan', async () => {
    const { purchases, billing } = await launchApp({ account: PLUS_ACCOUNT });

    await expect(purchases.buyTier('tier3')).rejects.toMatchObject({
      code: 'subscribed_in_other_store',
    });
    expect(billing.purchase).not.toHaveBeenCalled();
  });
});
