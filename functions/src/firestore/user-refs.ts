import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
} from 'firebase-admin/firestore';

/** Every path under `users/{uid}`. The export and the purge must cover each of them. */
export interface UserRefs {
  user: DocumentReference;
  entitlement: DocumentReference;
  lease: DocumentReference;
  attachments: CollectionReference;
  consents: CollectionReference;
  conversations: CollectionReference;
  exports: CollectionReference;
  ledger: CollectionReference;
  messages: CollectionReference;
  projects: CollectionReference;
  rateLimits: CollectionReference;
  requests: CollectionReference;
}

export function getUserRefs(firestore: Firestore, uid: string): UserRefs {
  const user = firestore.collection('users').doc(uid);
  return {
    user,
    entitlement: user.collection('entitlement').doc('current'),
    lease: user.collection('leases').doc('chat'),
    attachments: user.collection('attachments'),
    consents: user.collection('consents'),
    conversations: user.collection('conversations'),
    exports: user.collection('exports'),
    ledger: user.collection('ledger'),
    messages: user.collection('messages'),
    projects: user.collection('projects'),
    rateLimits: user.collection('rateLimits'),
    requests: user.collection('requests'),
  };
}

/** Returns true when the `users/{uid}` snapshot exists and is not marked as deleted. */
export function isLiveAccount(userSnapshot: DocumentSnapshot): boolean {
  return userSnapshot.get('deletedAt') === null;
}
