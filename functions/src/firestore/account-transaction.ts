import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { AppError } from '@contracts/errors';

import { isLiveAccount, type UserRefs } from './user-refs';

/** Runs a transaction that fails once the account is deleted, so that no write outlives the purge. */
export function runAccountTransaction<Result>(
  { firestore, refs }: { firestore: Firestore; refs: UserRefs },
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return firestore.runTransaction(async (transaction) => {
    if (!isLiveAccount(await transaction.get(refs.user))) {
      throw new AppError('unauthenticated', `Account ${refs.user.id} is deleted`);
    }
    return update(transaction);
  });
}
