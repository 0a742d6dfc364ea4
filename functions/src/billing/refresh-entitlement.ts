import type { Entitlement } from '@contracts/entitlement';
import { AppError } from '@contracts/errors';

import { findBoundSubscription } from './ownership';
import type { Subscription } from './subscription';
import { readStore, saveElapsedTime, saveStoreReading } from './sync-purchase';
import { readStoredEntitlement } from '../accounts/read-account';
import type { FunctionDependencies } from '../dependencies';
import type { UserContext } from '../http/authenticate';

/** Returns false when the store is unavailable, or reports nothing that can be applied. */
async function applyLatestState(
  dependencies: FunctionDependencies,
  subscription: Subscription,
): Promise<boolean> {
  try {
    const reading = await readStore(dependencies, subscription);
    if (typeof reading === 'string') return false;
    await saveStoreReading(dependencies, reading);
    return true;
  } catch (error) {
    if (error instanceof AppError) return false;
    throw error;
  }
}

/** Reads a known subscription again. Without an answer, its last known state decides. */
export async function refreshSubscription(
  dependencies: FunctionDependencies,
  subscription: Subscription,
): Promise<void> {
  const isApplied = await applyLatestState(dependencies, subscription);
  if (!isApplied) await saveElapsedTime(dependencies, subscription.uid, subscription.id);
}

/** Asks the store about the subscription behind `entitlement`, and returns the new entitlement. */
export async function refreshEntitlement(
  context: UserContext,
  entitlement: Entitlement,
): Promise<Entitlement> {
  const subscription = await findBoundSubscription(context, entitlement.subscription?.id);
  if (subscription?.uid === context.uid) await refreshSubscription(context, subscription);
  else await saveElapsedTime(context, context.uid);
  return readStoredEntitlement(context);
}
