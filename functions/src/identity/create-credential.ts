import type { SignInCredential } from '@contracts/sign-in';

import type { FunctionDependencies } from '../dependencies';
import { assignUid, saveRefreshToken } from './identity-records';
import { PROVIDERS } from './providers';
import type { VerifiedSignIn } from './tickets';

/** Returns the credential with which the app signs in to Firebase. */
export async function createCredential(
  dependencies: FunctionDependencies,
  { provider, authSubject, idToken, rawNonce, refreshToken }: VerifiedSignIn,
): Promise<SignInCredential> {
  const identity = { provider, authSubject };
  if (refreshToken) await saveRefreshToken(dependencies, identity, refreshToken);

  const providerId = PROVIDERS[provider].firebaseProviderId;
  if (providerId) return { type: 'idToken', providerId, idToken, rawNonce };

  const uid = await assignUid(dependencies, identity);
  const customToken = await dependencies.auth.createCustomToken(uid, identity);
  return { type: 'customToken', customToken };
}
