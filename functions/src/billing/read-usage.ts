import { AggregateField } from 'firebase-admin/firestore';

import type { DayUsage, TimeRange } from '@contracts/billing';

import type { UserRefs } from '../firestore/user-refs';

/** An aggregation costs one read per 1,000 ledger entries, where a query would cost one per entry. */
export async function readUsage(refs: UserRefs, { start, end }: TimeRange): Promise<DayUsage> {
  const snapshot = await refs.ledger
    .where('createdAt', '>=', start)
    .where('createdAt', '<', end)
    .aggregate({ credits: AggregateField.sum('credits'), questionCount: AggregateField.count() })
    .get();
  return snapshot.data();
}
