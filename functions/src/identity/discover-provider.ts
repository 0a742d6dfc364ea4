import { importPKCS8, SignJWT } from 'jose';
import { type Configuration, customFetch, discovery } from 'openid-client';

import type { IdentityProvider } from '@contracts/account';

import type { AppleSigningKey, IdentityConfig } from './identity-config';
import { PROVIDERS } from './providers';

const REQUEST_TIMEOUT_SECONDS = 10;

async function signAppleClientSecret(
  clientId: string,
  { teamId, keyId, privateKey }: AppleSigningKey,
): Promise<string> {
  return new SignJWT({ iss: teamId, sub: clientId, aud: PROVIDERS.apple.discoveryUrl })
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(await importPKCS8(privateKey, 'ES256'));
}

/** Returns the OpenID client of `provider`. It sends its secret in the form body. */
export async function discoverProvider(
  config: IdentityConfig,
  provider: IdentityProvider,
): Promise<Configuration> {
  const { clientId, secret } = config.clients[provider];
  const clientSecret =
    typeof secret === 'string' ? secret : await signAppleClientSecret(clientId, secret);
  // Only a discovered configuration resolves the tenant in Microsoft's templated issuer.
  return discovery(new URL(PROVIDERS[provider].discoveryUrl), clientId, clientSecret, undefined, {
    [customFetch]: config.fetch,
    timeout: REQUEST_TIMEOUT_SECONDS,
  });
}
