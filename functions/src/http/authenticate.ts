import type { Request } from 'express';
import { type DecodedIdToken, FirebaseAuthError } from 'firebase-admin/auth';

import { type User, userSchema } from '@contracts/account';
import { AppError } from '@contracts/errors';

import type { FunctionDependencies } from '../dependencies';
import { getUserRefs, isLiveAccount, type UserRefs } from '../firestore/user-refs';

/** The dependencies, with the verified caller and the references to their documents. */
export interface UserContext extends FunctionDependencies {
  uid: string;
  user: User;
  refs: UserRefs;
}

/** The part of `UserContext` that a background job can supply without a caller. */
export type AccountContext = Pick<UserContext, 'firestore' | 'refs' | 'getCurrentTime'>;

/** Any other Auth error is an outage, which must not sign the user out. */
const REJECTED_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/invalid-id-token',
  'auth/user-disabled',
  'auth/user-not-found',
];

/** The SDK reports a failed download of Google's signing keys as `auth/argument-error`. */
const KEY_FETCH_FAILURE_PATTERN = /^Error (fetching public keys|while making request)/;

function isTokenRejection(error: unknown): error is FirebaseAuthError {
  return (
    error instanceof FirebaseAuthError &&
    REJECTED_TOKEN_CODES.includes(error.code) &&
    !KEY_FETCH_FAILURE_PATTERN.test(error.message)
  );
}

export async function verifyBearerToken(
  { auth }: FunctionDependencies,
  request: Request,
): Promise<DecodedIdToken> {
  const idToken = request.get('authorization')?.match(/^Bearer (\S+)$/)?.[1];
  if (!idToken) throw new AppError('unauthenticated', 'Authorization header has no bearer token');
  try {
    // The emulator always checks revocation; production does so only with this argument.
    return await auth.verifyIdToken(idToken, true);
  } catch (error) {
    if (isTokenRejection(error)) {
      throw new AppError('unauthenticated', `ID token was rejected: ${error.code}`);
    }
    throw error;
  }
}

export async function authenticateUser(
  dependencies: FunctionDependencies,
  request: Request,
): Promise<UserContext> {
  const { uid } = await verifyBearerToken(dependencies, request);
  const refs = getUserRefs(dependencies.firestore, uid);
  const snapshot = await refs.user.get();
  if (!isLiveAccount(snapshot)) throw new AppError('unauthenticated', `uid ${uid} has no account`);
  return { ...dependencies, uid, refs, user: userSchema.parse(snapshot.data()) };
}
