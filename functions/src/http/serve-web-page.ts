import { combineRoutes } from './route';
import { CONSOLE_PAGE_ROUTES } from '../moderation/console-page-routes';
import { LEGAL_PAGE_ROUTES } from '../privacy/legal-page-routes';

export const serveWebPage = combineRoutes([...CONSOLE_PAGE_ROUTES, ...LEGAL_PAGE_ROUTES]);
