import type { Response } from 'express';

import { AppError, ERROR_STATUSES, getErrorCode } from '@contracts/errors';

import { logError } from '../log-error';

export function sendError(response: Response, error: unknown): void {
  const code = getErrorCode(error);
  if (code === 'internal') logError('Request failed', error);
  if (response.headersSent) {
    response.destroy();
    return;
  }
  const message = error instanceof AppError ? error.message : undefined;
  response.status(ERROR_STATUSES[code]).json({ code, message });
}
