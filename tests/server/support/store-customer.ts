import { randomUUID } from 'node:crypto';

import { SUBMIT_PURCHASE } from '@contracts/billing';

import type { Order } from '../../../dev/servers/store/device-protocol';
import type { InProcessBackend } from '../../support/in-process-backend';
import type { TestUser } from '../../support/test-user';

export function submitPurchase(user: TestUser, { store, reference }) {
  return user.callEndpoint(SUBMIT_PURCHASE, { store, reference });
}

/** Creates a user who has paid for Tier 2 in the fake store. The server does not know yet. */
export async function createBuyer(server: InProcessBackend, order: Partial<Order> = {}) {
  const user = await server.createUser();
  const purchase = server.store.placeOrder({
    store: 'play_store',
    storeAccountId: randomUUID(),
    tier: 'tier2',
    accountTag: user.user.id,
    ...order,
  });
  return { user, purchase };
}

/** As `createBuyer`, with the purchase granted and 3,000 credits spent. */
export async function createSubscriber(server: InProcessBackend, order: Partial<Order> = {}) {
  const { user, purchase } = await createBuyer(server, order);
  await submitPurchase(user, purchase);
  await user.refs.entitlement.update({ creditsUsed: 3_000 });
  return { user, purchase };
}

export function markAccountDeleted(user: TestUser) {
  return user.refs.user.update({ deletedAt: new Date().toISOString() });
}
