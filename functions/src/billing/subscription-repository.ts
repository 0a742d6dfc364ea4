import type {
  CollectionReference,
  Firestore,
  Query,
  QuerySnapshot,
  Transaction,
} from 'firebase-admin/firestore';

import type { PurchaseClaim } from '@contracts/billing';
import { entitlementSchema } from '@contracts/entitlement';

import { type BillingAccount, type Subscription, subscriptionSchema } from './subscription';
import { createKeyedHash } from '../accounts/keyed-hash';
import type { FunctionDependencies } from '../dependencies';
import { runAccountTransaction } from '../firestore/account-transaction';
import { getUserRefs } from '../firestore/user-refs';

export function getSubscriptionCollection(firestore: Firestore): CollectionReference {
  return firestore.collection('storeSubscriptions');
}

export function getReleasedCollection(firestore: Firestore): CollectionReference {
  return firestore.collection('releasedSubscriptions');
}

/** Returns the document ID of a subscription in both collections. */
export function getSubscriptionId(hmacKey: string, { store, reference }: PurchaseClaim): string {
  return createKeyedHash(hmacKey, `${store}:${reference}`);
}

export function queryAccountSubscriptions(firestore: Firestore, uid: string): Query {
  return getSubscriptionCollection(firestore).where('uid', '==', uid);
}

export function parseSubscriptions({ docs }: QuerySnapshot): Subscription[] {
  return docs.map((snapshot) => subscriptionSchema.parse(snapshot.data()));
}

/** Reads, updates and writes in one transaction, because answers raise `creditsUsed` concurrently. */
export function updateBillingAccount(
  { firestore }: FunctionDependencies,
  uid: string,
  update: (
    account: BillingAccount,
    transaction: Transaction,
  ) => BillingAccount | Promise<BillingAccount>,
): Promise<BillingAccount> {
  const refs = getUserRefs(firestore, uid);
  return runAccountTransaction({ firestore, refs }, async (transaction) => {
    const entitlement = entitlementSchema.parse((await transaction.get(refs.entitlement)).data());
    const subscriptions = parseSubscriptions(
      await transaction.get(queryAccountSubscriptions(firestore, uid)),
    );
    const account = await update({ uid, entitlement, subscriptions }, transaction);
    transaction.set(refs.entitlement, account.entitlement);
    for (const subscription of account.subscriptions) {
      transaction.set(getSubscriptionCollection(firestore).doc(subscription.id), subscription);
    }
    return account;
  });
}
