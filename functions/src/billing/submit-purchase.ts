import type { PurchaseClaim, PurchaseStatus } from '@contracts/billing';
import { AppError } from '@contracts/errors';

import { refreshEntitlement } from './refresh-entitlement';
import { grantsAccess, hasEnded } from './stores/store-state';
import { readStore, saveStoreReading } from './sync-purchase';
import { readStoredEntitlement } from '../accounts/read-account';
import type { UserContext } from '../http/authenticate';

/** Looks up a new or restored purchase and applies what the store reports. */
export async function submitPurchase(
  context: UserContext,
  claim: PurchaseClaim,
): Promise<PurchaseStatus> {
  const reading = await readStore(context, claim);
  if (reading === 'pending') return 'pending';
  if (reading === 'void') return 'inactive';

  // Another subscription blocks this one only if it still runs; it may have been refunded since its last read.
  const entitlement = await readStoredEntitlement(context);
  const currentId = entitlement.subscription?.id;
  if (currentId && currentId !== reading.id && currentId !== reading.replacedId) {
    await refreshEntitlement(context, entitlement);
  }

  const ownerUid = await saveStoreReading(context, reading, context.uid);
  if (ownerUid !== context.uid && !hasEnded(reading)) {
    throw new AppError('purchase_owned_by_other_account');
  }
  return grantsAccess(reading, context.getCurrentTime()) ? 'active' : 'inactive';
}
