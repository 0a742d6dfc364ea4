import type { BillingService } from './billing-service';

// SEAM
export function createStoreBilling(): BillingService {
  return {};
}
