import type { Route } from '../http/route';

// SEAM
export const LEGAL_PAGE_ROUTES: Route[] = [];
