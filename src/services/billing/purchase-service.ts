import type { CoreRuntime } from '../core-runtime';

export type PurchaseService = object;

// SEAM
export function createPurchaseService(_core: CoreRuntime): PurchaseService {
  return {};
}
