import { BYTES_PER_MEGABYTE } from '@contracts/attachments';
import { HOUR_MS } from '@contracts/durations';
import { AppError, type ErrorCode } from '@contracts/errors';

import type { RateLimit } from '../http/rate-limit';

/** The `errors.attachment_*` strings state these values. */
export const CONTENT_LIMITS = {
  pageCount: { max: 1_000, code: 'attachment_page_limit_exceeded' },
  transcribedPageCount: { max: 150, code: 'attachment_page_limit_exceeded' },
  rowCount: { max: 20_000, code: 'attachment_row_limit_exceeded' },
  /** Applies to one file, and to the files of one question together. */
  tokenCount: { max: 250_000, code: 'attachment_token_limit_exceeded' },
  /** No language fits this much text into `tokenCount`, so it is refused without being tokenized. */
  textByteCount: { max: 4 * BYTES_PER_MEGABYTE, code: 'attachment_token_limit_exceeded' },
  expandedByteCount: { max: 100 * BYTES_PER_MEGABYTE, code: 'attachment_expansion_limit_exceeded' },
  pixelCount: { max: 50_000_000, code: 'attachment_expansion_limit_exceeded' },
} satisfies Record<string, { max: number; code: ErrorCode }>;

/** Extraction is free until a file is sent. A charged file no longer counts. */
export const UPLOAD_RATE_LIMIT: RateLimit = {
  name: 'uploads',
  maxRequestCount: 20,
  windowMs: HOUR_MS,
};

export function assertWithinLimit(name: keyof typeof CONTENT_LIMITS, value: number): void {
  const { max, code } = CONTENT_LIMITS[name];
  if (value > max) throw new AppError(code, `${name} must be at most ${max}, received ${value}`);
}
