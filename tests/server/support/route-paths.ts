import { API_ROUTES } from '@functions/http/handle-api-request';

/** It takes a provider's query or form, and redirects on every outcome. */
const CALLBACK_PATH = '/sign-in/callback';

/** A new route needs a token unless it is added here. */
const ANONYMOUS_PATHS = [
  '/billing/app-store-notification',
  '/legal/details',
  '/sign-in/redeem',
  '/sign-in/start',
  CALLBACK_PATH,
];

function listApiPaths(excludedPaths: string[]) {
  return API_ROUTES.filter(({ path }) => !excludedPaths.includes(path)).map(
    ({ path }) => `/handleApiRequest${path}`,
  );
}

export const AUTHENTICATED_PATHS = [
  '/streamAnswer',
  '/uploadAttachment',
  ...listApiPaths(ANONYMOUS_PATHS),
];

export const JSON_BODY_PATHS = ['/streamAnswer', ...listApiPaths([CALLBACK_PATH])];
