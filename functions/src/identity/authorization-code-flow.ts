import { hash } from 'node:crypto';

import {
  authorizationCodeGrant,
  buildAuthorizationUrl,
  calculatePKCECodeChallenge,
  randomNonce,
  randomPKCECodeVerifier,
} from 'openid-client';

import { AppError } from '@contracts/errors';
import type { SignInRequest } from '@contracts/sign-in';

import type { FunctionDependencies } from '../dependencies';
import { discoverProvider } from './discover-provider';
import { PROVIDERS } from './providers';
import { encryptState, type PendingSignIn } from './sign-in-state';
import type { VerifiedSignIn } from './tickets';
import { verifySignature } from './verify-signature';

export const CALLBACK_PATH = '/sign-in/callback';

function getCallbackUrl({ functionsBaseUrl }: FunctionDependencies): string {
  return `${functionsBaseUrl}/handleApiRequest${CALLBACK_PATH}`;
}

/** Firebase compares an ID token's nonce with the SHA-256 hash of the `rawNonce` that it is given. */
function hashNonce(rawNonce: string): string {
  return hash('sha256', rawNonce);
}

export async function createAuthorizationUrl(
  dependencies: FunctionDependencies,
  request: SignInRequest,
): Promise<string> {
  const { authorizationParameters, supportsNonce, supportsPkce } = PROVIDERS[request.provider];
  const client = await discoverProvider(dependencies.identity, request.provider);
  const rawNonce = randomNonce();
  const providerCodeVerifier = randomPKCECodeVerifier();
  return buildAuthorizationUrl(client, {
    ...authorizationParameters,
    redirect_uri: getCallbackUrl(dependencies),
    state: await encryptState(dependencies, { ...request, rawNonce, providerCodeVerifier }),
    ...(supportsNonce && { nonce: hashNonce(rawNonce) }),
    ...(supportsPkce && {
      code_challenge: await calculatePKCECodeChallenge(providerCodeVerifier),
      code_challenge_method: 'S256',
    }),
  }).href;
}

/** Exchanges the code in the callback's `parameters`, and verifies the ID token that it yields. */
export async function exchangeAuthorizationCode(
  dependencies: FunctionDependencies,
  { provider, codeChallenge, rawNonce, providerCodeVerifier }: PendingSignIn,
  parameters: Record<string, string>,
): Promise<VerifiedSignIn> {
  const { supportsNonce, supportsPkce, requiresRevocation, getAuthSubject } = PROVIDERS[provider];
  const client = await discoverProvider(dependencies.identity, provider);
  const responseUrl = new URL(`${getCallbackUrl(dependencies)}?${new URLSearchParams(parameters)}`);
  // This checks the issuer, audience, expiry and nonce, but not the signature.
  const tokens = await authorizationCodeGrant(client, responseUrl, {
    // Decrypting `state` into the pending sign-in has authenticated it.
    expectedState: parameters.state,
    expectedNonce: supportsNonce ? hashNonce(rawNonce) : undefined,
    pkceCodeVerifier: supportsPkce ? providerCodeVerifier : undefined,
  });
  const claims = tokens.claims();
  if (!tokens.id_token || !claims) {
    throw new AppError('sign_in_failed', `Token response of ${provider} has no id_token`);
  }
  await verifySignature(dependencies.identity, client, tokens.id_token);

  return {
    provider,
    authSubject: getAuthSubject(claims),
    codeChallenge,
    rawNonce,
    idToken: tokens.id_token,
    refreshToken: requiresRevocation ? (tokens.refresh_token ?? null) : null,
  };
}
