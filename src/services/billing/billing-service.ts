import type { Tier } from '@contracts/plans';
import type { Store } from '@contracts/store-products';

export interface Offer {
  tier: Tier;
  /** The monthly price, as the store formats it for the customer's country. */
  displayPrice: string;
}

export interface StorePurchase {
  /** What the server needs to look the purchase up in the store. */
  reference: string;
  /** False until the purchase has been granted. The store keeps reporting it until then. */
  isFinished: boolean;
}

export interface CheckoutResult {
  status: 'purchased' | 'pending' | 'cancelled';
  purchase: StorePurchase | null;
}

/** The device's app store. Its answers are claims; only the server turns one into an entitlement. */
export interface BillingService {
  store: Store;
  getOffers: () => Promise<Offer[]>;
  /** Opens the checkout for a subscription or a plan change. Rejects when the payment fails. */
  purchase: (tier: Tier, accountTag: string) => Promise<CheckoutResult>;
  /** As `currentEntitlement`, after reloading from the store, which may ask for a password. */
  restore: () => Promise<StorePurchase | null>;
  /** Returns the running or unfinished purchase of the device's store account. */
  currentEntitlement: () => Promise<StorePurchase | null>;
  finishPurchase: (purchase: StorePurchase) => Promise<void>;
  /** Calls `listener` when a purchase changes outside a checkout. */
  subscribeToUpdates: (listener: () => void) => void;
  openSubscriptionManagement: () => Promise<void>;
}
