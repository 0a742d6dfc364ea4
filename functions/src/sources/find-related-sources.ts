import type { UiLanguage } from '@contracts/languages';
import type { LibrarySource } from '@contracts/sources';

import type { Corpus } from '../corpus/corpus';
import { VERSE_KEYS } from '../corpus/verse-range';
import { searchSources } from '../retrieval/search-sources';
import { splitWords } from '../retrieval/search-terms';
import { stemWord } from '../retrieval/stemming';

const CANDIDATE_COUNT = 12;
const MAX_SOURCE_COUNT = 3;
const MAX_TERM_COUNT = 40;
/** The share of the text's terms, weighted by rarity, that a related source must contain. */
const MIN_COVERAGE = 0.45;

function readWording(source: LibrarySource | null): string {
  if (!source || !('translation' in source)) return '';
  if (source.translation) return source.translation.text;
  return source.kind === 'quran'
    ? source.verses.map(({ arabic }) => arabic).join(' ')
    : source.arabic;
}

function getTerms(text: string, language: UiLanguage): string[] {
  return splitWords(text, language).map((word) => stemWord(word, language));
}

function getTermWeight(corpus: Corpus, term: string, language: UiLanguage): number {
  const documentCount = [corpus.verseSearchIndex, corpus.entrySearchIndex]
    .map((searchIndex) => searchIndex.readPostings({ language, term, isTextOnly: true }))
    .reduce((sum, { rowIds }) => sum + rowIds.length, 0);
  return Math.log(1 + VERSE_KEYS.length / (1 + documentCount));
}

/** Returns the largest share of `weights` that two or more terms in one window of `sourceTerms` have. */
function getCoverage(weights: Map<string, number>, sourceTerms: string[]): number {
  const sumWeights = (terms: Iterable<string>): number =>
    [...terms].reduce((sum, term) => sum + (weights.get(term) ?? 0), 0);
  const sharedWeights = sourceTerms.map((_term, startIndex) => {
    const window = sourceTerms.slice(startIndex, startIndex + 2 * weights.size);
    const sharedTerms = new Set(window.filter((term) => weights.has(term)));
    return sharedTerms.size > 1 ? sumWeights(sharedTerms) : 0;
  });
  return Math.max(0, ...sharedWeights) / sumWeights(weights.keys());
}

/** Returns the IDs of sources that share the distinctive words of `text` in any order, best first. */
export function findRelatedSources(corpus: Corpus, text: string, language: UiLanguage): string[] {
  const terms = [...new Set(getTerms(text, language))].slice(0, MAX_TERM_COUNT);
  const weights = new Map(terms.map((term) => [term, getTermWeight(corpus, term, language)]));
  const kinds = ['quran', 'hadith', 'dua'] as const;
  return searchSources(corpus, { text, language, kinds, limit: CANDIDATE_COUNT })
    .map((sourceId) => {
      const sourceTerms = getTerms(readWording(corpus.getSource(sourceId, language)), language);
      return { sourceId, coverage: getCoverage(weights, sourceTerms) };
    })
    .filter(({ coverage }) => coverage >= MIN_COVERAGE)
    .sort((first, second) => second.coverage - first.coverage)
    .slice(0, MAX_SOURCE_COUNT)
    .map(({ sourceId }) => sourceId);
}
