import type { LibrarySource } from '@contracts/sources';
import { getNormalizedWords } from '@contracts/text-normalization';

import type { Corpus } from '../corpus/corpus';

/** Two texts are duplicates above this share of the longer one's words. */
const MIN_DUPLICATE_OVERLAP = 0.7;

const wordsBySource = new WeakMap<LibrarySource, Set<string>>();

function getArabicWords(source: LibrarySource): Set<string> {
  if (source.kind === 'fiqh') return new Set();
  const parts = source.kind === 'quran' ? source.verses : [source];
  const words =
    wordsBySource.get(source) ?? new Set(parts.flatMap(({ arabic }) => getNormalizedWords(arabic)));
  wordsBySource.set(source, words);
  return words;
}

function isDuplicate(first: LibrarySource, second: LibrarySource): boolean {
  if (first.kind === 'quran' && second.kind === 'quran') {
    const isGrouped = first.translation && first.translation.text === second.translation?.text;
    const secondTexts = second.verses.map(({ arabic }) => arabic);
    return Boolean(isGrouped) || first.verses.some(({ arabic }) => secondTexts.includes(arabic));
  }
  const firstWords = getArabicWords(first);
  const secondWords = getArabicWords(second);
  const sharedCount = [...firstWords].filter((word) => secondWords.has(word)).length;
  return sharedCount > MIN_DUPLICATE_OVERLAP * Math.max(firstWords.size, secondWords.size);
}

/** A third of the hadith have no translation, and are of use only to readers of Arabic. */
function isReadable(source: LibrarySource, language: string): boolean {
  return source.kind !== 'hadith' || language === 'ar' || source.translation !== null;
}

export interface SourceSelection {
  sourceIds: string[];
  language: string;
  maxCount: number;
  excludedSources: LibrarySource[];
}

/** Reads the first `maxCount` sources that the user can read and that repeat no other. */
export function readDistinctSources(corpus: Corpus, selection: SourceSelection): LibrarySource[] {
  const { sourceIds, language, maxCount, excludedSources } = selection;
  const sources: LibrarySource[] = [];
  for (const sourceId of sourceIds) {
    if (sources.length === maxCount) break;
    const source = corpus.getSource(sourceId, language);
    if (!source || !isReadable(source, language)) continue;
    if (![...excludedSources, ...sources].some((other) => isDuplicate(source, other)))
      sources.push(source);
  }
  return sources;
}
