import type { PurchaseClaim } from '@contracts/billing';
import { AppError } from '@contracts/errors';

import { findBoundSubscription, findOwnerUid } from './ownership';
import { readAppStoreState } from './stores/app-store';
import { acknowledgePlayPurchase, readPlayStoreState } from './stores/play-store';
import { grantsAccess } from './stores/store-state';
import { type BillingAccount, releasedSubscriptionSchema, type StoreReading } from './subscription';
import {
  getReleasedCollection,
  getSubscriptionCollection,
  getSubscriptionId,
  updateBillingAccount,
} from './subscription-repository';
import { applyElapsedTime, applyStoreReading } from './transition';
import type { FunctionDependencies } from '../dependencies';
import { readDocuments } from '../firestore/read-documents';
import { logError } from '../log-error';

export async function readStore(
  { stores, hmacKey, getCurrentTime }: FunctionDependencies,
  { store, reference }: PurchaseClaim,
): Promise<StoreReading | 'pending' | 'void'> {
  const readAt = getCurrentTime().toISOString();
  const state =
    store === 'app_store'
      ? await readAppStoreState(stores.appStore, reference)
      : await readPlayStoreState(stores.playStore, reference);
  if (typeof state === 'string') return state;
  const { replacedReference } = state;
  return {
    ...state,
    readAt,
    id: getSubscriptionId(hmacKey, state),
    replacedId:
      replacedReference && getSubscriptionId(hmacKey, { store, reference: replacedReference }),
  };
}

export async function saveElapsedTime(
  dependencies: FunctionDependencies,
  uid: string,
  subscriptionId?: string,
): Promise<void> {
  await updateBillingAccount(dependencies, uid, (account) =>
    applyElapsedTime(account, subscriptionId, dependencies.getCurrentTime()),
  );
}

function saveForOwner(
  dependencies: FunctionDependencies,
  reading: StoreReading,
  ownerUid: string,
  previousOwnerUid: string | undefined,
): Promise<BillingAccount> {
  const { firestore, getCurrentTime } = dependencies;
  return updateBillingAccount(dependencies, ownerUid, async (account, transaction) => {
    const stored = await readDocuments(transaction, {
      subscription: getSubscriptionCollection(firestore).doc(reading.id),
      released: getReleasedCollection(firestore).doc(reading.id),
      releasedPredecessor: getReleasedCollection(firestore).doc(reading.replacedId ?? reading.id),
    });
    const storedUid: string | undefined = stored.subscription.get('uid');
    if (storedUid && storedUid !== ownerUid && storedUid !== previousOwnerUid) {
      throw new AppError('purchase_owned_by_other_account', 'A concurrent request claimed it');
    }
    const released = releasedSubscriptionSchema
      .optional()
      .parse(stored.released.data() ?? stored.releasedPredecessor.data());
    return applyStoreReading(account, reading, released, getCurrentTime());
  });
}

/** Applies `reading` to its owner, and returns that uid. `claimantUid` gets a subscription without one. */
export async function saveStoreReading(
  dependencies: FunctionDependencies,
  reading: StoreReading,
  claimantUid?: string,
): Promise<string | undefined> {
  const bound =
    (await findBoundSubscription(dependencies, reading.id)) ??
    (await findBoundSubscription(dependencies, reading.replacedId));
  const ownerUid = (await findOwnerUid(dependencies, reading, bound)) ?? claimantUid;
  if (!ownerUid) return undefined;

  const { entitlement } = await saveForOwner(dependencies, reading, ownerUid, bound?.uid);
  if (bound && bound.uid !== ownerUid) await saveElapsedTime(dependencies, bound.uid);

  const isGranted =
    entitlement.subscription?.id === reading.id &&
    grantsAccess(reading, dependencies.getCurrentTime());
  if (isGranted && reading.needsAcknowledgement) {
    await acknowledgePlayPurchase(dependencies.stores.playStore, reading).catch((error: unknown) =>
      logError('Acknowledgement failed; the schedule retries it', error),
    );
  }
  return ownerUid;
}
