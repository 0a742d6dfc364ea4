import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PDFDocument } from '@cantoo/pdf-lib';
import { type BookType, CFB, utils, type WorkSheet, write } from '@e965/xlsx';
import sharp from 'sharp';

export interface SampleFile {
  name: string;
  bytes: Buffer;
}

const DOCX_CONTENT_TYPES =
  '<Types><Override PartName="/word/document.xml" ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/></Types>';

export function readFixture(name: string): SampleFile {
  return { name, bytes: readFileSync(path.join('tests/fixtures/attachments', name)) };
}

export function buildTextFile(text: string, name = 'notes.txt'): SampleFile {
  return { name, bytes: Buffer.from(text) };
}

/** `parts` maps each path in the archive, besides the body, to its content. */
export function buildDocx(
  bodyXml: string,
  parts: Record<string, string | Buffer> = {},
): SampleFile {
  const archive = CFB.utils.cfb_new();
  Object.entries({
    '[Content_Types].xml': DOCX_CONTENT_TYPES,
    'word/document.xml': `<w:document><w:body>${bodyXml}</w:body></w:document>`,
    ...parts,
  }).forEach(([partPath, content]) => CFB.utils.cfb_add(archive, partPath, Buffer.from(content)));
  const bytes = CFB.write(archive, { type: 'buffer', fileType: 'zip', compression: true });
  return { name: 'essay.docx', bytes };
}

export function formatDocxParagraph(text: string) {
  return `<w:p><w:r><w:t>${text}</w:t></w:r></w:p>`;
}

export function buildWorkbook(
  sheets: Record<string, unknown[][] | WorkSheet>,
  bookType: BookType = 'xlsx',
): SampleFile {
  const workbook = utils.book_new();
  Object.entries(sheets).forEach(([name, sheet]) =>
    utils.book_append_sheet(
      workbook,
      Array.isArray(sheet) ? utils.aoa_to_sheet(sheet) : sheet,
      name,
    ),
  );
  return { name: `table.${bookType}`, bytes: write(workbook, { type: 'buffer', bookType }) };
}

/** Each page has a text layer, a JPEG that fills it, both or neither. */
export async function buildPdf(pages: { text?: string; jpeg?: Buffer }[]): Promise<SampleFile> {
  const document = await PDFDocument.create();
  for (const { text, jpeg } of pages) {
    const page = document.addPage();
    if (jpeg) page.drawImage(await document.embedJpg(new Uint8Array(jpeg)), page.getSize());
    if (text) page.drawText(text, { x: 40, y: 800, size: 10, lineHeight: 14 });
  }
  return { name: 'chapter.pdf', bytes: Buffer.from(await document.save()) };
}

export function createImage(width = 640, height = 480) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

/** Noise does not compress, so its file is as large as a photo of this size can be. */
export function createNoiseImage(width: number, height: number) {
  return sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } });
}

/** A drawing of a book page on a desk. */
export async function buildPhoto(): Promise<SampleFile> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="480">
    <rect width="480" height="480" fill="sienna"/>
    <g transform="rotate(-6 240 240)"><rect x="90" y="40" width="300" height="420" fill="ivory"/>
    <path d="M240 90V420" stroke="gray" stroke-width="220" stroke-dasharray="8 28"/></g></svg>`;
  return { name: 'page.png', bytes: await sharp(Buffer.from(svg)).png().toBuffer() };
}
