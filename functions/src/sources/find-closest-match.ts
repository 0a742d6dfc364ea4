import type { UiLanguage } from '@contracts/languages';
import { getDominantScript, type Script } from '@contracts/text-direction';

import { compareWording, type WordingComparison } from './compare-wording';
import { readVerse } from './read-source-context';
import type { Corpus } from '../corpus/corpus';
import { formatVerseId, parseVerseId, type VerseRange } from '../corpus/verse-range';
import { detectLanguage } from '../language/detect-language';
import { searchSources } from '../retrieval/search-sources';
import { findSimilarNarrations, omitHonorifics } from '../verification/matching/match-narrations';
import { matchVerses } from '../verification/matching/match-verses';
import { hasVowelConflict } from '../verification/matching/verse-spelling';
import {
  readSurroundingWords,
  splitWords,
  type StoredWord,
  type Word,
} from '../verification/matching/words';

interface QuoteMatch extends WordingComparison {
  sourceId: string;
  /** The language of the stored text that was compared. */
  language: UiLanguage;
}

const CANDIDATES_PER_LANGUAGE = 5;
/** A longer text identifies its language and source, and the cost of a comparison is quadratic. */
const MAX_SHORT_TEXT_WORD_COUNT = 60;

/** Language detection is unreliable for a short text, so every language of its script is searched. */
const TRANSLATION_LANGUAGES: Partial<Record<Script, UiLanguage[]>> = {
  latin: ['en', 'de', 'tr', 'bs', 'id', 'fr'],
  arabic: ['ur', 'fa'],
  bengali: ['bn'],
};

function splitStoredWords(text = ''): (Word & StoredWord)[] {
  return omitHonorifics(splitWords(text)).map((word) => ({
    ...word,
    spellings: [word.normalized],
  }));
}

function matchArabicVerses(corpus: Corpus, words: Word[]): QuoteMatch[] {
  const match = matchVerses(corpus, words, { candidateCount: CANDIDATES_PER_LANGUAGE });
  if (!match) return [];
  const comparison = compareWording(words, match.verseWords, hasVowelConflict);
  return [{ ...comparison, sourceId: formatVerseId(match.range), language: 'ar' }];
}

function matchNarration(
  corpus: Corpus,
  words: Word[],
  sourceId: string,
  language: UiLanguage,
): QuoteMatch[] {
  const source = corpus.getSource(sourceId, language);
  if (source?.kind !== 'hadith' && source?.kind !== 'dua') return [];
  const passage = splitStoredWords(language === 'ar' ? source.arabic : source.translation?.text);
  return [{ ...compareWording(omitHonorifics(words), passage), sourceId, language }];
}

/** The quotation may run over the verses around `firstVerse`. */
function matchTranslatedVerses(
  corpus: Corpus,
  words: Word[],
  { surahNumber, firstVerse }: VerseRange,
  language: UiLanguage,
): QuoteMatch {
  const readWords = (verseNumber: number): (Word & StoredWord & { verseNumber: number })[] =>
    splitStoredWords(readVerse(corpus, surahNumber, verseNumber, language)?.translation?.text).map(
      (word) => ({ ...word, verseNumber }),
    );
  const passage = readSurroundingWords(readWords, firstVerse, words.length);
  const comparison = compareWording(omitHonorifics(words), passage);
  const sourceId = formatVerseId({
    surahNumber,
    firstVerse: passage[comparison.range.startIndex]?.verseNumber ?? firstVerse,
    lastVerse: passage[comparison.range.endIndex - 1]?.verseNumber ?? firstVerse,
  });
  return { ...comparison, sourceId, language };
}

function matchTranslations(corpus: Corpus, text: string, language: UiLanguage): QuoteMatch[] {
  const words = splitWords(text);
  return searchSources(corpus, {
    text,
    language,
    kinds: ['quran', 'hadith', 'dua'],
    limit: words.length > MAX_SHORT_TEXT_WORD_COUNT ? 2 : CANDIDATES_PER_LANGUAGE,
  }).flatMap((sourceId) => {
    const range = parseVerseId(sourceId);
    return range
      ? matchTranslatedVerses(corpus, words, range, language)
      : matchNarration(corpus, words, sourceId, language);
  });
}

function matchArabic(corpus: Corpus, text: string): QuoteMatch[] {
  const words = splitWords(text);
  return [
    ...matchArabicVerses(corpus, words),
    ...findSimilarNarrations(corpus, omitHonorifics(words)).flatMap(({ sourceId }) =>
      matchNarration(corpus, words, sourceId, 'ar'),
    ),
  ];
}

/** Returns the stored text that is most similar to `text`. A verse precedes a hadith that quotes it. */
export function findClosestMatch(corpus: Corpus, text: string): QuoteMatch | undefined {
  const script = getDominantScript(text);
  const isLong = splitWords(text).length > MAX_SHORT_TEXT_WORD_COUNT;
  const onlyLanguage = isLong ? (detectLanguage(text) ?? 'en') : null;
  const languages = ((script && TRANSLATION_LANGUAGES[script]) ?? []).filter(
    (language) => onlyLanguage === null || language === onlyLanguage,
  );
  const isVerse = ({ sourceId }: QuoteMatch): number => Number(sourceId.startsWith('quran:'));
  return [
    ...(script === 'arabic' ? matchArabic(corpus, text) : []),
    ...languages.flatMap((language) => matchTranslations(corpus, text, language)),
  ].sort(
    (first, second) => second.similarity - first.similarity || isVerse(second) - isVerse(first),
  )[0];
}
