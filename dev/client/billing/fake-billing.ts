import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type {
  BillingService,
  CheckoutResult,
  StorePurchase,
} from '@/services/billing/billing-service';
import { AppError } from '@contracts/errors';
import { type Tier, TIERS } from '@contracts/plans';
import { PRODUCT_IDS, type Store } from '@contracts/store-products';

import { PENDING_PAYMENT_MS, type StoreAction } from '../../servers/store/device-protocol';
import { FAKE_SERVICES_URL } from '../development-host';
import { showStorePrompt, type StoreChoice } from './store-prompt';

const STORE: Store = Platform.OS === 'ios' ? 'app_store' : 'play_store';
const STORE_ACCOUNT_KEY = 'development-store-account';

const CHECKOUT_CHOICES: (StoreChoice & { status: CheckoutResult['status'] | 'failed' })[] = [
  { status: 'purchased', label: 'Complete the purchase', icon: 'check' },
  { status: 'pending', label: 'Leave it pending for a minute', icon: 'clock-outline' },
  { status: 'failed', label: 'Fail the payment', icon: 'credit-card-off-outline' },
  { status: 'cancelled', label: 'Cancel the purchase', icon: 'close' },
];

const MANAGEMENT_CHOICES: (StoreChoice & { action: StoreAction })[] = [
  { action: 'cancel', label: 'Cancel the subscription', icon: 'close' },
  { action: 'resume', label: 'Resume the subscription', icon: 'play-outline' },
  { action: 'renew', label: 'Charge the next renewal now', icon: 'autorenew' },
  { action: 'refund', label: 'Refund the payment', icon: 'cash-refund' },
];

async function getStoreAccountId(): Promise<string> {
  const storeAccountId = (await AsyncStorage.getItem(STORE_ACCOUNT_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(STORE_ACCOUNT_KEY, storeAccountId);
  return storeAccountId;
}

/** A `BillingService` on the fake store server. Each installation has a store account of its own. */
export function createFakeBilling(): BillingService {
  const storeAccountId = getStoreAccountId();
  const listeners: (() => void)[] = [];

  async function callStore<Result>(path: string, fields: object = {}): Promise<Result> {
    const response = await fetch(`${FAKE_SERVICES_URL}/store/device${path}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ store: STORE, storeAccountId: await storeAccountId, ...fields }),
    }).catch(() => null);
    if (!response?.ok) throw new AppError('store_unavailable', `Fake store request ${path} failed`);
    return response.json();
  }

  const readPurchase = (): Promise<StorePurchase | null> => callStore('/purchase');

  return {
    store: STORE,
    async getOffers() {
      const prices = await callStore<Record<Tier, number>>('/prices');
      const format = new Intl.NumberFormat(undefined, { style: 'currency', currency: 'EUR' });
      return TIERS.map((tier) => ({ tier, displayPrice: format.format(prices[tier]) }));
    },
    async purchase(tier, accountTag) {
      // The fake store cannot leave a plan change pending.
      const isPlanChange = (await readPurchase()) !== null;
      const choice = await showStorePrompt(
        'Development checkout',
        `${PRODUCT_IDS[tier]}. No money is charged.`,
        CHECKOUT_CHOICES.filter(({ status }) => !isPlanChange || status !== 'pending'),
      );
      const status = choice?.status ?? 'cancelled';
      if (status === 'failed') throw new AppError('store_unavailable', 'The payment was declined');
      if (status === 'cancelled') return { status, purchase: null };
      const isPending = status === 'pending';
      await callStore('/order', { tier, accountTag, isPending });
      if (isPending) listeners.forEach((listener) => setTimeout(listener, PENDING_PAYMENT_MS));
      return { status, purchase: await readPurchase() };
    },
    restore: readPurchase,
    currentEntitlement: readPurchase,
    finishPurchase: () => callStore('/finish'),
    subscribeToUpdates: (listener) => void listeners.push(listener),
    async openSubscriptionManagement() {
      const choice = await showStorePrompt(
        'Development store',
        'The subscription of this installation’s store account.',
        MANAGEMENT_CHOICES,
      );
      if (choice) await callStore('/action', { action: choice.action });
    },
  };
}
