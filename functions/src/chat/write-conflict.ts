import { GrpcStatus } from 'firebase-admin/firestore';

import { AppError } from '@contracts/errors';

const CONFLICT_STATUSES: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

/** Rethrows `error`; a failed precondition or a lock timeout becomes `request_in_progress`, which clients retry. */
export function rethrowWriteError(error: unknown): never {
  const isConflict =
    error instanceof Error && 'code' in error && CONFLICT_STATUSES.includes(error.code);
  throw isConflict ? new AppError('request_in_progress') : error;
}
