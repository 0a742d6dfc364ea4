import type { DocumentReference } from 'firebase-admin/firestore';

import { releaseExpiredLease } from '../chat/lease';
import type { FunctionDependencies } from '../dependencies';
import { processDueDocuments } from './process-due-documents';
import { getUserRefs } from './user-refs';
import { purgeConversation } from '../history/delete-conversation';
import type { AccountContext } from '../http/authenticate';

/** Collection groups whose documents are deleted, with their subcollections, after `expiresAt`. */
const EXPIRING_COLLECTIONS = [
  'attachments',
  'exports',
  'rateLimits',
  'releasedSubscriptions',
  'requests',
  'signInAttempts',
];

const PAGE_SIZE = 200;

function getOwnerContext(
  dependencies: FunctionDependencies,
  ref: DocumentReference,
): AccountContext {
  const uid = ref.parent.parent?.id;
  if (!uid) throw new Error(`ref must be under users/{uid}, received ${ref.path}`);
  return { ...dependencies, refs: getUserRefs(dependencies.firestore, uid) };
}

/** Deletes expired documents, and what a crashed answer or an interrupted deletion left behind. */
export async function deleteExpiredRecords(dependencies: FunctionDependencies): Promise<void> {
  const { firestore, getCurrentTime } = dependencies;

  function cleanCollectionGroup(
    collectionId: string,
    timeField: string,
    cleanDocument: (ref: DocumentReference) => Promise<void>,
  ): Promise<void> {
    const query = firestore.collectionGroup(collectionId);
    const job = { name: `Cleanup of ${collectionId}`, query, timeField, pageSize: PAGE_SIZE };
    return processDueDocuments(job, getCurrentTime(), cleanDocument);
  }

  await cleanCollectionGroup('leases', 'expiresAt', (ref) =>
    releaseExpiredLease(getOwnerContext(dependencies, ref)),
  );
  await cleanCollectionGroup('conversations', 'purgeRetryAt', (ref) =>
    purgeConversation(getOwnerContext(dependencies, ref), ref.id),
  );
  for (const collectionId of EXPIRING_COLLECTIONS) {
    await cleanCollectionGroup(collectionId, 'expiresAt', (ref) => firestore.recursiveDelete(ref));
  }
}
