import type { BillingService } from '@/services/billing/billing-service';

// SEAM
export function createFakeBilling(): BillingService {
  return {};
}
