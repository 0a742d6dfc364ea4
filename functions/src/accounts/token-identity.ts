import type { DecodedIdToken } from 'firebase-admin/auth';

import { type User, userSchema } from '@contracts/account';
import { AppError } from '@contracts/errors';

import { createKeyedHash } from './keyed-hash';

export type Identity = Pick<User, 'provider' | 'authSubject'>;

const identitySchema = userSchema.pick({ provider: true, authSubject: true });

/** A custom token carries `provider` and `authSubject` as claims; Firebase records them for Apple and Google. */
export function getTokenIdentity(token: DecodedIdToken): Identity {
  const { sign_in_provider: providerId, identities } = token.firebase;
  const claims =
    providerId === 'custom'
      ? token
      : { provider: providerId.replace(/\.com$/, ''), authSubject: identities[providerId]?.[0] };
  const result = identitySchema.safeParse(claims);
  if (!result.success)
    throw new AppError('forbidden', `sign_in_provider ${providerId} cannot own an account`);
  return result.data;
}

/** Returns the document ID of an identity in `trialClaims` and `identities`. */
export function getIdentityId(hmacKey: string, { provider, authSubject }: Identity): string {
  return createKeyedHash(hmacKey, `${provider}:${authSubject}`);
}
