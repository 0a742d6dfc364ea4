import { type Auth, FirebaseAuthError } from 'firebase-admin/auth';

import { cancelActiveRequest } from '../chat/cancellation';
import { runAccountTransaction } from '../firestore/account-transaction';
import type { UserContext } from '../http/authenticate';

/** Invalidates the user's tokens on every device. The identity's next sign-in gets a new uid. */
export async function deleteAuthUser(auth: Auth, uid: string): Promise<void> {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    const isDeleted = error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
    if (!isDeleted) throw error;
  }
}

/** Closes the account at once. Setting `deletedAt` triggers the purge of its records. */
export async function deleteAccount(context: UserContext): Promise<void> {
  await runAccountTransaction(context, async (transaction) => {
    transaction.update(context.refs.user, { deletedAt: context.getCurrentTime().toISOString() });
  });
  await Promise.all([deleteAuthUser(context.auth, context.uid), cancelActiveRequest(context)]);
}
