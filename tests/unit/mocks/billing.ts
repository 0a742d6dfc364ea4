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
