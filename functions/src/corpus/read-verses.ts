import type { QuranSource, SourceDetails } from '@contracts/sources';

import type { QueryRows } from './database';
import { getSurahName } from './surah-names';
import {
  formatVerseId,
  getVerseIndexes,
  VERSE_KEYS,
  type VerseKey,
  type VerseRange,
} from './verse-range';

const ARABIC_ATTRIBUTION = 'Tanzil.net';

export interface Verse extends VerseKey {
  /** The display text, byte for byte as published. */
  arabic: string;
  /** Keyboard spelling, without vowels. */
  plainArabic: string;
}

interface VerseText {
  text: string;
  language: string;
  attribution: string;
  footnotes: string | null;
}

/** Returns the verses of `range`; without one, all of them. */
export function readVerses(queryRows: QueryRows, range?: VerseRange): Verse[] {
  const verseIndexes = range ? getVerseIndexes(range) : [...VERSE_KEYS.keys()];
  const firstIndex = verseIndexes[0] ?? 0;
  return queryRows<Omit<Verse, keyof VerseKey>>(
    `SELECT arabic, plain_arabic AS plainArabic FROM verses
     WHERE verse_index >= ? ORDER BY verse_index LIMIT ?`,
    firstIndex,
    verseIndexes.length,
  ).flatMap((row, offset) => {
    const key = VERSE_KEYS[firstIndex + offset];
    return key ? { ...key, ...row } : [];
  });
}

/** Returns the texts of `range` in the first of `languages` that has them. */
function readVerseTexts(
  queryRows: QueryRows,
  kind: 'translation' | 'tafsir',
  range: VerseRange,
  languages: string[],
): VerseText[] {
  const verseIndexes = getVerseIndexes(range);
  for (const language of languages) {
    const rows = queryRows<VerseText>(
      `SELECT text, language, attribution, footnotes FROM verse_texts
       WHERE kind = ? AND language = ? AND verse_index BETWEEN ? AND ? ORDER BY verse_index`,
      kind,
      language,
      Math.min(...verseIndexes),
      Math.max(...verseIndexes),
    );
    // An edition that renders several verses together repeats that text for each of them.
    if (rows.length > 0) return rows.filter(({ text }, index) => text !== rows[index - 1]?.text);
  }
  return [];
}

function readTranslations(queryRows: QueryRows, range: VerseRange, language: string): VerseText[] {
  return readVerseTexts(queryRows, 'translation', range, language === 'ar' ? [] : [language, 'en']);
}

function joinTexts(
  rows: VerseText[],
  field: 'text' | 'footnotes',
  separator: string,
): QuranSource['translation'] {
  const text = rows.flatMap((row) => row[field] ?? []).join(separator);
  return rows[0] && text ? { text, language: rows[0].language } : null;
}

function joinAttributions(rows: VerseText[]): string {
  return [...new Set(rows.map(({ attribution }) => attribution))].join('; ');
}

export function readQuranSource(
  queryRows: QueryRows,
  range: VerseRange,
  language: string,
): QuranSource {
  const translations = readTranslations(queryRows, range, language);
  const verses = readVerses(queryRows, range);
  return {
    kind: 'quran',
    id: formatVerseId(range),
    surahNumber: range.surahNumber,
    surahName: getSurahName(range.surahNumber, language),
    verses: verses.map(({ verseNumber, arabic }) => ({ number: verseNumber, arabic })),
    translation: joinTexts(translations, 'text', ' '),
    attribution: joinAttributions(translations) || ARABIC_ATTRIBUTION,
  };
}

export function readQuranDetails(
  queryRows: QueryRows,
  range: VerseRange,
  language: string,
): SourceDetails {
  const tafsirRows = readVerseTexts(queryRows, 'tafsir', range, [language, 'ar']);
  const tafsir = joinTexts(tafsirRows, 'text', '\n\n');
  return {
    footnotes: joinTexts(readTranslations(queryRows, range, language), 'footnotes', '\n'),
    commentary: tafsir && { ...tafsir, attribution: joinAttributions(tafsirRows) },
    schoolReferences: [],
  };
}
