import { randomUUID } from 'node:crypto';

import { DAY_MS, getTimestampAfter, HOUR_MS, isExpired, MINUTE_MS } from '@contracts/durations';
import { type ExportJob, exportJobSchema, isExportInProgress } from '@contracts/privacy';

import { deleteExports } from './delete-exports';
import { runAccountTransaction } from '../firestore/account-transaction';
import type { UserContext } from '../http/authenticate';
import { enforceRateLimit, type RateLimit } from '../http/rate-limit';

export const EXPORT_LIFETIME_MS = DAY_MS;
/** Longer than the timeout of `buildExport`, whose instance cannot record its own termination. */
export const EXPORT_TIMEOUT_MS = 10 * MINUTE_MS;

const EXPORT_RATE_LIMIT: RateLimit = { name: 'export', maxRequestCount: 3, windowMs: HOUR_MS };

/** Returns the user's latest export, or null if there is none or it has expired. */
export async function readExportJob({
  refs,
  getCurrentTime,
}: UserContext): Promise<ExportJob | null> {
  const snapshot = await refs.exports.orderBy('createdAt', 'desc').limit(1).get();
  const job = exportJobSchema.optional().parse(snapshot.docs[0]?.data());
  const now = getCurrentTime();
  if (!job || isExpired(job, now)) return null;

  const hasTimedOut =
    isExportInProgress(job) && now.getTime() - Date.parse(job.createdAt) >= EXPORT_TIMEOUT_MS;
  return hasTimedOut ? { ...job, status: 'failed' } : job;
}

/** Creating the job's document triggers `buildExport`. */
export async function requestExport(context: UserContext): Promise<ExportJob> {
  const latestJob = await readExportJob(context);
  if (latestJob && isExportInProgress(latestJob)) return latestJob;

  await enforceRateLimit(context, EXPORT_RATE_LIMIT);
  await deleteExports(context);
  const now = context.getCurrentTime();
  const job: ExportJob = {
    id: randomUUID(),
    status: 'queued',
    progress: 0,
    partCount: 0,
    sizeBytes: 0,
    createdAt: now.toISOString(),
    expiresAt: getTimestampAfter(now, EXPORT_LIFETIME_MS),
  };
  await runAccountTransaction(context, async (transaction) => {
    transaction.create(context.refs.exports.doc(job.id), job);
  });
  return job;
}
