import { hash } from 'node:crypto';

import { decodeJwt, decodeProtectedHeader } from 'jose';

import type { IdentityProvider } from '@contracts/account';

import type { Grant } from './authorization';
import { APPLE_KEY, CLIENT_SECRET, getClientId, PROVIDER_BEHAVIOURS } from './provider-behaviours';

type FormBody = Record<string, string | undefined>;

/** The functions generate their key in another process, so the signature is not checked. */
function isAppleClientSecret(secret: string): boolean {
  const { alg, kid } = decodeProtectedHeader(secret);
  const { iss, sub, aud, exp = 0 } = decodeJwt(secret);
  return (
    alg === 'ES256' &&
    kid === APPLE_KEY.keyId &&
    iss === APPLE_KEY.teamId &&
    sub === getClientId('apple') &&
    aud === PROVIDER_BEHAVIOURS.apple.metadata.issuer &&
    exp * 1_000 > Date.now()
  );
}

export function isClientAuthenticated(provider: IdentityProvider, body: FormBody): boolean {
  const secret = body.client_secret;
  if (body.client_id !== getClientId(provider) || !secret) return false;
  return provider === 'apple' ? isAppleClientSecret(secret) : secret === CLIENT_SECRET;
}

/** Returns the OAuth error with which the provider refuses to exchange the code of `grant`, or null. */
export function getTokenError({ provider, request }: Grant, body: FormBody): string | null {
  const { codeVerifier } = PROVIDER_BEHAVIOURS[provider];
  if (!isClientAuthenticated(provider, body)) return 'invalid_client';
  if (codeVerifier === 'rejected' && body.code_verifier) return 'invalid_client';
  if (body.redirect_uri !== request.redirect_uri) return 'invalid_grant';

  const codeChallenge = body.code_verifier && hash('sha256', body.code_verifier, 'base64url');
  const isVerifierWrong = codeVerifier === 'verified' && codeChallenge !== request.code_challenge;
  return isVerifierWrong ? 'invalid_grant' : null;
}
