import { randomUUID } from 'node:crypto';

import type { Attachment } from '@contracts/attachments';

export function buildAttachment(overrides: Partial<Attachment> = {}): Attachment {
  return {
    id: randomUUID(),
    name: 'chapter.pdf',
    kind: 'pdf',
    mime: 'application/pdf',
    sizeBytes: 48_000,
    extractedTokens: 4_150,
    ...overrides,
  };
}
