import { Platform } from 'react-native';

import { AppError } from '@contracts/errors';
import { TIERS } from '@contracts/plans';
import { isHigherTier, PRODUCT_IDS } from '@contracts/store-products';

import type { BillingService, StorePurchase } from './billing-service';
import { loadStoreBillingModule, type NativePurchase } from '../../../modules/store-billing';

function throwStoreError(error: unknown): never {
  throw new AppError('store_unavailable', String(error));
}

function selectPurchase(purchases: NativePurchase[]): StorePurchase | null {
  return purchases.find(({ isFinished }) => !isFinished) ?? purchases[0] ?? null;
}

/** The production `BillingService`: StoreKit 2 on iOS, Play Billing on Android. */
export function createStoreBilling(): BillingService {
  const nativeModule = loadStoreBillingModule();
  return {
    store: Platform.OS === 'ios' ? 'app_store' : 'play_store',
    async getOffers() {
      const products = await nativeModule
        .getProducts(Object.values(PRODUCT_IDS))
        .catch(throwStoreError);
      if (products.length === 0) throwStoreError('The store lists none of PRODUCT_IDS');
      return TIERS.flatMap((tier) => {
        const product = products.find(({ productId }) => productId === PRODUCT_IDS[tier]);
        return product ? [{ tier, displayPrice: product.displayPrice }] : [];
      });
    },
    async purchase(tier, accountTag) {
      const higherTiers = TIERS.filter((otherTier) => isHigherTier(otherTier, tier));
      const higherProductIds = higherTiers.map((higherTier) => PRODUCT_IDS[higherTier]);
      const { status, purchases } = await nativeModule
        .purchaseProduct(PRODUCT_IDS[tier], accountTag, higherProductIds)
        .catch(throwStoreError);
      return { status, purchase: selectPurchase(purchases) };
    },
    restore: () => nativeModule.restorePurchases().then(selectPurchase, throwStoreError),
    currentEntitlement: () => nativeModule.getPurchases().then(selectPurchase, throwStoreError),
    finishPurchase: ({ reference }) => nativeModule.finishPurchase(reference),
    subscribeToUpdates(listener) {
      nativeModule.addListener('onPurchasesUpdated', listener);
    },
    openSubscriptionManagement: () =>
      nativeModule.openSubscriptionManagement().catch(throwStoreError),
  };
}
