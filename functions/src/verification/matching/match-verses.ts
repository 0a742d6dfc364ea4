import { getNormalizedWords } from '@contracts/text-normalization';

import { alignWords } from './align-words';
import { memoizeByObject } from './memoize-by-object';
import { hasVowelConflict, splitVerseWords } from './verse-spelling';
import { createWordIndex } from './word-index';
import { findExactRange, readSurroundingWords, type StoredWord, type Word } from './words';
import type { Corpus } from '../../corpus/corpus';
import { getVerseIndexes, type VerseRange } from '../../corpus/verse-range';

type Verse = ReturnType<Corpus['listVerses']>[number];
type VerseWord = Word & StoredWord & { verse: Verse };

export interface VerseMatch {
  range: VerseRange;
  /** The letters are those of the stored text, and no vowel mark contradicts it. */
  isExact: boolean;
  /** Every word of `range`. */
  verseWords: VerseWord[];
  equalWordCount: number;
  /** Also counts words that differ by an affix. */
  sharedWordCount: number;
  /** The alignment score: about 1 per shared word of average rarity, less the gaps. */
  score: number;
}

interface VerseSearch {
  /** The number of verses to align. A nearly exact quotation needs few. */
  candidateCount: number;
  /** Is preferred among equally close verses. */
  citedRange?: VerseRange;
}

/** The inverse document frequency of a word of average rarity. */
const AVERAGE_WEIGHT = 6;

const getVerseIndex = memoizeByObject((corpus: Corpus) => {
  const verses = corpus.listVerses();
  const documents = verses.map(({ plainArabic }) => getNormalizedWords(plainArabic));
  return { verses, documents, ...createWordIndex(documents) };
});

const getVerseWords = memoizeByObject((verse: Verse): VerseWord[] =>
  splitVerseWords(verse.arabic, verse.plainArabic).map((word) => Object.assign(word, { verse })),
);

function readPassage(verses: Verse[], verseIndex: number, margin: number): VerseWord[] {
  const surahNumber = verses[verseIndex]?.surahNumber;
  const readWords = (index: number): VerseWord[] => {
    const verse = verses[index];
    return verse && verse.surahNumber === surahNumber ? getVerseWords(verse) : [];
  };
  return readSurroundingWords(readWords, verseIndex, margin);
}

function compareWithPassage(
  words: Word[],
  passage: VerseWord[],
  getWeight: (word: string) => number,
): VerseMatch | null {
  const { score, pairs } = alignWords(words, passage, (word) => getWeight(word) / AVERAGE_WEIGHT);
  const exactRange = findExactRange(words, passage);
  const storedWords = passage.slice(
    exactRange?.startIndex ?? pairs[0]?.storedIndex,
    exactRange?.endIndex ?? (pairs.at(-1)?.storedIndex ?? -1) + 1,
  );
  const verses = [...new Set(storedWords.map(({ verse }) => verse))];
  const [first, last] = [verses[0], verses.at(-1)];
  if (!first || !last) return null;

  const isExact =
    exactRange !== null &&
    !pairs.some(({ word, storedWord }) => hasVowelConflict(word, storedWord));
  return {
    range: {
      surahNumber: first.surahNumber,
      firstVerse: first.verseNumber,
      lastVerse: last.verseNumber,
    },
    isExact,
    verseWords: verses.flatMap(getVerseWords),
    equalWordCount: exactRange ? words.length : pairs.filter(({ isEqual }) => isEqual).length,
    sharedWordCount: exactRange ? words.length : pairs.length,
    score,
  };
}

/** A quick test that rules out most texts that are not from the Qur'an. One word may be spelled differently. */
export function hasQuranicVocabulary(corpus: Corpus, words: Word[]): boolean {
  const { hasWord } = getVerseIndex(corpus);
  return words.filter(({ normalized }) => !hasWord(normalized)).length <= 1;
}

/** Returns the closest verses, or null if none shares a word. The first call builds the index. */
export function matchVerses(
  corpus: Corpus,
  words: Word[],
  { candidateCount, citedRange }: VerseSearch,
): VerseMatch | null {
  const { verses, documents, findDocuments, getWeight } = getVerseIndex(corpus);
  const normalizedWords = words.map(({ normalized }) => normalized);
  const foundIndexes = findDocuments(normalizedWords, candidateCount);
  const citedIndexes = (citedRange ? getVerseIndexes(citedRange) : [])
    .slice(0, 1)
    // Models often cite an unrelated verse.
    .filter((index) =>
      normalizedWords.slice(0, 2).some((word) => documents[index]?.includes(word)),
    );

  let closestMatch: VerseMatch | null = null;
  for (const verseIndex of new Set([...citedIndexes, ...foundIndexes])) {
    const compareWithMargin = (margin: number): VerseMatch | null =>
      compareWithPassage(words, readPassage(verses, verseIndex, margin), getWeight);
    // The words that the verse lacks may be those of its neighbours.
    const verseMatch = compareWithMargin(0);
    const missingWordCount = words.length - (verseMatch?.equalWordCount ?? 0);
    const match =
      missingWordCount === 0
        ? verseMatch
        : compareWithMargin(Math.min(words.length, 2 * missingWordCount));
    if (match?.isExact) return match;
    if (match && match.score > (closestMatch?.score ?? 0)) closestMatch = match;
  }
  return closestMatch;
}
