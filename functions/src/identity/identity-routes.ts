import type { Route } from '../http/route';

// SEAM
export const IDENTITY_ROUTES: Route[] = [];
