import { SURAH_TABLE } from './surah-table';

export interface VerseRange {
  surahNumber: number;
  firstVerse: number;
  lastVerse: number;
}

export interface VerseKey {
  surahNumber: number;
  verseNumber: number;
}

/** All 6,236 verses in order. A verse's index in this array is its row ID in the corpus. */
export const VERSE_KEYS: readonly VerseKey[] = SURAH_TABLE.flatMap(([verseCount], surahIndex) =>
  Array.from({ length: verseCount }, (_, offset) => ({
    surahNumber: surahIndex + 1,
    verseNumber: offset + 1,
  })),
);

const SURAH_START_INDEXES = VERSE_KEYS.flatMap(({ verseNumber }, verseIndex) =>
  verseNumber === 1 ? [verseIndex] : [],
);

const VERSE_ID_PATTERN = /^quran:([1-9]\d{0,2}):([1-9]\d{0,2})(?:-([1-9]\d{0,2}))?$/;

/** Returns 0 for a `surahNumber` outside 1..114. */
export function getVerseCount(surahNumber: number): number {
  return SURAH_TABLE[surahNumber - 1]?.[0] ?? 0;
}

export function isValidVerseRange({ surahNumber, firstVerse, lastVerse }: VerseRange): boolean {
  return firstVerse >= 1 && firstVerse <= lastVerse && lastVerse <= getVerseCount(surahNumber);
}

export function formatVerseId({ surahNumber, firstVerse, lastVerse }: VerseRange): string {
  return `quran:${surahNumber}:${firstVerse}${lastVerse === firstVerse ? '' : `-${lastVerse}`}`;
}

/** Returns null unless `sourceId` has the form of a verse ID. The range may still be invalid. */
export function parseVerseId(sourceId: string): VerseRange | null {
  const match = VERSE_ID_PATTERN.exec(sourceId);
  if (!match) return null;
  const [, surah, first, last = first] = match;
  return { surahNumber: Number(surah), firstVerse: Number(first), lastVerse: Number(last) };
}

/** Returns the indexes in `VERSE_KEYS` of the verses of `range`, or none if it is invalid. */
export function getVerseIndexes(range: VerseRange): number[] {
  if (!isValidVerseRange(range)) return [];
  const { surahNumber, firstVerse, lastVerse } = range;
  const firstIndex = (SURAH_START_INDEXES[surahNumber - 1] ?? 0) + firstVerse - 1;
  return Array.from({ length: lastVerse - firstVerse + 1 }, (_, offset) => firstIndex + offset);
}

export function getVerseId(verseIndex: number): string {
  const key = VERSE_KEYS[verseIndex];
  if (!key) throw new RangeError(`verseIndex must be in 0..6235, received ${verseIndex}`);
  return `quran:${key.surahNumber}:${key.verseNumber}`;
}

/** Returns the indexes of the verses that `sourceId` names, or none if it names no verse. */
export function expandVerseId(sourceId: string): number[] {
  const range = parseVerseId(sourceId);
  return range ? getVerseIndexes(range) : [];
}
