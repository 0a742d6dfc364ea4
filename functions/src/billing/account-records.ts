import type { z } from 'zod';

import { entitlementSchema } from '@contracts/entitlement';

import { grantsAccess } from './stores/store-state';
import { type ReleasedSubscription, subscriptionSchema } from './subscription';
import {
  getReleasedCollection,
  getSubscriptionCollection,
  parseSubscriptions,
  queryAccountSubscriptions,
} from './subscription-repository';
import type { FunctionDependencies } from '../dependencies';
import { getUserRefs } from '../firestore/user-refs';

/** Omits the references: whoever has one can claim the subscription once its account is deleted. */
const exportedPurchaseSchema = subscriptionSchema.pick({
  store: true,
  tier: true,
  nextTier: true,
  status: true,
  willRenew: true,
  isReplaced: true,
  isSandbox: true,
  paymentId: true,
  startsAt: true,
  endsAt: true,
});
type ExportedPurchase = z.infer<typeof exportedPurchaseSchema>;

export async function readPurchasesForExport(
  { firestore }: FunctionDependencies,
  uid: string,
): Promise<ExportedPurchase[]> {
  const { docs } = await queryAccountSubscriptions(firestore, uid).get();
  return docs.map((snapshot) => exportedPurchaseSchema.parse(snapshot.data()));
}

/**
 * Deletes the subscriptions of a deleted account, which ends their synchronization. A running one
 * leaves its `creditsUsed` until the period ends, so call this before the entitlement is purged.
 */
export function releaseStoreSubscriptions(
  { firestore, getCurrentTime }: FunctionDependencies,
  uid: string,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getUserRefs(firestore, uid).entitlement);
    const entitlement = entitlementSchema.optional().parse(snapshot.data());
    const stored = await transaction.get(queryAccountSubscriptions(firestore, uid));

    for (const subscription of parseSubscriptions(stored)) {
      transaction.delete(getSubscriptionCollection(firestore).doc(subscription.id));
      if (!grantsAccess(subscription, getCurrentTime())) continue;
      const { creditsUsed } =
        entitlement?.subscription?.id === subscription.id ? entitlement : subscription;
      const released: ReleasedSubscription = { creditsUsed, expiresAt: subscription.endsAt };
      transaction.set(getReleasedCollection(firestore).doc(subscription.id), released);
    }
  });
}
