import type { Route } from '../http/route';

// SEAM
export const PRIVACY_ROUTES: Route[] = [];
