import type { Query } from 'firebase-admin/firestore';

/** Counts index entries; it reads no document. */
export async function countDocuments(query: Query): Promise<number> {
  return (await query.count().get()).data().count;
}
