import { z } from 'zod';

import { APP_REDIRECT_URI, SIGN_IN_CANCELLED } from '@contracts/sign-in';

import { exchangeAuthorizationCode } from './authorization-code-flow';
import { decryptState } from './sign-in-state';
import { issueTicket } from './tickets';
import type { FunctionDependencies } from '../dependencies';
import type { HttpHandler } from '../http/route';
import { logError } from '../log-error';

const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize', 'user_cancelled_login'];

const parametersSchema = z.record(z.string(), z.string()).catch({});

/** Returns the query parameters of the redirect to the app. */
async function completeSignIn(
  dependencies: FunctionDependencies,
  parameters: Record<string, string>,
): Promise<Record<string, string>> {
  const pendingSignIn = await decryptState(dependencies, parameters.state ?? '');
  if (!pendingSignIn) return { error: 'invalid_state' };

  const state = pendingSignIn.appState;
  if (CANCELLATION_ERRORS.includes(parameters.error ?? '')) {
    return { state, error: SIGN_IN_CANCELLED };
  }
  try {
    const signIn = await exchangeAuthorizationCode(dependencies, pendingSignIn, parameters);
    return { state, ticket: await issueTicket(dependencies, signIn) };
  } catch (error) {
    logError(`Sign-in with ${pendingSignIn.provider} failed`, error);
    return { state, error: 'sign_in_failed' };
  }
}

/** Redirects to the app on every outcome, because only that closes the sign-in browser. */
export const handleCallback: HttpHandler = async (dependencies, request, response) => {
  const parameters = parametersSchema.parse(
    request.method === 'POST' ? request.body : request.query,
  );
  const query = new URLSearchParams(await completeSignIn(dependencies, parameters));
  response.redirect(303, `${APP_REDIRECT_URI}?${query}`);
};
