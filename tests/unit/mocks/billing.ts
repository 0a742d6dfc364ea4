import type { Entitlement, SubscriptionSummary } from '@contracts/entitlement';

import { buildEntitlement } from '../../support/builders';

export function createMockBilling() {
  return {
    store: 'app_store' as const,
    getOffers: jest.fn().mockResolvedValue([
      { tier: 'tier1', displayPrice: '€4.99' },
      { tier: 'tier2', displayPrice: '€8.99' },
      { tier: 'tier3', displayPrice: '€15.99' },
    ]),
    purchase: jest.fn().mockResolvedValue({ status: 'cancelled', purchase: null }),
    restore: jest.fn().mockResolvedValue(null),
    currentEntitlement: jest.fn().mockResolvedValue(null),
    finishPurchase: jest.fn().mockResolvedValue(undefined),
    subscribeToUpdates: jest.fn(),
    openSubscriptionManagement: jest.fn().mockResolvedValue(undefined),
  };
}

/** Tier 2, bought in the store of `createMockBilling`. */
export function buildSubscribedEntitlement(
  overrides: Partial<Entitlement> = {},
  subscriptionOverrides: Partial<SubscriptionSummary> = {},
): Entitlement {
  return buildEntitlement({
    plan: 'tier2',
    periodStart: new Date(2098, 11, 15, 12).toISOString(),
    periodEnd: new Date(2099, 0, 15, 12).toISOString(),
    subscription: {
      id: 'id',
      store: 'app_store',
      status: 'active',
      nextTier: null,
      ...subscriptionOverrides,
    },
    ...overrides,
  });
}
