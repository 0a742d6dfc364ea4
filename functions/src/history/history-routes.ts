import type { Route } from '../http/route';

// SEAM
export const HISTORY_ROUTES: Route[] = [];
