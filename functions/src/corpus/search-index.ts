import type { UiLanguage } from '@contracts/languages';

import type { QueryRows } from './database';

/** `entries` holds hadith, supplications, fiqh questions and terms. */
export type Collection = 'verses' | 'entries';

/** BM25 scores by verse index or entry index. */
export type Postings = readonly (readonly [rowId: number, score: number])[];

export function getIndexName(collection: Collection, language: UiLanguage): string {
  return `${collection}_index_${language}`;
}

export function matchIndex(
  queryRows: QueryRows,
  collection: Collection,
  language: UiLanguage,
  expression: string,
): Postings {
  const indexName = getIndexName(collection, language);
  const [row] = queryRows<{ postings: string }>(
    `SELECT json_group_array(json_array(rowid, score)) AS postings FROM (
       SELECT rowid, round(-bm25(${indexName}, 3, 1, 0.5), 3) AS score FROM ${indexName}
       WHERE ${indexName} MATCH ? LIMIT -1)`,
    expression,
  );
  return JSON.parse(row?.postings ?? '[]');
}
