import type { Firestore, Query } from 'firebase-admin/firestore';

/** The user's documents outside `users/{uid}`, for the export and the purge. Billing handles its own. */
export function queryTopLevelRecords(firestore: Firestore, uid: string): Record<string, Query> {
  return {
    reports: firestore.collection('reports').where('uid', '==', uid),
    feedback: firestore.collection('feedback').where('uid', '==', uid),
  };
}
