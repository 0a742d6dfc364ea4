import type { StoreConfig } from '@functions/billing/store-config';

// SEAM
export function createFakeStoreConfig(_baseUrl: string): StoreConfig {
  return {};
}
