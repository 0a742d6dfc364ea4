import { type PDFiumDocument, PDFiumLibrary, type PDFiumPage } from '@hyzyla/pdfium';
import pMap from 'p-map';
import sharp from 'sharp';

import { MAX_IMAGE_DIMENSION } from '@contracts/attachments';
import { AppError } from '@contracts/errors';

import { isTextGarbled, isTextMissing, repairPageText } from './pdf-text-layer';
import { readPdfTexts } from './read-pdf-texts';
import type { TranscribeMedia } from './transcribe-media';
import type { Page } from '../attachment-content';
import { assertWithinLimit } from '../attachment-limits';

const TRANSCRIPTION_CONCURRENCY = 16;
const END_OF_FILE_MARKER = '%%EOF';
/** Some writers pad a file after its end-of-file marker. */
const MAX_TRAILING_BYTES = 8_192;

/** Returns the repaired `rawText` of a page, or null if the page must be transcribed. */
function checkTextLayer(rawText: string, loadPage: () => PDFiumPage): string | null {
  const text = repairPageText(rawText);
  const getObjectTypes = (): string[] => [...loadPage().objects()].map(({ type }) => type);
  return isTextMissing(text, getObjectTypes) || isTextGarbled(text) ? null : text;
}

async function renderPageJpeg(page: PDFiumPage): Promise<Buffer> {
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const scale = MAX_IMAGE_DIMENSION / Math.max(originalWidth, originalHeight);
  const { data, width, height } = await page.render({ scale, colorSpace: 'Gray' });
  return sharp(data, { raw: { width, height, channels: 1 } })
    .jpeg()
    .toBuffer();
}

async function readPages(
  bytes: Buffer,
  document: PDFiumDocument,
  transcribeMedia: TranscribeMedia,
): Promise<Page[]> {
  assertWithinLimit('pageCount', document.getPageCount());
  const rawTexts = await readPdfTexts(bytes, document.getPageCount());
  const textLayers = rawTexts.map((rawText, pageIndex) =>
    checkTextLayer(rawText, () => document.getPage(pageIndex)),
  );
  assertWithinLimit('transcribedPageCount', textLayers.filter((text) => text === null).length);

  async function transcribePage(pageIndex: number): Promise<string> {
    return transcribeMedia(await renderPageJpeg(document.getPage(pageIndex)), 'image/jpeg');
  }

  return pMap(
    textLayers,
    async (text, pageIndex) => ({
      pageNumber: pageIndex + 1,
      text: text ?? (await transcribePage(pageIndex)),
    }),
    { concurrency: TRANSCRIPTION_CONCURRENCY },
  );
}

/** Returns every page, from its text layer where that is usable and transcribed otherwise. */
export async function readPdfPages(
  bytes: Buffer,
  transcribeMedia: TranscribeMedia,
): Promise<Page[]> {
  // PDFium opens some truncated files and returns their lost pages as blank ones.
  if (!bytes.includes(END_OF_FILE_MARKER, -MAX_TRAILING_BYTES)) {
    throw new AppError('attachment_corrupt', `PDF does not end with ${END_OF_FILE_MARKER}`);
  }
  // WebAssembly memory never shrinks, so each file gets its own instance.
  const library = await PDFiumLibrary.init();
  return readPages(bytes, await library.loadDocument(bytes), transcribeMedia);
}
