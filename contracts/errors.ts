import { z } from 'zod';

/** Every error code with its HTTP status. The app translates a code as `errors.<code>`. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  request_too_large: 413,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  rate_limited: 429,
  internal: 500,
  network_unavailable: 503,

  sign_in_failed: 400,
  consent_required: 403,
  app_outdated: 409,
  subscription_required: 402,
  insufficient_credits: 402,
  upgrade_required: 402,

  question_too_long: 413,
  request_in_progress: 409,
  request_finished: 409,
  conversation_deleted: 410,
  model_unavailable: 502,

  purchase_invalid: 400,
  purchase_owned_by_other_account: 409,
  subscribed_in_other_store: 409,
  store_unavailable: 502,

  attachment_too_large: 413,
  attachment_count_exceeded: 400,
  attachment_empty: 422,
  attachment_encrypted: 422,
  attachment_corrupt: 422,
  attachment_unsupported: 415,
  attachment_unreadable: 422,
  attachment_page_limit_exceeded: 413,
  attachment_row_limit_exceeded: 413,
  attachment_token_limit_exceeded: 413,
  attachment_expansion_limit_exceeded: 413,
  attachment_expired: 410,

  export_expired: 410,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorCodeSchema = z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]);
export const errorResponseSchema = z.object({ code: errorCodeSchema });

/** An expected failure. `message` is for developers and must not contain user text. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string = code) {
    super(message);
    this.name = 'AppError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'internal';
}
