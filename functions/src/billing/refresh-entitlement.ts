import type { Entitlement } from '@contracts/entitlement';

import type { UserContext } from '../http/authenticate';

// SEAM: ask the store, write the entitlement, return it.
export async function refreshEntitlement(
  _context: UserContext,
  entitlement: Entitlement,
): Promise<Entitlement> {
  return entitlement;
}
