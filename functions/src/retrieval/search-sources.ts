import { isUiLanguage } from '@contracts/languages';

import { listBestRows } from './match-tokens';
import { addPostings } from './score-tokens';
import { splitWords } from './search-terms';
import { stemWord } from './stemming';
import type { Corpus } from '../corpus/corpus';

export interface SourceSearch {
  text: string;
  language: string;
  kinds: readonly ('quran' | 'hadith' | 'dua')[];
  limit: number;
}

const MAX_TERM_COUNT = 40;

/** Returns the IDs of the sources whose own wording is closest to `text` by BM25, best first. */
export function searchSources(corpus: Corpus, search: SourceSearch): string[] {
  const { text, kinds, limit } = search;
  const language = isUiLanguage(search.language) ? search.language : 'en';
  const stems = new Set(splitWords(text, language).map((word) => stemWord(word, language)));
  const terms = [...stems].slice(0, MAX_TERM_COUNT);
  const searchIndexes = new Set(
    kinds.map((kind) => (kind === 'quran' ? corpus.verseSearchIndex : corpus.entrySearchIndex)),
  );

  return [...searchIndexes]
    .flatMap(({ sourceIds, readPostings }) => {
      const scores = new Float32Array(sourceIds.length);
      for (const term of terms)
        addPostings(scores, readPostings({ language, term, isTextOnly: true }), 1);
      return listBestRows(scores, 0).map((rowId) => ({
        sourceId: sourceIds[rowId] ?? '',
        score: scores[rowId] ?? 0,
      }));
    })
    .filter(({ sourceId }) => kinds.some((kind) => sourceId.startsWith(kind)))
    .sort((first, second) => second.score - first.score)
    .slice(0, limit)
    .map(({ sourceId }) => sourceId);
}
