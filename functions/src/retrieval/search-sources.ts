import { isUiLanguage } from '@contracts/languages';

import { splitWords } from './search-terms';
import { stemWord } from './stemming';
import type { Corpus } from '../corpus/corpus';

export interface SourceSearch {
  text: string;
  language: string;
  kinds: readonly ('quran' | 'hadith' | 'dua')[];
  limit: number;
}

/** Returns the IDs of the sources whose own wording is closest to `text`, best first. */
export function searchSources(corpus: Corpus, search: SourceSearch): string[] {
  const language = isUiLanguage(search.language) ? search.language : 'en';
  const terms = new Set(splitWords(search.text, language).map((word) => stemWord(word, language)));
  if (terms.size === 0) return [];
  const expression = `text: (${[...terms]
    .slice(0, 40)
    .map((term) => `"${term}"`)
    .join(' OR ')})`;
  return (['verses', 'entries'] as const)
    .flatMap((collection) =>
      corpus
        .matchIndex(collection, language, expression)
        .map(([rowId, score]) => ({ sourceId: corpus.getSourceId(collection, rowId), score })),
    )
    .filter(({ sourceId }) => search.kinds.some((kind) => sourceId.startsWith(kind)))
    .sort((first, second) => second.score - first.score)
    .slice(0, search.limit)
    .map(({ sourceId }) => sourceId);
}
