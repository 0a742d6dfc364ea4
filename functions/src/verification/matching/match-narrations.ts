import { getNormalizedWords } from '@contracts/text-normalization';

import { memoizeByObject } from './memoize-by-object';
import { createWordIndex } from './word-index';
import { findExactRange, type Word } from './words';
import type { Corpus } from '../../corpus/corpus';

/** The Arabic of a hadith or a supplication. */
interface Narration {
  sourceId: string;
  /** Normalized, without honorifics. */
  words: string[];
}

const CANDIDATE_COUNT = 5;

const HONORIFICS = [
  'صلى الله عليه وسلم',
  'عليه الصلاة والسلام',
  'رضي الله عنه',
  'رضي الله عنها',
  'رضي الله عنهما',
  'تبارك وتعالى',
  'عز وجل',
  'تعالى',
].map(getNormalizedWords);
const HONORIFIC_FIRST_WORDS = new Set(HONORIFICS.map(([firstWord]) => firstWord));

/** Returns a filter for the indexes of `words` that drops honorifics, which editions add freely. */
function createHonorificFilter(words: string[]): (item: unknown, index: number) => boolean {
  const honorificIndexes = new Set<number>();
  words.forEach((firstWord, startIndex) => {
    if (!HONORIFIC_FIRST_WORDS.has(firstWord)) return;
    HONORIFICS.find((honorific) =>
      honorific.every((word, offset) => words[startIndex + offset] === word),
    )?.forEach((_word, offset) => honorificIndexes.add(startIndex + offset));
  });
  return (_item, index) => !honorificIndexes.has(index);
}

export function omitHonorifics(words: Word[]): Word[] {
  return words.filter(createHonorificFilter(words.map(({ normalized }) => normalized)));
}

const getNarrationIndex = memoizeByObject((corpus: Corpus) => {
  const narrations = corpus.listArabicTexts().map(({ sourceId, arabic }): Narration => {
    const words = getNormalizedWords(arabic);
    return { sourceId, words: words.filter(createHonorificFilter(words)) };
  });
  return { narrations, ...createWordIndex(narrations.map(({ words }) => words)) };
});

/** Returns the narrations that share the most with `words`, best first. The first call builds the index. */
export function findSimilarNarrations(corpus: Corpus, words: Word[]): Narration[] {
  const { narrations, findDocuments } = getNarrationIndex(corpus);
  const normalizedWords = words.map(({ normalized }) => normalized);
  return findDocuments(normalizedWords, CANDIDATE_COUNT).flatMap(
    (index) => narrations[index] ?? [],
  );
}

/** Returns the shortest narration that contains `words`, or null. */
export function findExactNarration(corpus: Corpus, words: Word[]): Narration | null {
  const quotedWords = omitHonorifics(words);
  const narration = findSimilarNarrations(corpus, quotedWords)
    .sort((first, second) => first.words.length - second.words.length)
    .find((candidate) =>
      findExactRange(
        quotedWords,
        candidate.words.map((word) => ({ spellings: [word] })),
      ),
    );
  return narration ?? null;
}
