import iconv from 'iconv-lite';
import { expect, it } from 'vitest';

import { extractSample, extractText } from '../../../../tests/support/attachments/extract-sample';
import { buildTextFile } from '../../../../tests/support/attachments/sample-files';

const TABLE = 'Asset\tValue\nGold, 22 carat\t1200.50\nCash\t300';

function extractCsv(text: string) {
  return extractText(buildTextFile(text, 'zakat.csv'));
}

it.each([
  ['commas', 'Asset,Value\n"Gold, 22 carat",1200.50\nCash,300\n'],
  ['semicolons', 'Asset;Value\nGold, 22 carat;1200.50\nCash;300\n'],
  ['tabs', TABLE],
  ['a byte order mark and CRLF', '\uFEFFAsset,Value\r\n"Gold, 22 carat",1200.50\r\nCash,300'],
  ['a delimiter declaration', 'sep=;\nAsset;Value\nGold, 22 carat;1200.50\nCash;300'],
  ['empty rows and trailing cells', 'Asset;Value;\n;;\nGold, 22 carat;1200.50;\n\nCash;300;'],
])('reads the same table from a file with %s', async (_description, text) => {
  expect(await extractCsv(text)).toBe(TABLE);
});

it('keeps the table intact below a title row', async () => {
  const text = 'Zakat, 1448\n\nAsset;Value\nGold, 22 carat;1200.50\nCash;300';

  expect(await extractCsv(text)).toBe(`Zakat, 1448\n${TABLE}`);
});

it('does not split a decimal comma', async () => {
  expect(await extractCsv('Gold;1,5;2,5\nSilber;3,5;4,5')).toBe('Gold\t1,5\t2,5\nSilber\t3,5\t4,5');
});

it.each([
  ['windows-1254', 'Varlık;Değer\nAltın bilezik;1200\nGümüş yüzük;300\nBankadaki birikim;4500'],
  ['windows-1256', 'المال;القيمة\nالذهب;1200\nالفضة;300\nالنقود في المصرف;4500'],
])('reads a table in %s', async (encoding, text) => {
  const bytes = iconv.encode(text, encoding);

  expect(await extractText({ name: 'zakat.csv', bytes })).toBe(text.replaceAll(';', '\t'));
});

it('refuses 20,001 rows', async () => {
  const file = buildTextFile('Cash,300\n'.repeat(20_001), 'zakat.csv');

  await expect(extractSample(file)).rejects.toMatchObject({
    code: 'attachment_row_limit_exceeded',
  });
});
