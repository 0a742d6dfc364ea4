import { expect, it } from 'vitest';

import {
  extractPages,
  extractSample,
  extractText,
  TRANSCRIPT,
} from '../../../../tests/support/attachments/extract-sample';
import {
  buildPdf,
  createImage,
  readFixture,
} from '../../../../tests/support/attachments/sample-files';

const jpeg = await createImage(40, 60).jpeg().toBuffer();

it('reads Arabic in logical word order', async () => {
  expect(await extractText(readFixture('arabic.pdf'))).toContain('ما حكم الصلاة في السفر؟');
});

it('repairs the reversed ligature of الله', async () => {
  expect(await extractText(readFixture('arabic.pdf'))).toContain('والله أعلم');
});

it('reads Turkish letters', async () => {
  expect(await extractText(readFixture('turkish.pdf'))).toContain(
    'Yolculukta namazın hükmü nedir?',
  );
});

it.each([
  'scanned.pdf',
  'arabic-vocalized.pdf',
  'urdu-nastaliq.pdf',
  'bengali.pdf',
  'persian-ligatures.pdf',
])('transcribes %s, whose text layer is unusable', async (name) => {
  expect(await extractText(readFixture(name))).toBe(TRANSCRIPT);
});

it('transcribes only the scanned page of a mixed file', async () => {
  const file = await buildPdf([{ text: 'Preface' }, { jpeg }]);

  expect(await extractPages(file)).toEqual([
    { pageNumber: 1, text: 'Preface' },
    { pageNumber: 2, text: TRANSCRIPT },
  ]);
});

it('transcribes a scan whose text layer is a watermark', async () => {
  const file = await buildPdf([{ jpeg, text: 'Scanned with a phone' }]);

  expect(await extractText(file)).toBe(TRANSCRIPT);
});

it('returns the pages of a long file in order', async () => {
  const pages = Array.from({ length: 121 }, (_, index) => ({
    pageNumber: index + 1,
    text: `Page ${index + 1}`,
  }));

  expect(await extractPages(await buildPdf(pages))).toEqual(pages);
});

it('keeps the page numbers after a blank page', async () => {
  const file = await buildPdf([{}, { text: 'Chapter one' }]);

  expect(await extractPages(file)).toEqual([{ pageNumber: 2, text: 'Chapter one' }]);
});

it.each([
  ['1,001 pages', Array(1_001).fill({})],
  ['151 scanned pages', Array(151).fill({ jpeg })],
])('refuses %s', async (_description, pages) => {
  await expect(extractSample(await buildPdf(pages))).rejects.toMatchObject({
    code: 'attachment_page_limit_exceeded',
  });
});
