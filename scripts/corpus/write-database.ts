import { createHash } from 'node:crypto';

import Database from 'libsql';

import type { ImportedData } from './imported-data';
import { insertRows } from './insert-rows';
import { computeEntryPriors, computeVersePriors } from './priors';
import { writeSearchIndexes } from './write-search-indexes';

const VERSION_LENGTH = 12;

const SCHEMA = `
  CREATE TABLE metadata (
    version TEXT NOT NULL, editions_json TEXT NOT NULL, priors_json TEXT NOT NULL
  );
  CREATE TABLE verses (
    verse_index INTEGER PRIMARY KEY, arabic TEXT NOT NULL, plain_arabic TEXT NOT NULL
  );
  CREATE TABLE verse_texts (
    kind TEXT NOT NULL, language TEXT NOT NULL, verse_index INTEGER NOT NULL,
    text TEXT NOT NULL, attribution TEXT NOT NULL, footnotes TEXT,
    PRIMARY KEY (kind, language, verse_index) ON CONFLICT IGNORE
  );
  CREATE TABLE entries (entry_index INTEGER PRIMARY KEY, source_id TEXT NOT NULL UNIQUE, arabic TEXT);
  CREATE TABLE entry_texts (
    source_id TEXT NOT NULL, language TEXT NOT NULL,
    source_json TEXT NOT NULL, details_json TEXT NOT NULL,
    PRIMARY KEY (source_id, language)
  );
`;

/** The version is a digest of the content, so equal sources always give the same version. */
function computeVersion({ verses, verseEditions, entries, editions }: ImportedData): string {
  const hash = createHash('sha256');
  for (const part of [verses, editions, ...verseEditions, ...entries])
    hash.update(JSON.stringify(part));
  return hash.digest('hex').slice(0, VERSION_LENGTH);
}

function writeVerses(database: Database.Database, { verses, verseEditions }: ImportedData): void {
  const verseRows = verses.map(({ arabic, plainArabic }, index) => [index, arabic, plainArabic]);
  insertRows(database, 'verses', verseRows);
  // Primary editions go first; the primary key then ignores a secondary text unless it fills a gap.
  const textRows = verseEditions
    .toSorted((first, second) => Number(first.isSecondary) - Number(second.isSecondary))
    .flatMap(({ edition: { kind, language }, attribution, verses: texts }) =>
      texts.flatMap((verse, index) =>
        verse ? [[kind, language, index, verse.text, attribution, verse.footnotes]] : [],
      ),
    );
  insertRows(database, 'verse_texts', textRows);
}

/** Returns the source IDs by entry index. */
function writeEntries(database: Database.Database, { entries }: ImportedData): string[] {
  const arabicById = new Map(
    entries.map(({ source }) => [source.id, 'translation' in source ? source.arabic : null]),
  );
  const entryRows = [...arabicById].map(([sourceId, arabic], index) => [index, sourceId, arabic]);
  insertRows(database, 'entries', entryRows);
  const textRows = entries.map(({ source, language, details }) => [
    source.id,
    language,
    JSON.stringify(source),
    JSON.stringify(details),
  ]);
  insertRows(database, 'entry_texts', textRows);
  return [...arabicById.keys()];
}

export function writeDatabase(data: ImportedData, databasePath: string): void {
  const priors = { verses: computeVersePriors(data), entries: computeEntryPriors(data) };
  const database = new Database(databasePath);
  try {
    database.exec(`PRAGMA journal_mode = OFF; BEGIN; ${SCHEMA}`);
    insertRows(database, 'metadata', [
      [computeVersion(data), JSON.stringify(data.editions), JSON.stringify(priors)],
    ]);
    writeVerses(database, data);
    writeSearchIndexes(database, data, writeEntries(database, data));
    database.exec('COMMIT');
  } finally {
    database.close();
  }
}
