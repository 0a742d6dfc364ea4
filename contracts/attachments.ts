import { z } from 'zod';

import { HOUR_MS } from './durations';
import { defineEndpoint, emptyBodySchema } from './endpoint';
import { errorResponseSchema } from './errors';

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_ATTACHMENT_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_ATTACHMENTS_PER_MESSAGE = 3;
/** The longer side of an image, in pixels. */
export const MAX_IMAGE_DIMENSION = 2_048;
/** How long the server keeps an unsent upload or a temporary chat's file. */
export const ATTACHMENT_LIFETIME_MS = HOUR_MS;

export const attachmentKindSchema = z.enum([
  'pdf',
  'word',
  'text',
  'image',
  'sheet',
  'audio',
  'video',
]);
export type AttachmentKind = z.infer<typeof attachmentKindSchema>;

/** The metadata that a client sees. Extracted content stays on the server. */
export const attachmentSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  kind: attachmentKindSchema,
  mime: z.string(),
  sizeBytes: z.int(),
  extractedTokens: z.int(),
  /** A small JPEG as a data URI. Only an image that was sent with a question has one. */
  thumbnailUri: z.string().optional(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

/** The body of `uploadAttachment` is the file's bytes; this header holds its percent-encoded name. */
export const FILE_NAME_HEADER = 'X-File-Name';

/** A slow extraction has already sent status 200, so its error code is in the body. */
export const uploadResponseSchema = z.union([attachmentSchema, errorResponseSchema]);

/** Deletes an unsent upload or a temporary chat's file. A saved chat's files are deleted with it. */
export const DELETE_ATTACHMENT = defineEndpoint(
  '/attachments/delete',
  z.object({ attachmentId: z.uuid() }),
  emptyBodySchema,
);
