import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';

import { MINUTE_MS } from '@contracts/durations';

import type { PlayStoreConfig } from '../store-config';
import { parseStoreResponse, requestStore } from './store-request';

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

const cachedTokens = new WeakMap<PlayStoreConfig, { accessToken: string; refreshAtMs: number }>();

async function createAssertion(config: PlayStoreConfig): Promise<string> {
  return new SignJWT({ scope: 'https://www.googleapis.com/auth/androidpublisher' })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(config.serviceAccountEmail)
    .setAudience(config.tokenUrl)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(config.privateKey, 'RS256'));
}

/** Returns an OAuth access token of the service account, reusing it until shortly before it expires. */
export async function getPlayAccessToken(config: PlayStoreConfig): Promise<string> {
  const cachedToken = cachedTokens.get(config);
  if (cachedToken && Date.now() < cachedToken.refreshAtMs) return cachedToken.accessToken;

  const response = await requestStore(config.tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion: await createAssertion(config),
    }),
  });
  const token = await parseStoreResponse(tokenResponseSchema, response);
  cachedTokens.set(config, {
    accessToken: token.access_token,
    refreshAtMs: Date.now() + token.expires_in * 1_000 - MINUTE_MS,
  });
  return token.access_token;
}
