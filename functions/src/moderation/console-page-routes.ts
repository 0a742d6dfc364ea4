import type { Route } from '../http/route';

// SEAM
export const CONSOLE_PAGE_ROUTES: Route[] = [];
