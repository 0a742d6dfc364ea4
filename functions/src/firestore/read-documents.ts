import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';

/** Reads the named documents in one round trip and at one read time. */
export async function readDocuments<Name extends string>(
  reader: Firestore | Transaction,
  refs: Record<Name, DocumentReference>,
): Promise<Record<Name, DocumentSnapshot>> {
  const snapshots = await reader.getAll(...Object.values<DocumentReference>(refs));
  const entries = Object.keys(refs).map((name, index) => [name, snapshots[index]]);
  return Object.fromEntries(entries) as Record<Name, DocumentSnapshot>;
}
