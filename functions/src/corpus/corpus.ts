import type { UiLanguage } from '@contracts/languages';
import type { Edition, LibrarySource, SourceDetails } from '@contracts/sources';

import { openDatabase, type QueryRows } from './database';
import { readQuranDetails, readQuranSource, readVerses, type Verse } from './read-verses';
import { type Collection, matchIndex, type Postings } from './search-index';
import { getSurahName } from './surah-names';
import { SURAH_TABLE } from './surah-table';
import { getVerseId, isValidVerseRange, parseVerseId, type VerseRange } from './verse-range';

export interface Corpus {
  version: string;
  /** Returns the source with its translation in `language` (else English), or null for an unknown ID. */
  getSource: (sourceId: string, language: string) => LibrarySource | null;
  getSourceDetails: (sourceId: string, language: string) => SourceDetails | null;
  listSurahs: (language: string) => { number: number; name: string; verseCount: number }[];
  /** Returns the verses of `range`; without one, all 6,236 in order. */
  listVerses: (range?: VerseRange) => Verse[];
  /** Returns the Arabic of every hadith and supplication. */
  listArabicTexts: () => { sourceId: string; arabic: string }[];
  listEditions: () => Edition[];
  matchIndex: (collection: Collection, language: UiLanguage, expression: string) => Postings;
  /** Returns the ID of the source with the row ID `rowId` in a search index. */
  getSourceId: (collection: Collection, rowId: number) => string;
}

const corpusByPath = new Map<string, Corpus>();

/** Reads a hadith, supplication, fiqh question or term in `language`, else English, else Arabic. */
function readEntry<Value>(
  queryRows: QueryRows,
  column: 'source_json' | 'details_json',
  sourceId: string,
  language: string,
): Value | null {
  const [row] = queryRows<{ json: string }>(
    `SELECT ${column} AS json FROM entry_texts WHERE source_id = ?1 AND language IN (?2, 'en', 'ar')
     ORDER BY language = ?2 DESC, language = 'en' DESC LIMIT 1`,
    sourceId,
    language,
  );
  return row ? JSON.parse(row.json) : null;
}

function parseValidRange(sourceId: string): VerseRange | null {
  const range = parseVerseId(sourceId);
  return range && isValidVerseRange(range) ? range : null;
}

function createCorpus(corpusPath: string): Corpus {
  const queryRows = openDatabase(corpusPath);
  const [metadata] = queryRows<{ version: string; editions_json: string }>(
    'SELECT version, editions_json FROM metadata',
  );
  if (!metadata) throw new Error(`corpusPath ${corpusPath} has no metadata row`);
  const entryIds = queryRows<{ id: string }>(
    'SELECT source_id AS id FROM entries ORDER BY entry_index',
  );

  return {
    version: metadata.version,
    getSource: (sourceId, language) => {
      const range = parseValidRange(sourceId);
      if (range) return readQuranSource(queryRows, range, language);
      const source = readEntry<LibrarySource>(queryRows, 'source_json', sourceId, language);
      return source?.kind === 'dua' && language === 'ar'
        ? { ...source, translation: null, transliteration: null }
        : source;
    },
    getSourceDetails: (sourceId, language) => {
      const range = parseValidRange(sourceId);
      if (range) return readQuranDetails(queryRows, range, language);
      return readEntry(queryRows, 'details_json', sourceId, language);
    },
    listSurahs: (language) =>
      SURAH_TABLE.map(([verseCount], index) => ({
        number: index + 1,
        name: getSurahName(index + 1, language),
        verseCount,
      })),
    listVerses: (range) => readVerses(queryRows, range),
    listArabicTexts: () =>
      queryRows('SELECT source_id AS sourceId, arabic FROM entries WHERE arabic IS NOT NULL'),
    listEditions: () => JSON.parse(metadata.editions_json),
    matchIndex: (...parameters) => matchIndex(queryRows, ...parameters),
    getSourceId: (collection, rowId) =>
      collection === 'verses' ? getVerseId(rowId) : (entryIds[rowId]?.id ?? ''),
  };
}

/** Opens the file once per process and path. */
export function openCorpus(corpusPath: string): Corpus {
  const corpus = corpusByPath.get(corpusPath) ?? createCorpus(corpusPath);
  corpusByPath.set(corpusPath, corpus);
  return corpus;
}
