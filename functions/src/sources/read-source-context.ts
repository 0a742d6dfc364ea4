import { AppError } from '@contracts/errors';
import type { SourceContext, VerseContext } from '@contracts/library';
import type { QuranSource } from '@contracts/sources';

import type { Corpus } from '../corpus/corpus';
import { getVerseCount, parseVerseId, type VerseRange } from '../corpus/verse-range';

/** As in Tanzil's metadata. */
const MEDINAN_SURAHS = [
  2, 3, 4, 5, 8, 9, 13, 22, 24, 33, 47, 48, 49, 55, 57, 58, 59, 60, 61, 62, 63, 64, 65, 66, 76, 98,
  99, 110,
];

/** Returns null for a `verseNumber` outside the surah. */
export function readVerse(
  corpus: Corpus,
  surahNumber: number,
  verseNumber: number,
  language: string,
): QuranSource | null {
  const source = corpus.getSource(`quran:${surahNumber}:${verseNumber}`, language);
  return source?.kind === 'quran' ? source : null;
}

function readVerseContext(corpus: Corpus, range: VerseRange, language: string): VerseContext {
  const { surahNumber, firstVerse, lastVerse } = range;
  return {
    revelationPlace: MEDINAN_SURAHS.includes(surahNumber) ? 'medina' : 'mecca',
    verseCount: getVerseCount(surahNumber),
    previousVerse: readVerse(corpus, surahNumber, firstVerse - 1, language),
    nextVerse: readVerse(corpus, surahNumber, lastVerse + 1, language),
  };
}

export function readSourceContext(
  corpus: Corpus,
  sourceId: string,
  language: string,
): SourceContext {
  const details = corpus.getSourceDetails(sourceId, language);
  if (!details) throw new AppError('not_found', `sourceId is not in corpus ${corpus.version}`);
  const range = parseVerseId(sourceId);
  return { ...details, verseContext: range && readVerseContext(corpus, range, language) };
}
