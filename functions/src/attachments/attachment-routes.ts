import type { Route } from '../http/route';

// SEAM
export const ATTACHMENT_ROUTES: Route[] = [];
