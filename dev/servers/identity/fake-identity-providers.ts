import { randomUUID } from 'node:crypto';

import { json, Router, urlencoded } from 'express';

import { IDENTITY_PROVIDERS, type IdentityProvider } from '@contracts/account';

import { type Grant, runAuthorization, signInScriptSchema } from './authorization';
import { getPublicKeys, signIdToken } from './id-tokens';
import { getLocalPath, PROVIDER_BEHAVIOURS } from './provider-behaviours';
import { getTokenError, isClientAuthenticated } from './token-requests';

export interface FakeIdentityProviders {
  router: Router;
  /** The subject of each refresh token that has not been revoked. */
  refreshTokens: Map<string, string>;
}

/** An OpenID server for each provider, and `POST /sign-in`, which replaces their sign-in pages. */
export function createFakeIdentityProviders(getCurrentTime: () => Date): FakeIdentityProviders {
  const router = Router().use(json(), urlencoded());
  const grants = new Map<string, Grant>();
  const refreshTokens = new Map<string, string>();

  async function issueTokens(grant: Grant): Promise<object> {
    const refreshToken = grant.provider === 'apple' ? randomUUID() : undefined;
    if (refreshToken) refreshTokens.set(refreshToken, grant.script.subject);
    return {
      token_type: 'Bearer',
      access_token: randomUUID(),
      refresh_token: refreshToken,
      id_token: await signIdToken(grant, getCurrentTime()),
    };
  }

  function addProviderRoutes(provider: IdentityProvider): void {
    const { discoveryUrl, metadata } = PROVIDER_BEHAVIOURS[provider];
    router.get(getLocalPath(discoveryUrl), (_request, response) => response.json(metadata));
    router.get(getLocalPath(metadata.jwks_uri), async (_request, response) =>
      response.json({ keys: await getPublicKeys(provider) }),
    );
    router.post(getLocalPath(metadata.token_endpoint), async ({ body }, response) => {
      const grant = grants.get(body.code);
      grants.delete(body.code);
      if (grant?.provider !== provider)
        return response.status(400).json({ error: 'invalid_grant' });
      const error = getTokenError(grant, body);
      return error ? response.status(400).json({ error }) : response.json(await issueTokens(grant));
    });
    if (!metadata.revocation_endpoint) return;
    router.post(getLocalPath(metadata.revocation_endpoint), ({ body }, response) => {
      if (!isClientAuthenticated(provider, body)) {
        return response.status(400).json({ error: 'invalid_client' });
      }
      refreshTokens.delete(body.token);
      return response.end();
    });
  }

  IDENTITY_PROVIDERS.forEach(addProviderRoutes);
  router.post('/sign-in', async ({ body }, response) => {
    const appUrl = await runAuthorization(signInScriptSchema.parse(body), grants);
    response.set('Access-Control-Allow-Origin', '*').type('text').send(appUrl);
  });
  return { router, refreshTokens };
}
