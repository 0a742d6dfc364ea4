import { formatSourceTag } from '@contracts/answer-tags';
import { normalizeDigits } from '@contracts/text-normalization';

import { FOLLOW_UPS_MARKER } from './follow-ups';
import { formatVerseId, parseVerseId, type VerseRange } from '../corpus/verse-range';

const BRACKETS = String.raw`\[{1,4}[^[\]\n]{0,120}\]{0,4}`;

/**
 * Matches bracket groups and "(quran:2:153)", with the space before them. Every prefix of a match
 * also matches, so a match is final unless it reaches the end of the input.
 */
const CITATION_PATTERN = new RegExp(
  String.raw` ?(?:\(?(?:${BRACKETS}[,;،]? ?){1,6}\)?|\([a-z]{0,6}(?::[\w.:-]{0,80}\)?)?)| `,
  'g',
);
const BRACKET_PARTS_PATTERN = /(\[+)([^[\]]*)(\]*)/g;
const PARENTHESIZED_ID_PATTERN = /\(((?:quran|hadith|dua|fiqh|term|file|notice):[\w.:-]+)\)/;
const PARENTHESIZED_TAGS_PATTERN = /^( ?)\(((?:\[\[[^\]]+\]\]|\([\d:-]+\)|[,;، ])*)\)$/;
const MARKER_PATTERN = /^\W*follow[-_ ]?ups?(?: questions)?\W*$/i;
const SOURCE_ID_PATTERN = /^(?:quran|hadith|dua|fiqh|term|file|notice):/;

/** Reads the untidy forms that models write, such as " Qur'an 2:1 – 5". */
function normalizeSourceId(text: string): string {
  return normalizeDigits(text)
    .toLowerCase()
    .replace(/[\s*`'’\\]/g, '')
    .replace(/[–—]/g, '-')
    .replace(/^(?:quran)?(?=\d+:\d)/, 'quran:');
}

function containsRange(outer: VerseRange | null, inner: VerseRange): boolean {
  return (
    outer?.surahNumber === inner.surahNumber &&
    outer.firstVerse <= inner.firstVerse &&
    inner.firstVerse <= inner.lastVerse &&
    inner.lastVerse <= outer.lastVerse
  );
}

/** Returns a tag for a supplied ID, a plain reference for any other verse, and otherwise nothing. */
function resolveSourceId(sourceId: string, suppliedIds: string[]): string {
  if (suppliedIds.includes(sourceId)) return formatSourceTag(sourceId);
  const range = parseVerseId(sourceId);
  if (!range) return '';
  const isSupplied = suppliedIds.some((id) => containsRange(parseVerseId(id), range));
  return isSupplied ? formatSourceTag(formatVerseId(range)) : `(${sourceId.replace('quran:', '')})`;
}

function resolveBrackets([opening, content, closing]: BracketParts, suppliedIds: string[]): string {
  // A tag that was cut off must not resolve: "[[quran:2:15" may have been 2:153.
  if (closing === '') return opening === '[' ? content : content.replace(/^[\w.:-]*/, '');
  if (MARKER_PATTERN.test(content)) return FOLLOW_UPS_MARKER;

  const sourceIds = content.split(/[,;،]/).map(normalizeSourceId);
  if (sourceIds.some((sourceId) => SOURCE_ID_PATTERN.test(sourceId))) {
    const citations = sourceIds.map((sourceId) => resolveSourceId(sourceId, suppliedIds));
    return citations.filter(Boolean).join(' ');
  }
  if (opening === '[') return `[${content}]`;
  return /^\w+:\S*$/.test(content) ? '' : content;
}

type BracketParts = [opening: string, content: string, closing: string];

function resolveMatch(match: string, suppliedIds: string[]): string {
  const bracketedText = match.replace(PARENTHESIZED_ID_PATTERN, '[[$1]]');
  if (!bracketedText.includes('[')) return match;
  return (
    bracketedText
      .replace(BRACKET_PARTS_PATTERN, (_match, ...parts: BracketParts) =>
        resolveBrackets(parts, suppliedIds),
      )
      // The app puts a link in parentheses itself.
      .replace(PARENTHESIZED_TAGS_PATTERN, '$1$2')
      .replace(/^ (?=[,;، ]|$)/, '')
  );
}

/**
 * Rewrites model output so that its only tags are the follow-up marker and citations of
 * `suppliedIds`. `remainder` may be the start of a tag: prepend it to the next chunk.
 */
export function resolveCitations(
  modelText: string,
  suppliedIds: string[],
  isFinal: boolean,
): { text: string; remainder: string } {
  let remainder = '';
  const text = modelText.replace(CITATION_PATTERN, (match, index: number) => {
    if (isFinal || index + match.length < modelText.length) return resolveMatch(match, suppliedIds);
    remainder = match;
    return '';
  });
  return { text, remainder };
}
