import type { Firestore } from 'firebase-admin/firestore';

import { userSchema } from '@contracts/account';

import { releaseStoreSubscriptions } from '../billing/account-records';
import type { FunctionDependencies } from '../dependencies';
import { deleteAuthUser } from './delete-account';
import { queryTopLevelRecords } from './top-level-records';
import { iterateQuery } from '../firestore/iterate-query';
import { getUserRefs } from '../firestore/user-refs';
import { releaseIdentity } from '../identity/identity-records';
import { logError } from '../log-error';

async function deleteTopLevelRecords(firestore: Firestore, uid: string): Promise<void> {
  for (const query of Object.values(queryTopLevelRecords(firestore, uid))) {
    for await (const { ref } of iterateQuery(query)) await ref.delete();
  }
}

/**
 * Erases a deleted account. Every step may be repeated, and `users/{uid}` goes last, so the schedule
 * finds and resumes a purge that was interrupted.
 */
export async function purgeAccount(dependencies: FunctionDependencies, uid: string): Promise<void> {
  const { auth, firestore } = dependencies;
  const userRef = getUserRefs(firestore, uid).user;
  const user = userSchema.optional().parse((await userRef.get()).data());
  if (!user?.deletedAt) return;

  await deleteAuthUser(auth, uid);
  await releaseStoreSubscriptions(dependencies, uid);
  await deleteTopLevelRecords(firestore, uid);
  for (const collection of await userRef.listCollections()) {
    await firestore.recursiveDelete(collection);
  }
  // This calls the identity provider, whose outage must not delay the steps above.
  await releaseIdentity(dependencies, user, user.deletedAt);
  await userRef.delete();
}

/** Resumes every unfinished purge, oldest first. */
export async function purgeAccounts(dependencies: FunctionDependencies): Promise<void> {
  const deletedUsers = dependencies.firestore
    .collection('users')
    .where('deletedAt', '!=', null)
    .orderBy('deletedAt');
  for await (const { id: uid } of iterateQuery(deletedUsers)) {
    await purgeAccount(dependencies, uid).catch((error: unknown) =>
      logError('Account purge failed', error),
    );
  }
}
