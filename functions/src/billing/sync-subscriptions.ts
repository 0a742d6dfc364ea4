import { findBoundSubscription } from './ownership';
import { refreshSubscription } from './refresh-entitlement';
import { getSubscriptionCollection } from './subscription-repository';
import type { FunctionDependencies } from '../dependencies';
import { processDueDocuments } from '../firestore/process-due-documents';

const STORE_REQUEST_CONCURRENCY = 20;

/** Reads every subscription whose `nextSyncAt` has passed from its store. */
export function syncSubscriptions(dependencies: FunctionDependencies): Promise<void> {
  const job = {
    name: 'Subscription synchronization',
    query: getSubscriptionCollection(dependencies.firestore),
    timeField: 'nextSyncAt',
    pageSize: STORE_REQUEST_CONCURRENCY,
  };
  return processDueDocuments(job, dependencies.getCurrentTime(), async ({ id }) => {
    const subscription = await findBoundSubscription(dependencies, id);
    if (subscription) await refreshSubscription(dependencies, subscription);
  });
}
