import type { Route } from '../http/route';

// SEAM
export const MODERATION_ROUTES: Route[] = [];
