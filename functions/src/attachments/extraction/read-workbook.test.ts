import { utils } from '@e965/xlsx';
import { expect, it } from 'vitest';

import { extractSample, extractText } from '../../../../tests/support/attachments/extract-sample';
import { buildWorkbook } from '../../../../tests/support/attachments/sample-files';

const BOOK_TYPES = ['xlsx', 'xls', 'ods'] as const;
const ROWS = [
  ['Varlık', 'القيمة'],
  ['Altın', 1200.5],
];

it.each(BOOK_TYPES)('reads every sheet of a .%s file', async (bookType) => {
  const file = buildWorkbook({ Assets: ROWS, Debts: [['Loan', 300]] }, bookType);

  expect(await extractText(file)).toBe(
    '# Assets\nVarlık\tالقيمة\nAltın\t1200.5\n\n# Debts\nLoan\t300',
  );
});

it('keeps the table intact below a title row', async () => {
  const file = buildWorkbook({ Assets: [['Zakat 1448'], [], ...ROWS] });

  expect(await extractText(file)).toBe('# Assets\nZakat 1448\nVarlık\tالقيمة\nAltın\t1200.5');
});

it('keeps the column of a value after an empty cell', async () => {
  const file = buildWorkbook({ Assets: [['Gold', null, 85]] });

  expect(await extractText(file)).toBe('# Assets\nGold\t\t85');
});

it.each(BOOK_TYPES)('writes a date of a .%s file in ISO order', async (bookType) => {
  const file = buildWorkbook({ Dates: [[new Date(2027, 1, 8)]] }, bookType);

  expect(await extractText(file)).toBe('# Dates\n2027-02-08');
});

it('keeps every digit of a long number', async () => {
  const file = buildWorkbook({ Assets: [[123456789012.5]] });

  expect(await extractText(file)).toBe('# Assets\n123456789012.5');
});

it('shows an error cell as an error, not as its numeric code', async () => {
  const file = buildWorkbook({ Assets: [[{ t: 'e', v: 7 }]] });

  expect(await extractText(file)).toBe('# Assets\n#DIV/0!');
});

it.each(BOOK_TYPES)('reads a row far below the others in a .%s file', async (bookType) => {
  const sheet = utils.sheet_add_aoa(utils.aoa_to_sheet([['First']]), [['Last']], {
    origin: 'A23000',
  });

  expect(await extractText(buildWorkbook({ Notes: sheet }, bookType))).toBe('# Notes\nFirst\nLast');
});

it('refuses 20,001 rows', async () => {
  const file = buildWorkbook({ Assets: Array(20_001).fill([1]) });

  await expect(extractSample(file)).rejects.toMatchObject({
    code: 'attachment_row_limit_exceeded',
  });
});
