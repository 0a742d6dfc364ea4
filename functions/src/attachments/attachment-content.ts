import { z } from 'zod';

/** `pageNumber` is null for a format without fixed pages, whose whole text is one entry. */
export const pageSchema = z.object({ pageNumber: z.int().nullable(), text: z.string() });
export type Page = z.infer<typeof pageSchema>;

export type AttachmentContent = { type: 'text'; pages: Page[] } | { type: 'image'; jpeg: Buffer };

/** What one image counts as. Providers bill about this much for a downscaled photo. */
export const IMAGE_TOKEN_COUNT = 1_500;

/** At most 1,200 characters, ending at a line break or else at a space, where there is one. */
const CHUNK_PATTERN = /[^]{1,1200}$|[^]{600,1199}\n|[^]{600,1199}\s|[^]{1200}/gu;

/** Splits each page into consecutive chunks, which together hold all of its text. */
export function splitIntoChunks(pages: Page[]): Page[] {
  return pages.flatMap(({ pageNumber, text }) =>
    (text.match(CHUNK_PATTERN) ?? []).map((chunkText) => ({ pageNumber, text: chunkText })),
  );
}
