import type { Edition, LibrarySource, SourceDetails } from '@contracts/sources';

import { openDatabase, type QueryRows } from './database';
import { readQuranDetails, readQuranSource, readVerses, type Verse } from './read-verses';
import { type Collection, createSearchIndex, type SearchIndex } from './search-index';
import {
  getVerseId,
  isValidVerseRange,
  parseVerseId,
  VERSE_KEYS,
  type VerseRange,
} from './verse-range';

export interface Corpus {
  version: string;
  /** Returns the source with its translation in `language` (else English), or null for an unknown ID. */
  getSource: (sourceId: string, language: string) => LibrarySource | null;
  getSourceDetails: (sourceId: string, language: string) => SourceDetails | null;
  /** Returns the verses of `range`; without one, all 6,236 in order. */
  listVerses: (range?: VerseRange) => Verse[];
  /** Returns the Arabic of every hadith and supplication. */
  listArabicTexts: () => { sourceId: string; arabic: string }[];
  listEditions: () => Edition[];
  verseSearchIndex: SearchIndex;
  entrySearchIndex: SearchIndex;
}

type Metadata = Record<'version' | 'editions_json' | 'priors_json', string>;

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
  const [metadata] = queryRows<Metadata>('SELECT * FROM metadata');
  if (!metadata) throw new Error(`corpusPath ${corpusPath} has no metadata row`);
  const entryIds = queryRows<{ id: string }>(
    'SELECT source_id AS id FROM entries ORDER BY entry_index',
  ).map(({ id }) => id);
  const priors: Record<Collection, number[]> = JSON.parse(metadata.priors_json);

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
    listVerses: (range) => readVerses(queryRows, range),
    listArabicTexts: () =>
      queryRows('SELECT source_id AS sourceId, arabic FROM entries WHERE arabic IS NOT NULL'),
    listEditions: () => JSON.parse(metadata.editions_json),
    verseSearchIndex: createSearchIndex(
      queryRows,
      'verses',
      [...VERSE_KEYS.keys()].map(getVerseId),
      priors.verses,
    ),
    entrySearchIndex: createSearchIndex(queryRows, 'entries', entryIds, priors.entries),
  };
}

/** Opens the file once per process and path. */
export function openCorpus(corpusPath: string): Corpus {
  const corpus = corpusByPath.get(corpusPath) ?? createCorpus(corpusPath);
  corpusByPath.set(corpusPath, corpus);
  return corpus;
}
