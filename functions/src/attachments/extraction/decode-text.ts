import { isUtf8 } from 'node:buffer';

import chardet from 'chardet';
import iconv from 'iconv-lite';

import { assertWithinLimit } from '../attachment-limits';

export function decodeText(bytes: Buffer): string {
  assertWithinLimit('textByteCount', bytes.length);
  // chardet ranks Windows-1252 above UTF-8 for English text with few non-ASCII characters.
  const encoding = isUtf8(bytes) ? 'utf-8' : (chardet.detect(bytes) ?? 'utf-8');
  // Node's TextDecoder reads Windows-1252 as Latin-1, which loses € and curly quotes.
  return iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n');
}
