import type { AccountContext } from '../http/authenticate';

/** Deletes every export of the user, and stops one that is being built. */
export async function deleteExports({ firestore, refs }: AccountContext): Promise<void> {
  for (const jobRef of await refs.exports.listDocuments()) {
    // The job goes first: without it, a running build can write no further part.
    await jobRef.delete();
    await firestore.recursiveDelete(jobRef);
  }
}
