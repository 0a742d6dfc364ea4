import type { LibrarySource } from '@contracts/sources';

import { type AnalyzedQuery, analyzeQuery, type SearchQuery } from './analyze-query';
import { readDistinctSources } from './distinct-sources';
import { countPassageTokens, createPassage, type Passage, truncatePassage } from './format-passage';
import { selectSources } from './select-sources';
import type { Corpus } from '../corpus/corpus';

export type { Passage };

export interface RetrievalQuery extends SearchQuery {
  /** Covers each passage's line in the prompt: its tag, a space and `promptText`. */
  tokenBudget: number;
}

const MAX_COUNT_BY_KIND = { quran: 5, fiqh: 3, hadith: 3, dua: 2, term: 2 };
const REQUESTED_SOURCE_COUNT = 2;

/** A verse is cut later than other texts, because its end often holds the exception. */
const MAX_VERSE_TOKENS = 300;
const MAX_ENTRY_TOKENS = 170;
const MIN_PASSAGE_TOKENS = 40;

function interleaveLists<Item>(lists: Item[][]): Item[] {
  const maxLength = Math.max(...lists.map(({ length }) => length));
  return Array.from({ length: maxLength }, (_, rank) =>
    lists.flatMap((list) => list[rank] ?? []),
  ).flat();
}

/** After a requested kind, the kinds take turns, so that none uses up the budget. */
function readMatchedSources(
  corpus: Corpus,
  query: AnalyzedQuery,
  language: string,
  explicitSources: LibrarySource[],
): LibrarySource[] {
  const requestedSources: LibrarySource[] = [];
  const otherLists: LibrarySource[][] = [];
  for (const { kind, sourceIds, isRequested } of selectSources(corpus, query)) {
    const sources = readDistinctSources(corpus, {
      sourceIds,
      language,
      maxCount: MAX_COUNT_BY_KIND[kind],
      excludedSources: [...explicitSources, ...requestedSources, ...otherLists.flat()],
    });
    if (isRequested) requestedSources.push(...sources.splice(0, REQUESTED_SOURCE_COUNT));
    otherLists.push(sources);
  }
  return [...requestedSources, ...interleaveLists(otherLists)];
}

/** Returns the verses that the question names, then the best matches of every kind. */
export function retrievePassages(corpus: Corpus, query: RetrievalQuery): Passage[] {
  const { language, tokenBudget } = query;
  const analyzedQuery = analyzeQuery(query);
  const explicitSources = [...new Set(analyzedQuery.explicitIds)].flatMap(
    (sourceId) => corpus.getSource(sourceId, language) ?? [],
  );
  const matchedSources = readMatchedSources(corpus, analyzedQuery, language, explicitSources);

  function getMaxTokenCount(source: LibrarySource): number {
    if (explicitSources.includes(source)) return tokenBudget / explicitSources.length;
    return source.kind === 'quran' ? MAX_VERSE_TOKENS : MAX_ENTRY_TOKENS;
  }

  const passages: Passage[] = [];
  let remainingTokens = tokenBudget;
  for (const source of [...explicitSources, ...matchedSources]) {
    if (remainingTokens < MIN_PASSAGE_TOKENS) break;
    const passage = truncatePassage(createPassage(corpus, source), getMaxTokenCount(source));
    // A later, shorter passage may still fit.
    if (!passage || countPassageTokens(passage) > remainingTokens) continue;
    passages.push(passage);
    remainingTokens -= countPassageTokens(passage);
  }
  return passages;
}
