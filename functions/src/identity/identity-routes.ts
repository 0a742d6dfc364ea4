import { REDEEM_TICKET, START_SIGN_IN } from '@contracts/sign-in';

import { CALLBACK_PATH, createAuthorizationUrl } from './authorization-code-flow';
import { createCredential } from './create-credential';
import { handleCallback } from './handle-callback';
import { consumeTicket } from './tickets';
import { allowAnonymous, defineRoute, type Route } from '../http/route';

export const IDENTITY_ROUTES: Route[] = [
  defineRoute(START_SIGN_IN, allowAnonymous, async (dependencies, request) => ({
    authorizationUrl: await createAuthorizationUrl(dependencies, request),
  })),
  { method: 'get', path: CALLBACK_PATH, handleRequest: handleCallback },
  { method: 'post', path: CALLBACK_PATH, handleRequest: handleCallback },
  defineRoute(REDEEM_TICKET, allowAnonymous, async (dependencies, { ticket, codeVerifier }) =>
    createCredential(dependencies, await consumeTicket(dependencies, ticket, codeVerifier)),
  ),
];
