import type { UiLanguage } from '@contracts/languages';

import type { QueryRows } from './database';

/** `entries` holds hadith, supplications, fiqh questions and terms. */
export type Collection = 'verses' | 'entries';

export interface IndexTerm {
  language: UiLanguage;
  /** An index term, or a phrase of them. */
  term: string;
  /** Leaves out titles and commentary. */
  isTextOnly?: boolean;
}

/** The rows that contain a term, and the term's BM25 score in each. */
export interface Postings {
  rowIds: Uint16Array;
  scores: Float32Array;
}

export interface SearchIndex {
  collection: Collection;
  /** By row ID. */
  sourceIds: readonly string[];
  /** By row ID: how likely the source answers any question, on the scale of BM25 scores. */
  priors: readonly number[];
  readPostings: (indexTerm: IndexTerm) => Postings;
}

/** Of the columns title, text and commentary. */
const COLUMN_WEIGHTS = '3, 1, 0.6';
/** Scores cross from SQLite as integers, which it formats faster than reals. */
const SCORE_SCALE = 1_000;
/** Only frequent terms are slow to score, and a corpus has few of them, which bounds the cache. */
const MIN_CACHED_ROW_COUNT = 150;

export function getIndexName(collection: Collection, language: UiLanguage): string {
  return `${collection}_index_${language}`;
}

function queryPostings(queryRows: QueryRows, indexName: string, expression: string): Postings {
  // One aggregated row avoids libsql's cost per row. LIMIT keeps bm25() out of the aggregate.
  const [row] = queryRows<{ rowIds: string; scores: string }>(
    `SELECT json_group_array(rowid) AS rowIds, json_group_array(score) AS scores FROM (
       SELECT rowid, CAST(-${SCORE_SCALE} * bm25(${indexName}, ${COLUMN_WEIGHTS}) AS INT) AS score
       FROM ${indexName} WHERE ${indexName} MATCH ? LIMIT -1)`,
    expression,
  );
  const rowIds: number[] = JSON.parse(row?.rowIds ?? '[]');
  const scores: number[] = JSON.parse(row?.scores ?? '[]');
  return {
    rowIds: new Uint16Array(rowIds),
    scores: new Float32Array(scores).map((score) => score / SCORE_SCALE),
  };
}

export function createSearchIndex(
  queryRows: QueryRows,
  collection: Collection,
  sourceIds: readonly string[],
  priors: readonly number[],
): SearchIndex {
  const cachedPostings = new Map<string, Postings>();

  function readPostings({ language, term, isTextOnly }: IndexTerm): Postings {
    // The quotes keep FTS5 from reading a user's word as syntax.
    const expression = `${isTextOnly ? 'text:' : ''}"${term.replaceAll('"', '')}"`;
    const cacheKey = `${language} ${expression}`;
    const postings =
      cachedPostings.get(cacheKey) ??
      queryPostings(queryRows, getIndexName(collection, language), expression);
    if (postings.rowIds.length >= MIN_CACHED_ROW_COUNT) cachedPostings.set(cacheKey, postings);
    return postings;
  }
  return { collection, sourceIds, priors, readPostings };
}
