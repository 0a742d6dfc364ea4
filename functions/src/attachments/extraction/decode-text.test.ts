import iconv from 'iconv-lite';
import { expect, it } from 'vitest';

import { extractText } from '../../../../tests/support/attachments/extract-sample';
import { buildTextFile } from '../../../../tests/support/attachments/sample-files';

const TURKISH =
  'Yolculukta namazın hükmü nedir?\nYolcu dört rekâtlı namazları iki rekât olarak kılabilir ve âlimler bu konuda farklı görüşler ileri sürmüştür.';
const ARABIC =
  'ما حكم الصلاة في السفر؟\nيجوز للمسافر أن يقصر الصلاة الرباعية إلى ركعتين وقد اختلف العلماء في المسافة التي تبيح القصر';
const ENGLISH =
  'The traveller is allowed to shorten the prayer, and the scholars of the schools differ on the distance that is needed for it. It’s the opinion of the majority.';

it.each([
  ['utf-8', ENGLISH],
  ['windows-1252', ENGLISH],
  ['windows-1254', TURKISH],
  ['windows-1256', ARABIC],
])('reads %s', async (encoding, text) => {
  const bytes = iconv.encode(text, encoding);

  expect(await extractText({ name: 'notes.txt', bytes })).toBe(text);
});

it.each(['utf-8', 'utf-16le', 'utf-16be'])('reads %s with a byte order mark', async (encoding) => {
  const bytes = iconv.encode(ARABIC, encoding, { addBOM: true });

  expect(await extractText({ name: 'notes.txt', bytes })).toBe(ARABIC);
});

it.each([
  ['CRLF line ends', TURKISH.replaceAll('\n', '\r\n')],
  ['decomposed letters', TURKISH.normalize('NFD')],
  ['trailing spaces and blank lines', `\n${TURKISH.replaceAll('\n', '  \n')}\n\n`],
])('reads text with %s as the clean text', async (_description, text) => {
  expect(await extractText(buildTextFile(text))).toBe(TURKISH);
});
