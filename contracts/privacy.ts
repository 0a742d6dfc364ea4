import { z } from 'zod';

import { accountSchema } from './account';
import { consentTypeSchema } from './consents';
import { defineEndpoint, emptyBodySchema } from './endpoint';

export const WITHDRAW_CONSENT = defineEndpoint(
  '/consents/withdraw',
  z.object({ type: consentTypeSchema }),
  accountSchema,
);

export const DELETE_ACCOUNT = defineEndpoint(
  '/account/delete',
  z.object({ isConfirmed: z.literal(true) }),
  emptyBodySchema,
);

export const exportJobSchema = z.object({
  id: z.uuid(),
  status: z.enum(['queued', 'running', 'ready', 'failed']),
  /** The fraction of the records that has been written. */
  progress: z.number().min(0).max(1),
  partCount: z.int(),
  sizeBytes: z.int(),
  createdAt: z.iso.datetime(),
  expiresAt: z.iso.datetime(),
});
export type ExportJob = z.infer<typeof exportJobSchema>;

export function isExportInProgress({ status }: ExportJob): boolean {
  return status === 'queued' || status === 'running';
}

/** Replaces the previous export with a new job, unless one is in progress. */
export const REQUEST_EXPORT = defineEndpoint('/export/request', emptyBodySchema, exportJobSchema);

export const GET_EXPORT = defineEndpoint(
  '/export/get',
  emptyBodySchema,
  exportJobSchema.nullable(),
);

/** The texts of parts 0 to `partCount` - 1, concatenated, are one JSON document. */
export const GET_EXPORT_PART = defineEndpoint(
  '/export/part',
  z.object({ exportId: z.uuid(), partIndex: z.int().min(0) }),
  z.object({ text: z.string() }),
);
