import type { z } from 'zod';

import { AppError } from '@contracts/errors';

import { logError } from '../../log-error';

const STORE_TIMEOUT_MS = 6_000;

function throwStoreUnavailable(cause: unknown): never {
  logError('Store request failed', cause);
  throw new AppError('store_unavailable');
}

export function requestStore(url: string, options: RequestInit): Promise<Response> {
  return fetch(url, { ...options, signal: AbortSignal.timeout(STORE_TIMEOUT_MS) }).catch(
    throwStoreUnavailable,
  );
}

export function assertStoreSuccess(response: Response): void {
  if (!response.ok) throwStoreUnavailable({ statusCode: response.status });
}

/** An error status or an unexpected body counts as an outage, so that it never ends a plan. */
export async function parseStoreResponse<Schema extends z.ZodType>(
  schema: Schema,
  response: Response,
): Promise<z.output<Schema>> {
  assertStoreSuccess(response);
  return response
    .json()
    .then((body) => schema.parse(body))
    .catch(throwStoreUnavailable);
}
