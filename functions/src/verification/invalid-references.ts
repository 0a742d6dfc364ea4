import { replaceTags } from '@contracts/answer-tags';
import { normalizeDigits } from '@contracts/text-normalization';

import { findLastCue } from './quotation-cues';
import { findVerseReferences } from '../retrieval/verse-references';

const CUE_DISTANCE = 30;
const CLOCK_TIME_PATTERN = /^(?:[01]?\d|2[0-4]):[0-5]\d\b/;

/** "1:30" may be a time, "1:40" a ratio and "Bukhari 1:234" a page, so bare numbers need evidence. */
function isMeantAsVerse(text: string, start: number, end: number): boolean {
  const reference = normalizeDigits(text.slice(start, end));
  const hasSurahName = /\p{L}/u.test(reference);
  const isParenthesized = /[([]/.test(text.charAt(start - 1)) && /[)\]]/.test(text.charAt(end));
  if (isParenthesized || (hasSurahName && reference.includes(':'))) return true;
  const cueDistance = CLOCK_TIME_PATTERN.test(reference) ? CUE_DISTANCE / 3 : CUE_DISTANCE;
  return findLastCue(text.slice(Math.max(0, start - cueDistance), end)) === 'quran';
}

/** Tells whether `markdown` cites a verse that does not exist, such as 112:5. */
export function hasInvalidReference(markdown: string): boolean {
  const text = replaceTags(markdown, () => '').replaceAll('*', '');
  if (!/\p{Nd}/u.test(text)) return false;
  return findVerseReferences(text).some(
    ({ isValid, start, end }) => !isValid && isMeantAsVerse(text, start, end),
  );
}
