import { createStore, type StoreApi } from 'zustand/vanilla';

import { type PurchaseStatus, SUBMIT_PURCHASE } from '@contracts/billing';
import { getErrorCode } from '@contracts/errors';

import type { CoreRuntime } from '../core-runtime';
import type { StorePurchase } from './billing-service';
import { reportUnexpectedError } from '../crash-reports/crash-reporter';
import { subscribeToSyncTriggers } from '../sync-triggers';

/** Why the device's purchase is not the account's plan: it awaits payment, awaits the server, or has another owner. */
export type PurchaseIssue = 'pending' | 'unconfirmed' | 'otherAccount';

export interface PurchaseSync {
  store: StoreApi<{ issue: PurchaseIssue | null }>;
  submitPurchase: (purchase: StorePurchase) => Promise<PurchaseStatus>;
}

/** Hands the store's purchases to the server, including one that a crash or an outage interrupted. */
export function createPurchaseSync(core: CoreRuntime): PurchaseSync {
  const { api, session } = core;
  const { billing, crashReporter } = core.services;
  const store = createStore<{ issue: PurchaseIssue | null }>(() => ({ issue: null }));

  async function submitPurchase(purchase: StorePurchase): Promise<PurchaseStatus> {
    const claim = { store: billing.store, reference: purchase.reference };
    try {
      const { status, account } = await api.callEndpoint(SUBMIT_PURCHASE, claim);
      session.updateAccount(account);
      store.setState({ issue: status === 'pending' ? 'pending' : null });
      if (status !== 'pending' && !purchase.isFinished) await billing.finishPurchase(purchase);
      return status;
    } catch (error) {
      if (getErrorCode(error) === 'purchase_owned_by_other_account') {
        store.setState({ issue: 'otherAccount' });
      }
      throw error;
    }
  }

  async function submitOutstandingPurchase(): Promise<void> {
    const purchase = await billing.currentEntitlement();
    if (!purchase) store.setState({ issue: null });
    else if (!purchase.isFinished || store.getState().issue) await submitPurchase(purchase);
  }

  function recoverPurchase(): void {
    if (!session.getSession()) return;
    submitOutstandingPurchase().catch((error: unknown) =>
      reportUnexpectedError(crashReporter, error),
    );
  }

  session.subscribeToUid(() => store.setState({ issue: null }));
  subscribeToSyncTriggers(core, recoverPurchase);
  billing.subscribeToUpdates(recoverPurchase);
  return { store, submitPurchase };
}
