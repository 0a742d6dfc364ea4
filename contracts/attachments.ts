import { z } from 'zod';

export const MAX_ATTACHMENT_BYTES = 20 * 1024 * 1024;
export const MAX_ATTACHMENTS_PER_MESSAGE = 3;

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
});
export type Attachment = z.infer<typeof attachmentSchema>;
