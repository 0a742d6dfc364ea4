import { UI_LANGUAGES, uiLanguageSchema } from '@contracts/languages';

import { LEGAL_PAGES, renderLegalPage } from './render-legal-page';
import type { Route } from '../http/route';

const HEADERS = {
  'Cache-Control': 'public, max-age=3600',
  'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'; font-src 'self'",
  Vary: 'Accept-Language',
};

export const LEGAL_PAGE_ROUTES: Route[] = LEGAL_PAGES.map(({ page, path }) => ({
  method: 'get',
  path: `/${path}`,
  async handleRequest({ operator }, request, response) {
    const requestedLanguage = request.query.lang ?? request.acceptsLanguages(...UI_LANGUAGES);
    const language = uiLanguageSchema.catch('en').parse(requestedLanguage);
    response.set(HEADERS).send(renderLegalPage(page, language, operator));
  },
}));
