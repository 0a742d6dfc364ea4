import { releaseStoreSubscriptions } from './account-records';
import { startsCreditPeriod } from './credit-period';
import type { StoreState } from './stores/store-state';
import { type Subscription, subscriptionSchema } from './subscription';
import { getSubscriptionCollection } from './subscription-repository';
import type { FunctionDependencies } from '../dependencies';
import { getUserRefs, isLiveAccount } from '../firestore/user-refs';

/** Returns the subscription if a live account holds it. That of a deleted account is released. */
export async function findBoundSubscription(
  dependencies: FunctionDependencies,
  subscriptionId: string | null | undefined,
): Promise<Subscription | undefined> {
  if (!subscriptionId) return undefined;
  const { firestore } = dependencies;
  const snapshot = await getSubscriptionCollection(firestore).doc(subscriptionId).get();
  if (!snapshot.exists) return undefined;
  const subscription = subscriptionSchema.parse(snapshot.data());
  if (isLiveAccount(await getUserRefs(firestore, subscription.uid).user.get())) return subscription;
  await releaseStoreSubscriptions(dependencies, subscription.uid);
  return undefined;
}

export async function findTaggedUid(
  { firestore }: FunctionDependencies,
  accountTag: string | null | undefined,
): Promise<string | undefined> {
  if (!accountTag) return undefined;
  const { docs } = await firestore.collection('users').where('id', '==', accountTag).get();
  return docs.find(isLiveAccount)?.id;
}

/** Returns the live account that holds the subscription or, failing that, the one that bought it. */
export async function findOwnerUid(
  dependencies: FunctionDependencies,
  state: StoreState,
  bound: Subscription | undefined,
): Promise<string | undefined> {
  // The App Store reuses a lapsed subscription's ID, even when another of our accounts subscribes.
  const isResubscription = bound && !state.isRenewal && startsCreditPeriod(bound, state);
  if (bound && !isResubscription) return bound.uid;
  return (await findTaggedUid(dependencies, state.accountTag)) ?? bound?.uid;
}
