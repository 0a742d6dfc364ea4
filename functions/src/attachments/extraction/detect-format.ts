import { CFB } from '@e965/xlsx';
import { fileTypeFromBuffer } from 'file-type';

import { DOCUMENT_MIME_TYPES, getKindFromFileName } from '@contracts/attachment-formats';
import type { AttachmentKind } from '@contracts/attachments';
import { AppError } from '@contracts/errors';

export interface FileFormat {
  kind: AttachmentKind;
  mime: string;
}

/** By file-type's extension. Audio and video have the MIME types that the Gemini API accepts. */
const FILE_FORMATS: Record<string, FileFormat> = {
  pdf: { kind: 'pdf', mime: DOCUMENT_MIME_TYPES.pdf },
  doc: { kind: 'word', mime: DOCUMENT_MIME_TYPES.doc },
  docx: { kind: 'word', mime: DOCUMENT_MIME_TYPES.docx },
  txt: { kind: 'text', mime: DOCUMENT_MIME_TYPES.txt },
  csv: { kind: 'sheet', mime: DOCUMENT_MIME_TYPES.csv },
  xls: { kind: 'sheet', mime: DOCUMENT_MIME_TYPES.xls },
  xlsx: { kind: 'sheet', mime: DOCUMENT_MIME_TYPES.xlsx },
  ods: { kind: 'sheet', mime: DOCUMENT_MIME_TYPES.ods },
  jpg: { kind: 'image', mime: 'image/jpeg' },
  png: { kind: 'image', mime: 'image/png' },
  gif: { kind: 'image', mime: 'image/gif' },
  webp: { kind: 'image', mime: 'image/webp' },
  mp3: { kind: 'audio', mime: 'audio/mpeg' },
  m4a: { kind: 'audio', mime: 'audio/mp4' },
  aac: { kind: 'audio', mime: 'audio/aac' },
  wav: { kind: 'audio', mime: 'audio/wav' },
  aif: { kind: 'audio', mime: 'audio/aiff' },
  flac: { kind: 'audio', mime: 'audio/flac' },
  ogg: { kind: 'audio', mime: 'audio/ogg' },
  oga: { kind: 'audio', mime: 'audio/ogg' },
  opus: { kind: 'audio', mime: 'audio/ogg' },
  mp4: { kind: 'video', mime: 'video/mp4' },
  m4v: { kind: 'video', mime: 'video/mp4' },
  mov: { kind: 'video', mime: 'video/quicktime' },
  webm: { kind: 'video', mime: 'video/webm' },
  '3gp': { kind: 'video', mime: 'video/3gpp' },
  mpg: { kind: 'video', mime: 'video/mpeg' },
  avi: { kind: 'video', mime: 'video/avi' },
};

const HEADER_LENGTH = 8_192;
const UTF16_BYTE_ORDER_MARK = /^(\xFF\xFE|\xFE\xFF)/;
const BINARY_CONTROL_CHARACTER = /[\0-\x08\x0E-\x19]/;
/** PDF and RTF files may consist of printable characters only. */
const DOCUMENT_SIGNATURE = /^(%PDF-|\{\\rtf)/;

function isPlainText(bytes: Buffer): boolean {
  const header = bytes.toString('latin1', 0, HEADER_LENGTH);
  if (UTF16_BYTE_ORDER_MARK.test(header)) return true;
  return !BINARY_CONTROL_CHARACTER.test(header) && !DOCUMENT_SIGNATURE.test(header);
}

/** .doc, .xls and password-protected .docx and .xlsx files share one container format. */
function detectCompoundFileExtension(bytes: Buffer): string | undefined {
  const container = CFB.read(bytes, { type: 'buffer' });
  if (CFB.find(container, '/EncryptedPackage')) throw new AppError('attachment_encrypted');
  if (CFB.find(container, '/WordDocument')) return 'doc';
  return CFB.find(container, '/Workbook') ? 'xls' : undefined;
}

async function detectExtension(bytes: Buffer, fileName: string): Promise<string | undefined> {
  // Text comes first, because file-type takes a file that starts with "BM" or "GIF" for an image.
  // Nothing in the content tells a CSV file from other text.
  if (isPlainText(bytes)) return getKindFromFileName(fileName) === 'sheet' ? 'csv' : 'txt';
  const extension = (await fileTypeFromBuffer(bytes))?.ext;
  return extension === 'cfb' ? detectCompoundFileExtension(bytes) : extension;
}

export async function detectFormat(bytes: Buffer, fileName: string): Promise<FileFormat> {
  const extension = (await detectExtension(bytes, fileName)) ?? 'unknown';
  const format = FILE_FORMATS[extension];
  if (!format) throw new AppError('attachment_unsupported', `Format ${extension} is not supported`);
  return format;
}
