/**
 * A pending sign-in travels, encrypted, in the OAuth `state` parameter. An anonymous caller therefore
 * causes no Firestore write until a provider has identified them.
 */
import { EncryptJWT, jwtDecrypt } from 'jose';
import { z } from 'zod';

import { MINUTE_MS } from '@contracts/durations';
import { signInRequestSchema } from '@contracts/sign-in';

import { createKeyedHash } from '../accounts/keyed-hash';
import type { FunctionDependencies } from '../dependencies';

export const SIGN_IN_TIMEOUT_MS = 15 * MINUTE_MS;

const pendingSignInSchema = signInRequestSchema.extend({
  rawNonce: z.string(),
  providerCodeVerifier: z.string(),
});
export type PendingSignIn = z.infer<typeof pendingSignInSchema>;

function deriveStateKey(hmacKey: string): Uint8Array {
  return Buffer.from(createKeyedHash(hmacKey, 'sign-in-state'), 'hex');
}

export function encryptState(
  { hmacKey, getCurrentTime }: FunctionDependencies,
  pendingSignIn: PendingSignIn,
): Promise<string> {
  return new EncryptJWT(pendingSignIn)
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .setExpirationTime(new Date(getCurrentTime().getTime() + SIGN_IN_TIMEOUT_MS))
    .encrypt(deriveStateKey(hmacKey));
}

/** Resolves to null when `state` was not issued by this server or has expired. */
export function decryptState(
  { hmacKey, getCurrentTime }: FunctionDependencies,
  state: string,
): Promise<PendingSignIn | null> {
  return jwtDecrypt(state, deriveStateKey(hmacKey), { currentDate: getCurrentTime() }).then(
    ({ payload }) => pendingSignInSchema.parse(payload),
    () => null,
  );
}
