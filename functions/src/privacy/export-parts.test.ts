import { Readable } from 'node:stream';

import { expect, it } from 'vitest';

import { MAX_PART_LENGTH, splitIntoParts } from './export-parts';

function splitTexts(texts: string[]) {
  return Readable.from(splitIntoParts(Readable.from(texts))).toArray();
}

it('splits a record that is longer than a part', async () => {
  const parts = await splitTexts(['a'.repeat(2 * MAX_PART_LENGTH), 'b']);

  expect(parts.map(({ length }) => length)).toEqual([MAX_PART_LENGTH, MAX_PART_LENGTH, 1]);
});

it('keeps a surrogate pair in one part', async () => {
  const parts = await splitTexts(['a'.repeat(MAX_PART_LENGTH - 1), '🕌']);

  expect(parts[1]).toBe('🕌');
});
