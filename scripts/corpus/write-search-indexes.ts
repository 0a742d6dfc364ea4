import type Database from 'libsql';

import { UI_LANGUAGES, type UiLanguage } from '@contracts/languages';
import { getIndexName } from '@functions/corpus/search-index';
import { tokenizeQuery } from '@functions/retrieval/query-tokens';
import { createIndexAnalyzer } from '@functions/retrieval/search-terms';

import type { ImportedData, SearchFields } from './imported-data';
import { insertRows } from './insert-rows';

type Documents = Map<number, SearchFields>;

function getVerseDocuments(data: ImportedData, language: UiLanguage): Documents {
  const editions = data.verseEditions.filter(({ edition }) => edition.language === language);
  const joinTexts = (kind: string, field: 'text' | 'footnotes', verseIndex: number): string =>
    editions
      .filter(({ edition }) => edition.kind === kind)
      .map(({ verses }) => verses[verseIndex]?.[field])
      .join('\n');
  return new Map(
    data.verses.map(({ plainArabic }, verseIndex) => [
      verseIndex,
      {
        title: '',
        text: language === 'ar' ? plainArabic : joinTexts('translation', 'text', verseIndex),
        // English has no tafsir, but its footnotes are short and explain the verse.
        commentary:
          language === 'en'
            ? joinTexts('translation', 'footnotes', verseIndex)
            : joinTexts('tafsir', 'text', verseIndex),
      },
    ]),
  );
}

/** A supplication without an Arabic title gets the Arabic terms for the concepts in its English one. */
function createArabicFields(englishTitle: string, text: string): SearchFields {
  const terms = tokenizeQuery(englishTitle, 'en').map(({ concept }) => concept?.ar);
  return { title: [...new Set(terms)].join('\n'), text, commentary: '' };
}

function getEntryDocuments(
  { entries }: ImportedData,
  language: UiLanguage,
  sourceIds: string[],
): Documents {
  const fieldsById = new Map<string, SearchFields>();
  for (const { source, searchFields, language: entryLanguage } of entries) {
    if (entryLanguage === language) fieldsById.set(source.id, searchFields);
    else if (language === 'ar' && source.kind === 'dua' && !fieldsById.has(source.id))
      fieldsById.set(source.id, createArabicFields(searchFields.title, source.arabic));
  }
  return new Map(
    sourceIds.flatMap((sourceId, entryIndex) => {
      const fields = fieldsById.get(sourceId);
      return fields ? [[entryIndex, fields] as const] : [];
    }),
  );
}

function writeIndex(
  database: Database.Database,
  indexName: string,
  documents: Documents,
  analyzeText: (text: string) => string,
): void {
  // The analyzer has split the text already, and the ascii tokenizer splits no other script again.
  database.exec(
    `CREATE VIRTUAL TABLE ${indexName}
     USING fts5(title, text, commentary, content='', tokenize='ascii')`,
  );
  const rows = [...documents].map(([rowId, { title, text, commentary }]) => [
    rowId,
    ...[title, text, commentary].map(analyzeText),
  ]);
  insertRows(database, `${indexName} (rowid, title, text, commentary)`, rows);
  database.exec(`INSERT INTO ${indexName} (${indexName}) VALUES ('optimize')`);
}

/** Each language and collection has its own index, and so its own BM25 statistics. */
export function writeSearchIndexes(
  database: Database.Database,
  data: ImportedData,
  sourceIds: string[],
): void {
  for (const language of UI_LANGUAGES) {
    const analyzeText = createIndexAnalyzer(language);
    const verseDocuments = getVerseDocuments(data, language);
    const entryDocuments = getEntryDocuments(data, language, sourceIds);
    writeIndex(database, getIndexName('verses', language), verseDocuments, analyzeText);
    writeIndex(database, getIndexName('entries', language), entryDocuments, analyzeText);
  }
}
