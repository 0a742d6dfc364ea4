import { exportJWK, generateKeyPair, type GenerateKeyPairResult, SignJWT } from 'jose';

import type { IdentityProvider } from '@contracts/account';

import type { Grant } from './authorization';
import { PROVIDER_BEHAVIOURS } from './provider-behaviours';

/** The tenant of personal Microsoft accounts. */
export const MICROSOFT_TENANT_ID = '9188040d-6c67-4c5b-b112-36a304b66dad';
const OTHER_TENANT_ID = '00000000-0000-4000-8000-000000000000';
const TOKEN_LIFETIME_SECONDS = 600;

const keyPairs = new Map<string, Promise<GenerateKeyPairResult>>();

/** RSA keys are slow to generate, and most tests sign in without this fake. */
function getKeyPair(name: 'published' | 'unpublished'): Promise<GenerateKeyPairResult> {
  const keyPair = keyPairs.get(name) ?? generateKeyPair('RS256');
  keyPairs.set(name, keyPair);
  return keyPair;
}

function getIssuer(provider: IdentityProvider, tenantId: string): string {
  return PROVIDER_BEHAVIOURS[provider].metadata.issuer.replace('{tenantid}', tenantId);
}

export async function getPublicKeys(provider: IdentityProvider): Promise<object[]> {
  const key = { ...(await exportJWK((await getKeyPair('published')).publicKey)), kid: 'published' };
  if (provider !== 'microsoft') return [key];
  return [
    { ...key, issuer: PROVIDER_BEHAVIOURS.microsoft.metadata.issuer },
    { ...key, kid: 'otherTenant', issuer: getIssuer(provider, OTHER_TENANT_ID) },
  ];
}

export async function signIdToken(
  { provider, request, script }: Grant,
  now: Date,
): Promise<string> {
  const issuedAt = Math.floor(now.getTime() / 1_000);
  const { signingKey } = script;
  const { privateKey } = await getKeyPair(signingKey === 'unpublished' ? signingKey : 'published');
  return new SignJWT({
    iss: getIssuer(provider, MICROSOFT_TENANT_ID),
    aud: request.client_id,
    sub: script.subject,
    iat: issuedAt,
    exp: issuedAt + TOKEN_LIFETIME_SECONDS,
    nonce: PROVIDER_BEHAVIOURS[provider].returnsNonce ? request.nonce : undefined,
    tid: provider === 'microsoft' ? MICROSOFT_TENANT_ID : undefined,
    ...script.claims,
  })
    .setProtectedHeader({
      alg: 'RS256',
      kid: signingKey === 'otherTenant' ? signingKey : 'published',
    })
    .sign(privateKey);
}
