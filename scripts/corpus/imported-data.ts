import type { UiLanguage } from '@contracts/languages';
import type { Edition, LibrarySource, QuranSource, SourceDetails } from '@contracts/sources';

/** A translation or a tafsir. */
export interface VerseEdition {
  edition: Edition;
  attribution: string;
  /** A secondary edition is index text, and is shown only where the primary one lacks a verse. */
  isSecondary: boolean;
  /** By verse index; null for an excluded verse. */
  verses: ({ text: string; footnotes: string | null } | null)[];
}

export interface SearchFields {
  title: string;
  text: string;
  commentary: string;
}

/** A hadith, supplication, fiqh question or term in one language. */
export interface Entry {
  language: UiLanguage;
  source: Exclude<LibrarySource, QuranSource>;
  details: SourceDetails;
  searchFields: SearchFields;
}

export interface ImportedEntries {
  editions: Edition[];
  entries: Entry[];
}

export interface ImportedData extends ImportedEntries {
  verses: { arabic: string; plainArabic: string }[];
  verseEditions: VerseEdition[];
}
