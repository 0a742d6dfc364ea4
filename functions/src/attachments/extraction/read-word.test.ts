import { CFB } from '@e965/xlsx';
import { expect, it } from 'vitest';

import { extractSample, extractText } from '../../../../tests/support/attachments/extract-sample';
import {
  buildDocx,
  formatDocxParagraph,
  readFixture,
} from '../../../../tests/support/attachments/sample-files';

it('reads an Arabic .doc', async () => {
  expect(await extractText(readFixture('arabic.doc'))).toMatch(/^ما حكم الصلاة.*والله أعلم$/);
});

it('reads an Urdu .docx', async () => {
  expect(await extractText(readFixture('urdu.docx'))).toMatch(/^سفر میں نماز.*قصر جائز ہے$/);
});

it('keeps every multi-byte character of a long .docx', async () => {
  const text = 'নামাজ الصلاة '.repeat(5_000).trim();

  expect(await extractText(buildDocx(formatDocxParagraph(text)))).toBe(text);
});

it('appends the footnotes', async () => {
  const file = buildDocx(formatDocxParagraph('Body'), {
    'word/footnotes.xml': `<w:footnotes>${formatDocxParagraph('Footnote')}</w:footnotes>`,
  });

  expect(await extractText(file)).toBe('Body\n\nFootnote');
});

it('puts each table row on a line', async () => {
  const cellsXml = ['Fajr', '2']
    .map((text) => `<w:tc>${formatDocxParagraph(text)}</w:tc>`)
    .join('');
  const file = buildDocx(`<w:tbl><w:tr>${cellsXml}</w:tr><w:tr>${cellsXml}</w:tr></w:tbl>`);

  expect(await extractText(file)).toBe('Fajr\t2\nFajr\t2');
});

it('leaves out a tracked deletion', async () => {
  const file = buildDocx(
    '<w:p><w:del><w:r><w:delText>not </w:delText></w:r></w:del><w:r><w:t>allowed</w:t></w:r></w:p>',
  );

  expect(await extractText(file)).toBe('allowed');
});

it('refuses a .doc whose encryption flag is set', async () => {
  const container = CFB.read(readFixture('arabic.doc').bytes, { type: 'buffer' });
  CFB.find(container, '/WordDocument').content[11] |= 1;
  const bytes = CFB.write(container, { type: 'buffer' });

  await expect(extractSample({ name: 'essay.doc', bytes })).rejects.toMatchObject({
    code: 'attachment_encrypted',
  });
});

it('refuses the container of a password-protected .docx', async () => {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, '/EncryptedPackage', Buffer.alloc(64));
  const bytes = CFB.write(container, { type: 'buffer' });

  await expect(extractSample({ name: 'essay.docx', bytes })).rejects.toMatchObject({
    code: 'attachment_encrypted',
  });
});
