import type { DocumentReference } from 'firebase-admin/firestore';

import { userSchema } from '@contracts/account';

import type { FunctionDependencies } from '../dependencies';
import { countRecords, serializeAccount } from './export-content';
import { encodePart, getPartRef, splitIntoParts } from './export-parts';
import { runAccountTransaction } from '../firestore/account-transaction';
import { getUserRefs, isLiveAccount } from '../firestore/user-refs';
import type { UserContext } from '../http/authenticate';
import { logError } from '../log-error';

/** A trigger may be delivered twice. Resolves to true for the delivery that starts the job. */
function claimJob(context: UserContext, jobRef: DocumentReference): Promise<boolean> {
  return runAccountTransaction(context, async (transaction) => {
    if ((await transaction.get(jobRef)).get('status') !== 'queued') return false;
    transaction.update(jobRef, { status: 'running' });
    return true;
  });
}

async function writeParts(context: UserContext, jobRef: DocumentReference): Promise<void> {
  const expectedRecordCount = await countRecords(context);
  let recordCount = 0;
  let partCount = 0;
  let sizeBytes = 0;

  for await (const text of splitIntoParts(serializeAccount(context, () => (recordCount += 1)))) {
    const partRef = getPartRef(jobRef, partCount);
    partCount += 1;
    sizeBytes += Buffer.byteLength(text);
    // Records may be added while the export runs.
    const progress = recordCount / Math.max(expectedRecordCount, recordCount, 1);
    await runAccountTransaction(context, async (transaction) => {
      // This fails once the job is deleted, so that no part is left without one.
      transaction.update(jobRef, { partCount, sizeBytes, progress });
      transaction.set(partRef, encodePart(text));
    });
  }
}

export async function buildExport(
  dependencies: FunctionDependencies,
  uid: string,
  exportId: string,
): Promise<void> {
  const refs = getUserRefs(dependencies.firestore, uid);
  const userSnapshot = await refs.user.get();
  if (!isLiveAccount(userSnapshot)) return;
  const context = { ...dependencies, uid, refs, user: userSchema.parse(userSnapshot.data()) };
  const jobRef = refs.exports.doc(exportId);

  try {
    if (!(await claimJob(context, jobRef))) return;
    await writeParts(context, jobRef);
    await jobRef.update({ status: 'ready', progress: 1 });
  } catch (error) {
    const isJobDeleted = !(await jobRef.get()).exists;
    if (isJobDeleted) return;
    logError('Export failed', error);
    await jobRef.update({ status: 'failed' });
  }
}
