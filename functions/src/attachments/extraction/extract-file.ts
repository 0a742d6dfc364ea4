import {
  assertFileSize,
  assertPlanAllowsKind,
  DOCUMENT_MIME_TYPES,
} from '@contracts/attachment-formats';
import { AppError } from '@contracts/errors';
import type { Plan } from '@contracts/plans';

import { convertToJpeg, createThumbnailUri } from './convert-image';
import { decodeText } from './decode-text';
import { detectFormat, type FileFormat } from './detect-format';
import { readCsvText } from './read-csv';
import { readPdfPages } from './read-pdf';
import { readDocText, readDocxText } from './read-word';
import { readWorkbookText } from './read-workbook';
import type { TranscribeMedia } from './transcribe-media';
import { assertExpandedSize, isZipArchive } from './zip-archive';
import { countTokens } from '../../models/count-tokens';
import {
  type AttachmentContent,
  IMAGE_TOKEN_COUNT,
  type Page,
  splitIntoChunks,
} from '../attachment-content';
import { assertWithinLimit } from '../attachment-limits';
import { calculateSum } from '../calculate-sum';

export interface UploadedFile {
  name: string;
  bytes: Buffer;
}

interface Extraction {
  content: AttachmentContent;
  extractedTokens: number;
  thumbnailUri?: string;
}

async function readText(
  bytes: Buffer,
  mime: string,
  transcribeMedia: TranscribeMedia,
): Promise<string> {
  switch (mime) {
    case DOCUMENT_MIME_TYPES.txt:
      return decodeText(bytes);
    case DOCUMENT_MIME_TYPES.csv:
      return readCsvText(bytes);
    case DOCUMENT_MIME_TYPES.doc:
      return readDocText(bytes);
    case DOCUMENT_MIME_TYPES.docx:
      return readDocxText(bytes);
    case DOCUMENT_MIME_TYPES.xls:
    case DOCUMENT_MIME_TYPES.xlsx:
    case DOCUMENT_MIME_TYPES.ods:
      return readWorkbookText(bytes);
    default:
      return transcribeMedia(bytes, mime);
  }
}

/** Invisible differences between two copies of a text must not change its cost. */
function normalizePage({ pageNumber, text }: Page): Page {
  const lines = text.normalize('NFC').replaceAll('\u00A0', ' ').split('\n');
  const trimmedText = lines.map((line) => line.trimEnd()).join('\n');
  return {
    pageNumber,
    text: trimmedText
      .replace(/\n{3,}/g, '\n\n')
      .replace(/^\n+/, '')
      .trimEnd(),
  };
}

function createTextExtraction(rawPages: Page[]): Extraction {
  assertWithinLimit(
    'textByteCount',
    calculateSum(rawPages.map(({ text }) => Buffer.byteLength(text))),
  );
  const pages = rawPages.map(normalizePage).filter(({ text }) => text !== '');
  if (pages.length === 0) throw new AppError('attachment_empty');

  // Counting by chunk stops at the limit, and bounds the tokenizer's quadratic time on a long word.
  let extractedTokens = 0;
  for (const { text } of splitIntoChunks(pages)) {
    extractedTokens += countTokens(text);
    assertWithinLimit('tokenCount', extractedTokens);
  }
  return { content: { type: 'text', pages }, extractedTokens };
}

async function extractContent(
  bytes: Buffer,
  { kind, mime }: FileFormat,
  transcribeMedia: TranscribeMedia,
): Promise<Extraction> {
  if (kind === 'image') {
    const jpeg = await convertToJpeg(bytes);
    const thumbnailUri = await createThumbnailUri(jpeg);
    return { content: { type: 'image', jpeg }, extractedTokens: IMAGE_TOKEN_COUNT, thumbnailUri };
  }
  if (kind === 'pdf') return createTextExtraction(await readPdfPages(bytes, transcribeMedia));
  const text = await readText(bytes, mime, transcribeMedia);
  return createTextExtraction([{ pageNumber: null, text }]);
}

/** Identifies `file` by its content and extracts it. Every refusal is an `AppError`. */
export async function extractFile(
  { name, bytes }: UploadedFile,
  plan: Plan,
  transcribeMedia: TranscribeMedia,
): Promise<FileFormat & Extraction> {
  assertFileSize(bytes.length);
  try {
    if (isZipArchive(bytes)) await assertExpandedSize(bytes);
    const format = await detectFormat(bytes, name);
    assertPlanAllowsKind(plan, format.kind);
    return { ...format, ...(await extractContent(bytes, format, transcribeMedia)) };
  } catch (error) {
    if (error instanceof AppError) throw error;
    // A parser's error may quote the file, and reports encryption only through its message.
    const isEncrypted = /password|encrypt|security scheme/i.test(String(error));
    throw new AppError(isEncrypted ? 'attachment_encrypted' : 'attachment_corrupt');
  }
}
