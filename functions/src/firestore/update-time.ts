import { FieldValue } from 'firebase-admin/firestore';

/** Adds `updatedAt`, the cursor by which devices find changed documents. */
export function addUpdateTime<Fields extends object>(
  fields: Fields,
): Fields & { updatedAt: FieldValue } {
  return { ...fields, updatedAt: FieldValue.serverTimestamp() };
}
