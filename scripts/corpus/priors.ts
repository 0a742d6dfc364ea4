import { UI_LANGUAGES } from '@contracts/languages';
import { getVerseIndexes } from '@functions/corpus/verse-range';
import { findVerseReferences } from '@functions/retrieval/verse-references';

import type { ImportedData } from './imported-data';

/** Counts how often the footnotes, explanations and fiqh evidence cite each verse. */
function countCitations({ verseEditions, entries }: ImportedData): Map<number, number> {
  const commentaries = [
    ...verseEditions.flatMap(({ verses }) => verses.flatMap((verse) => verse?.footnotes ?? [])),
    ...entries
      .filter(({ language }) => language === 'ar' || language === 'en')
      .map(({ searchFields }) => `${searchFields.text}\n${searchFields.commentary}`),
  ];
  const citationCounts = new Map<number, number>();
  for (const verseIndexes of commentaries.flatMap(findVerseReferences).map(getVerseIndexes)) {
    for (const index of verseIndexes)
      citationCounts.set(index, (citationCounts.get(index) ?? 0) + 1 / verseIndexes.length);
  }
  return citationCounts;
}

/** Questions are more often answered by a much-cited verse, and by a long one, which BM25 penalizes. */
export function computeVersePriors(data: ImportedData): number[] {
  const citationCounts = countCitations(data);
  return data.verses.map(({ plainArabic }, verseIndex) => {
    const wordCount = plainArabic.split(' ').length;
    const prior = Math.log1p(citationCounts.get(verseIndex) ?? 0) + Math.log1p(wordCount / 5);
    return Number(prior.toFixed(2));
  });
}

/** The publisher translates the best-known hadith first, so a hadith's prior is its share of the languages. */
export function computeEntryPriors({ entries }: ImportedData): number[] {
  const priorsById = new Map<string, number>();
  for (const { source } of entries) {
    const languageShare = (priorsById.get(source.id) ?? 0) + 1 / UI_LANGUAGES.length;
    priorsById.set(source.id, source.kind === 'hadith' ? languageShare : 1);
  }
  // Most hadith have eight or nine languages; the power sets apart those that have all ten.
  return [...priorsById.values()].map((share) => Number((share ** 4).toFixed(2)));
}
