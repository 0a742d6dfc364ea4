// SEAM
export type BillingService = object;
