import { randomUUID } from 'node:crypto';

import type { DecodedIdToken } from 'firebase-admin/auth';

import { type Account, type User, userSchema } from '@contracts/account';
import { DAY_MS, getTimestampAfter } from '@contracts/durations';
import type { Entitlement } from '@contracts/entitlement';
import { AppError } from '@contracts/errors';
import type { UiLanguage } from '@contracts/languages';
import { PLANS, TRIAL_DAYS } from '@contracts/plans';

import { INITIAL_LEASE } from '../chat/lease';
import type { FunctionDependencies } from '../dependencies';
import { readAccount } from './read-account';
import { getIdentityId, getTokenIdentity } from './token-identity';
import { readDocuments } from '../firestore/read-documents';
import { getUserRefs, isLiveAccount } from '../firestore/user-refs';

function createInitialEntitlement(plan: 'trial' | 'none', now: Date): Entitlement {
  const isTrial = plan === 'trial';
  return {
    plan,
    status: isTrial ? 'active' : 'expired',
    periodStart: now.toISOString(),
    periodEnd: getTimestampAfter(now, isTrial ? TRIAL_DAYS * DAY_MS : 0),
    creditsAllowance: PLANS[plan].credits,
    creditsUsed: 0,
    cancelAtPeriodEnd: false,
  };
}

/** Returns the account of `token`, creating it first if needed. An identity gets one trial, ever. */
export async function createAccount(
  dependencies: FunctionDependencies,
  token: DecodedIdToken,
  uiLanguage: UiLanguage,
): Promise<Account> {
  const { firestore, hmacKey, getCurrentTime } = dependencies;
  const identity = getTokenIdentity(token);
  const refs = getUserRefs(firestore, token.uid);
  const claimRef = firestore.collection('trialClaims').doc(getIdentityId(hmacKey, identity));

  const user = await firestore.runTransaction(async (transaction) => {
    const stored = await readDocuments(transaction, { user: refs.user, claim: claimRef });
    if (isLiveAccount(stored.user)) return userSchema.parse(stored.user.data());
    if (stored.user.exists)
      throw new AppError('unauthenticated', `Account ${token.uid} is deleted`);

    const now = getCurrentTime();
    const newUser: User = {
      ...identity,
      id: randomUUID(),
      ageConfirmed: true,
      uiLanguage,
      createdAt: now.toISOString(),
      deletedAt: null,
    };
    transaction.create(refs.user, newUser);
    transaction.create(
      refs.entitlement,
      createInitialEntitlement(stored.claim.exists ? 'none' : 'trial', now),
    );
    transaction.create(refs.lease, INITIAL_LEASE);
    transaction.set(claimRef, {});
    return newUser;
  });
  return readAccount({ ...dependencies, uid: token.uid, user, refs });
}
