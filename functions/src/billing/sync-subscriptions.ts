import { findBoundSubscription } from './ownership';
import { refreshSubscription } from './refresh-entitlement';
import { getSubscriptionCollection } from './subscription-repository';
import type { FunctionDependencies } from '../dependencies';
import { logError } from '../log-error';

/** Also the number of concurrent store requests. */
const PAGE_SIZE = 20;
const MAX_PAGE_COUNT = 250;

async function syncSubscription(
  dependencies: FunctionDependencies,
  subscriptionId: string,
): Promise<void> {
  try {
    const subscription = await findBoundSubscription(dependencies, subscriptionId);
    if (subscription) await refreshSubscription(dependencies, subscription);
  } catch (error) {
    // The subscription stays due for the next run, and this run continues.
    logError('Subscription synchronization failed', error);
  }
}

/** Reads every subscription whose `nextSyncAt` has passed from its store, oldest first. */
export async function syncSubscriptions(dependencies: FunctionDependencies): Promise<void> {
  let query = getSubscriptionCollection(dependencies.firestore)
    .where('nextSyncAt', '<=', dependencies.getCurrentTime().toISOString())
    .orderBy('nextSyncAt')
    .limit(PAGE_SIZE);
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex += 1) {
    const { docs } = await query.get();
    await Promise.all(docs.map(({ id }) => syncSubscription(dependencies, id)));
    if (docs.length < PAGE_SIZE) return;
    query = query.startAfter(docs.at(-1));
  }
}
