import { createRemoteJWKSet, customFetch, jwtVerify } from 'jose';
import type { Configuration } from 'openid-client';
import { z } from 'zod';

import { AppError } from '@contracts/errors';

import type { IdentityConfig } from './identity-config';

/** Microsoft's tenants share one key set, in which each key names the issuer that may use it. */
const signingKeySchema = z.object({ issuer: z.string().optional() });

export async function verifySignature(
  config: IdentityConfig,
  client: Configuration,
  idToken: string,
): Promise<void> {
  const keySetUrl = new URL(z.url().parse(client.serverMetadata().jwks_uri));
  const keySet = createRemoteJWKSet(keySetUrl, { [customFetch]: config.fetch });
  const { payload, protectedHeader } = await jwtVerify(idToken, keySet, { algorithms: ['RS256'] });

  const key = keySet.jwks()?.keys.find(({ kid }) => kid === protectedHeader.kid);
  const keyIssuer = signingKeySchema.parse(key).issuer?.replace('{tenantid}', String(payload.tid));
  if (keyIssuer && keyIssuer !== payload.iss) {
    throw new AppError('sign_in_failed', `iss must be ${keyIssuer}, received ${payload.iss}`);
  }
}
