import type { Request } from 'firebase-functions/v2/https';
import type { z } from 'zod';

import { AppError, errorCodeSchema } from '@contracts/errors';

const MAX_JSON_BODY_BYTES = 512 * 1024;

/** Parses untrusted input. A schema check whose message is an error code fails with that code. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const code = errorCodeSchema.safeParse(issue?.message).data ?? 'invalid_request';
  throw new AppError(code, `${issue?.path.join('.') || 'input'} failed validation: ${issue?.code}`);
}

export function parseJsonBody<Schema extends z.ZodType>(
  schema: Schema,
  request: Request,
): z.output<Schema> {
  const byteCount = request.rawBody?.length ?? 0;
  if (byteCount > MAX_JSON_BODY_BYTES) {
    throw new AppError(
      'request_too_large',
      `body must be at most ${MAX_JSON_BODY_BYTES} bytes, received ${byteCount}`,
    );
  }
  return parseInput(schema, request.body);
}
