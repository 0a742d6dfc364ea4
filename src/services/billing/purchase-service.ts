import type { Account } from '@contracts/account';
import { REFRESH_SUBSCRIPTION } from '@contracts/billing';
import { getOngoingSubscription } from '@contracts/entitlement';
import { AppError, type ErrorCode, getErrorCode } from '@contracts/errors';
import type { Tier } from '@contracts/plans';

import type { CoreRuntime } from '../core-runtime';
import type { StorePurchase } from './billing-service';
import { createPurchaseSync, type PurchaseSync } from './purchase-sync';
import { reportUnexpectedError } from '../crash-reports/crash-reporter';

export type PurchaseOutcome =
  | 'subscribed'
  | 'scheduled'
  | 'restored'
  | 'nothingToRestore'
  | 'pending'
  | 'unconfirmed'
  | 'cancelled'
  | 'failed';

export interface PurchaseService {
  store: PurchaseSync['store'];
  buyTier: (tier: Tier) => Promise<PurchaseOutcome>;
  restorePurchase: () => Promise<PurchaseOutcome>;
  /** Picks up what the user changed in the store, such as a cancellation. */
  refreshSubscription: () => Promise<void>;
}

const FINAL_REFUSALS: ErrorCode[] = [
  'purchase_owned_by_other_account',
  'subscribed_in_other_store',
];
const RESTORE_OUTCOMES = {
  active: 'restored',
  pending: 'pending',
  inactive: 'nothingToRestore',
} as const;

export function createPurchaseService(core: CoreRuntime): PurchaseService {
  const { api, session } = core;
  const { billing, crashReporter } = core.services;
  const { store, submitPurchase } = createPurchaseSync(core);

  function getAccount(): Account {
    const account = session.getSession()?.account;
    if (!account) throw new AppError('unauthenticated');
    return account;
  }

  async function refreshSubscription(): Promise<void> {
    session.updateAccount(await api.callEndpoint(REFRESH_SUBSCRIPTION, {}));
  }

  /** Prevents a second charge: returns an outcome, or throws, when an existing purchase rules a checkout out. */
  async function checkExistingPurchase(tier: Tier): Promise<PurchaseOutcome | null> {
    const wasSubscribed = getOngoingSubscription(getAccount().entitlement) !== null;
    const purchase = await billing.currentEntitlement();
    const status = purchase ? await submitPurchase(purchase) : 'inactive';
    if (status === 'pending') return 'pending';
    if (status === 'active') {
      return wasSubscribed && getAccount().entitlement.plan !== tier ? null : 'restored';
    }
    await refreshSubscription();
    if (getOngoingSubscription(getAccount().entitlement)) {
      throw new AppError('subscribed_in_other_store');
    }
    return null;
  }

  async function confirmPurchase(
    tier: Tier,
    checkoutPurchase: StorePurchase | null,
  ): Promise<PurchaseOutcome> {
    try {
      const purchase = checkoutPurchase ?? (await billing.currentEntitlement());
      const status = purchase && (await submitPurchase(purchase));
      const { plan, subscription } = getAccount().entitlement;
      if (status === 'active' && plan === tier) return 'subscribed';
      if (subscription?.nextTier === tier) return 'scheduled';
    } catch (error) {
      if (FINAL_REFUSALS.includes(getErrorCode(error))) throw error;
      reportUnexpectedError(crashReporter, error);
    }
    // The user has paid, so this is no failure: the next synchronization submits the purchase again.
    store.setState({ issue: 'unconfirmed' });
    return 'unconfirmed';
  }

  async function runCheckout(tier: Tier): Promise<PurchaseOutcome> {
    const result = await billing
      .purchase(tier, getAccount().user.id)
      .catch((error: unknown) => reportUnexpectedError(crashReporter, error));
    if (!result) return 'failed';
    if (result.status === 'pending') store.setState({ issue: 'pending' });
    return result.status === 'purchased' ? confirmPurchase(tier, result.purchase) : result.status;
  }

  return {
    store,
    refreshSubscription,
    buyTier: async (tier) => (await checkExistingPurchase(tier)) ?? runCheckout(tier),
    async restorePurchase() {
      const purchase = await billing.restore();
      if (purchase) return RESTORE_OUTCOMES[await submitPurchase(purchase)];
      store.setState({ issue: null });
      return 'nothingToRestore';
    },
  };
}
