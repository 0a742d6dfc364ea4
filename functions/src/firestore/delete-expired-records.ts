import type { DocumentReference } from 'firebase-admin/firestore';

import { releaseExpiredLease } from '../chat/lease';
import type { FunctionDependencies } from '../dependencies';
import { getUserRefs } from './user-refs';

/** Collection groups whose documents are deleted, with their subcollections, after `expiresAt`. */
export const EXPIRING_COLLECTIONS = [
  'attachments',
  'exports',
  'rateLimits',
  'releasedSubscriptions',
  'requests',
  'signInAttempts',
];

const PAGE_SIZE = 200;
const MAX_PAGE_COUNT = 200;

async function processExpiredDocuments(
  { firestore, getCurrentTime }: FunctionDependencies,
  collectionId: string,
  processDocument: (ref: DocumentReference) => Promise<void>,
): Promise<void> {
  const query = firestore
    .collectionGroup(collectionId)
    .where('expiresAt', '<=', getCurrentTime().toISOString())
    .select()
    .limit(PAGE_SIZE);
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex += 1) {
    const page = await query.get();
    await Promise.all(page.docs.map(({ ref }) => processDocument(ref)));
    if (page.size < PAGE_SIZE) return;
  }
}

export async function deleteExpiredRecords(dependencies: FunctionDependencies): Promise<void> {
  const { firestore } = dependencies;
  await processExpiredDocuments(dependencies, 'leases', async (leaseRef) => {
    const uid = leaseRef.parent.parent?.id;
    if (uid) await releaseExpiredLease({ ...dependencies, refs: getUserRefs(firestore, uid) });
  });
  for (const collectionId of EXPIRING_COLLECTIONS) {
    await processExpiredDocuments(dependencies, collectionId, (ref) =>
      firestore.recursiveDelete(ref),
    );
  }
}
