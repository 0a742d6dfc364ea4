import { gzipSync } from 'node:zlib';

import { expect, it } from 'vitest';

import { extractSample } from '../../../../tests/support/attachments/extract-sample';
import {
  buildDocx,
  buildPhoto,
  buildTextFile,
  buildWorkbook,
  formatDocxParagraph,
  readFixture,
  type SampleFile,
} from '../../../../tests/support/attachments/sample-files';

const CENTRAL_HEADER_LENGTH = 46;
const UNCOMPRESSED_SIZE_OFFSET = 24;

/** Returns a .docx whose body of 1 MB is declared to expand to `declaredByteCount`. */
function buildDocxDeclaring(declaredByteCount: number) {
  const file = buildDocx(formatDocxParagraph('a '.repeat(500_000)));
  const headerOffset = file.bytes.lastIndexOf('word/document.xml') - CENTRAL_HEADER_LENGTH;
  file.bytes.writeUInt32LE(declaredByteCount, headerOffset + UNCOMPRESSED_SIZE_OFFSET);
  return file;
}

function getRefusalCode(file: SampleFile) {
  return extractSample(file).then(
    () => null,
    (error) => error.code,
  );
}

it('takes the kind from the content, not the name', async () => {
  const { kind } = await extractSample({ ...readFixture('turkish.pdf'), name: 'notes.txt' });

  expect(kind).toBe('pdf');
});

it('reads text that starts like an image signature', async () => {
  const { kind } = await extractSample(buildTextFile('GIFTS FOR EID'));

  expect(kind).toBe('text');
});

it.each([
  ['no bytes', buildTextFile('')],
  ['only whitespace', buildTextFile(' \r\n\t\n')],
  ['no cells', buildWorkbook({ Empty: [] })],
])('refuses a file with %s as empty', async (_description, file) => {
  expect(await getRefusalCode(file)).toBe('attachment_empty');
});

it('refuses an encrypted PDF', async () => {
  expect(await getRefusalCode(readFixture('encrypted.pdf'))).toBe('attachment_encrypted');
});

it.each([
  readFixture('turkish.pdf'),
  readFixture('urdu.docx'),
  readFixture('arabic.doc'),
  buildWorkbook({ Assets: [['Gold']] }),
  buildWorkbook({ Assets: Array(500).fill(['Gold']) }, 'xls'),
  await buildPhoto(),
])('refuses the first half of $name as corrupt', async ({ name, bytes }) => {
  const truncatedFile = { name, bytes: bytes.subarray(0, bytes.length / 2) };

  expect(await getRefusalCode(truncatedFile)).toBe('attachment_corrupt');
});

it.each([
  { name: 'archive.pdf', bytes: gzipSync('text') },
  buildTextFile('{\\rtf1 text}', 'rich-text.doc'),
])('refuses the renamed file $name as unsupported', async (file) => {
  expect(await getRefusalCode(file)).toBe('attachment_unsupported');
});

it('refuses a small archive that expands to 1 GB', async () => {
  expect(await getRefusalCode(buildDocxDeclaring(1e9))).toBe('attachment_expansion_limit_exceeded');
});

it('refuses an archive that understates its expanded size', async () => {
  expect(await getRefusalCode(buildDocxDeclaring(100))).toBe('attachment_corrupt');
});

it('refuses text of more than 250,000 tokens', async () => {
  const file = buildTextFile('word '.repeat(250_001));

  expect(await getRefusalCode(file)).toBe('attachment_token_limit_exceeded');
});
