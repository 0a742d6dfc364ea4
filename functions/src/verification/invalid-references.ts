import { replaceTags } from '@contracts/answer-tags';
import { normalizeDigits, type TextRange } from '@contracts/text-normalization';

import { findLastCue } from './quotation-cues';
import { findVerseReferences } from '../retrieval/verse-references';

const CUE_DISTANCE = 16;
const CLOCK_TIME_PATTERN = /^(?:1?\d|2[0-4]):[0-5]\d\b/;
const BOOK_TITLE_END_PATTERN = /(?:\S[ -]\p{Lu}\p{L}*|\p{Script=Arabic}),? $/u;

/** "1:30" may be a time, "1:40" a ratio and "al-Mughni 1:234" a page, so bare numbers need evidence. */
function isMeantAsVerse(text: string, { start, end }: TextRange): boolean {
  const reference = normalizeDigits(text.slice(start, end));
  const precedingText = text.slice(Math.max(0, start - CUE_DISTANCE), start);
  const isBracketed = /[([]$/.test(precedingText) && /[)\]]/.test(text.charAt(end));
  if (isBracketed || findLastCue(precedingText + reference) === 'quran') return true;
  const hasSurahName = /\p{L}/u.test(reference);
  if (hasSurahName) return /\d:\d/.test(reference);
  return !CLOCK_TIME_PATTERN.test(reference) && !BOOK_TITLE_END_PATTERN.test(precedingText);
}

/** Tells whether `markdown` cites a verse that does not exist, such as 112:5. */
export function hasInvalidReference(markdown: string): boolean {
  const text = replaceTags(markdown, () => '').replaceAll('*', '');
  if (!/\p{Nd}/u.test(text)) return false;
  return findVerseReferences(text).some(
    (reference) => !reference.isValid && isMeantAsVerse(text, reference),
  );
}
