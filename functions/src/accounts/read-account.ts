import type { Account } from '@contracts/account';
import { type Entitlement, entitlementSchema, isRenewalDue } from '@contracts/entitlement';

import { readConsents } from './consents';
import type { UserContext } from '../http/authenticate';

export async function readStoredEntitlement({ refs }: UserContext): Promise<Entitlement> {
  return entitlementSchema.parse((await refs.entitlement.get()).data());
}

/** Reads the entitlement, after asking the store about it when a renewal is due. */
export async function readEntitlement(context: UserContext): Promise<Entitlement> {
  const entitlement = await readStoredEntitlement(context);
  if (!isRenewalDue(entitlement, context.getCurrentTime())) return entitlement;
  // A static import would load the store clients at every start of streamAnswer.
  const { refreshEntitlement } = await import('../billing/refresh-entitlement');
  return refreshEntitlement(context, entitlement);
}

export async function readAccount(context: UserContext): Promise<Account> {
  const [consents, entitlement] = await Promise.all([
    readConsents(context.refs),
    readEntitlement(context),
  ]);
  return { user: context.user, consents, entitlement };
}
