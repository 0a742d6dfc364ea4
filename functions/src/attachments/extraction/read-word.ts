import type { Readable } from 'node:stream';

import { CFB } from '@e965/xlsx';
import { SaxesParser } from 'saxes';
import WordExtractor from 'word-extractor';

import { AppError } from '@contracts/errors';

import { listZipEntries } from './zip-archive';

/** In reading order. Word numbers some of them, as in `header2.xml`. */
const DOCX_PART_NAMES = ['document', 'footnotes', 'endnotes', 'comments', 'header', 'footer'];
const DOCX_PART_PATTERN = /^word\/([a-z]+)\d*\.xml$/;

/** The text that the end of an element stands for. */
const ELEMENT_TEXTS: Record<string, string> = {
  'w:p': '\n',
  'w:br': '\n',
  'w:cr': '\n',
  'w:tr': '\n',
  'w:tc': '\t',
  'w:tab': '\t',
  'w:noBreakHyphen': '-',
};

/** Paragraph properties, tracked deletions and moves, and the legacy copy of a text box. */
const SKIPPED_ELEMENTS = new Set(['w:pPr', 'w:del', 'w:moveFrom', 'mc:Fallback']);

/** The `fEncrypted` bit of the File Information Block, in [MS-DOC] 2.5.2. */
const DOC_FLAGS_OFFSET = 11;
const DOC_ENCRYPTED_FLAG = 0x01;

async function readDocxPart(xmlStream: Readable): Promise<string> {
  const parser = new SaxesParser({ position: false });
  const texts: string[] = [];
  let skippedDepth = 0;
  let isInTextElement = false;
  parser.on('opentag', ({ name }) => {
    if (SKIPPED_ELEMENTS.has(name)) skippedDepth += 1;
    isInTextElement = name === 'w:t';
  });
  parser.on('text', (text) => {
    if (isInTextElement && skippedDepth === 0) texts.push(text);
  });
  parser.on('closetag', ({ name }) => {
    isInTextElement = false;
    if (SKIPPED_ELEMENTS.has(name)) skippedDepth -= 1;
    const text = ELEMENT_TEXTS[name];
    if (!text || skippedDepth > 0) return;
    // The end of a cell replaces that of its last paragraph, and the end of a row that of its last cell.
    if (name === 'w:tc' || name === 'w:tr') texts.pop();
    texts.push(text);
  });
  for await (const xml of xmlStream.setEncoding('utf8')) parser.write(xml);
  parser.close();
  return texts.join('');
}

/** word-extractor also reads .docx, but corrupts a multi-byte character at every 4 KB boundary. */
export async function readDocxText(bytes: Buffer): Promise<string> {
  const partTexts = DOCX_PART_NAMES.map(() => '');
  for await (const { path, openStream } of listZipEntries(bytes)) {
    const partIndex = DOCX_PART_NAMES.indexOf(path.match(DOCX_PART_PATTERN)?.[1] ?? '');
    if (partIndex !== -1) partTexts[partIndex] += await readDocxPart(await openStream());
  }
  return partTexts.join('\n');
}

export async function readDocText(bytes: Buffer): Promise<string> {
  const { content } = CFB.find(CFB.read(bytes, { type: 'buffer' }), '/WordDocument');
  if (content[DOC_FLAGS_OFFSET] & DOC_ENCRYPTED_FLAG) throw new AppError('attachment_encrypted');
  const document = await new WordExtractor().extract(bytes);
  return [
    document.getBody(),
    document.getTextboxes(),
    document.getFootnotes(),
    document.getEndnotes(),
    document.getAnnotations(),
    document.getHeaders(),
  ].join('\n');
}
