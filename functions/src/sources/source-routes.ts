import type { Route } from '../http/route';

// SEAM
export const SOURCE_ROUTES: Route[] = [];
