import { randomUUID } from 'node:crypto';

import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { tokenRevocation } from 'openid-client';
import { z } from 'zod';

import { DAY_MS } from '@contracts/durations';

import { discoverProvider } from './discover-provider';
import { getIdentityId, type Identity } from '../accounts/token-identity';
import type { FunctionDependencies } from '../dependencies';
import { getUserRefs } from '../firestore/user-refs';
import { logError } from '../log-error';

export const REVOCATION_RETRY_PERIOD_MS = 7 * DAY_MS;

/** It is written at sign-in, before the account exists, so it is keyed by identity and not by uid. */
const identityRecordSchema = z.object({
  /** The uid of a custom-token identity. Firebase assigns that of Apple's and Google's. */
  uid: z.string().optional(),
  /** Kept only to be revoked. */
  refreshToken: z.string().optional(),
  signedInAt: z.iso.datetime(),
});

function getIdentityRef(
  { firestore, hmacKey }: FunctionDependencies,
  identity: Identity,
): DocumentReference {
  return firestore.collection('identities').doc(getIdentityId(hmacKey, identity));
}

async function isAccountDeleted(
  firestore: Firestore,
  transaction: Transaction,
  uid: string,
): Promise<boolean> {
  return Boolean((await transaction.get(getUserRefs(firestore, uid).user)).get('deletedAt'));
}

/** Returns the uid of `identity`: a new one at its first sign-in and after its account is deleted. */
export function assignUid(dependencies: FunctionDependencies, identity: Identity): Promise<string> {
  const { firestore, getCurrentTime } = dependencies;
  const identityRef = getIdentityRef(dependencies, identity);
  return firestore.runTransaction(async (transaction) => {
    const storedUid: string | undefined = (await transaction.get(identityRef)).get('uid');
    const isReusable = storedUid && !(await isAccountDeleted(firestore, transaction, storedUid));
    const uid = isReusable ? storedUid : randomUUID();
    transaction.set(identityRef, { uid, signedInAt: getCurrentTime().toISOString() });
    return uid;
  });
}

export async function saveRefreshToken(
  dependencies: FunctionDependencies,
  identity: Identity,
  refreshToken: string,
): Promise<void> {
  const signedInAt = dependencies.getCurrentTime().toISOString();
  await getIdentityRef(dependencies, identity).set({ refreshToken, signedInAt });
}

/**
 * Revokes the provider's token of an account deleted at `deletedAt`, and deletes its record. A failed
 * revocation rejects, so that the purge runs again, until `REVOCATION_RETRY_PERIOD_MS` has passed.
 */
export async function releaseIdentity(
  dependencies: FunctionDependencies,
  identity: Identity,
  deletedAt: string,
): Promise<void> {
  const snapshot = await getIdentityRef(dependencies, identity).get();
  const record = identityRecordSchema.optional().parse(snapshot.data());
  // After a later sign-in, the record belongs to the identity's next account.
  if (!record || record.signedInAt > deletedAt) return;

  if (record.refreshToken) {
    try {
      const client = await discoverProvider(dependencies.identity, identity.provider);
      await tokenRevocation(client, record.refreshToken, { token_type_hint: 'refresh_token' });
    } catch (error) {
      const elapsedMs = dependencies.getCurrentTime().getTime() - Date.parse(deletedAt);
      if (elapsedMs < REVOCATION_RETRY_PERIOD_MS) throw error;
      logError('Token revocation was abandoned', error);
    }
  }
  await snapshot.ref.delete({ lastUpdateTime: snapshot.updateTime });
}
