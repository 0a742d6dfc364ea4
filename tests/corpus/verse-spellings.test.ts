import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, it } from 'vitest';

import { openCorpus } from '@functions/corpus/corpus';
import { findQuotations } from '@functions/verification/find-quotations';

const corpus = openCorpus(process.env.CORPUS_PATH);

it('accepts the vowelled plain spelling of every verse, except where it splits a word', () => {
  const filePath = path.join(process.env.CORPUS_SOURCE_DIRECTORY, 'tanzil/simple.json');
  // In this file, the first verse of a surah starts with the basmala.
  const verses = Object.values(JSON.parse(readFileSync(filePath, 'utf8'))).flatMap((surah) =>
    surah.slice(1),
  );

  const rejectedVerses = verses.filter(
    ({ text }) => text.includes(' ') && !findQuotations(corpus, `﴿${text}﴾`)[0]?.isExact,
  );

  expect(rejectedVerses.map(({ chapter, verse }) => `${chapter}:${verse}`)).toEqual([
    '20:94',
    '72:16',
  ]);
});
