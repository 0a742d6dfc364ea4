import { CREATE_ACCOUNT, GET_ACCOUNT, GRANT_CONSENTS } from '@contracts/account';

import { grantConsents } from './consents';
import { createAccount } from './create-account';
import { readAccount } from './read-account';
import { authenticateUser, verifyBearerToken } from '../http/authenticate';
import { defineRoute, type Route } from '../http/route';

export const ACCOUNT_ROUTES: Route[] = [
  defineRoute(
    CREATE_ACCOUNT,
    async (dependencies, request) => ({
      dependencies,
      token: await verifyBearerToken(dependencies, request),
    }),
    ({ dependencies, token }, { uiLanguage }) => createAccount(dependencies, token, uiLanguage),
  ),
  defineRoute(GET_ACCOUNT, authenticateUser, readAccount),
  defineRoute(GRANT_CONSENTS, authenticateUser, async (context, { versions }) => {
    await grantConsents(context, versions);
    return readAccount(context);
  }),
];
