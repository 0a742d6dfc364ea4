import type { Route } from '../http/route';

// SEAM
export const BILLING_ROUTES: Route[] = [];
