import { getLanguageDirection } from '@contracts/languages';

import {
  ANY_ARABIC_PATTERN,
  CONTEXT_LENGTH,
  INNER_REFERENCE_PATTERN,
  MARKED_ARABIC_PATTERN,
  SUFFIX_PATTERN,
  WORDING_PATTERN,
} from './quotation-patterns';

/** Arabic text that may be a quotation. */
export interface QuotationCandidate {
  /** The text with its delimiters. */
  rawText: string;
  wording: string;
  /** The UTF-16 offset of `wording` in the whole input. */
  start: number;
  precedingText: string;
  /** The following text that may be a reference. It is also part of the next segments. */
  suffix: string;
  /** `wording` was returned as prose before its reference followed, and is not part of `rawText`. */
  isAlreadySent: boolean;
}

type ScannedSegment = string | QuotationCandidate;

/** Returns the segments that `chunk` completes. The texts of all segments add up to the input. */
type ScanChunk = (chunk: string, isFinal: boolean) => ScannedSegment[];

export function createQuotationScanner(language: string): ScanChunk {
  const pattern =
    getLanguageDirection(language) === 'rtl' ? MARKED_ARABIC_PATTERN : ANY_ARABIC_PATTERN;
  /** Up to `CONTEXT_LENGTH` scanned characters, followed from `cursor` by the unscanned ones. */
  let buffer = '';
  let cursor = 0;
  let discardedLength = 0;
  let lastCandidateEnd = 0;

  function getSuffix(startIndex: number): string {
    return SUFFIX_PATTERN.exec(buffer.slice(startIndex))?.[0] ?? '';
  }

  function readUntil(endIndex: number): string {
    const text = buffer.slice(cursor, endIndex);
    cursor = endIndex;
    return text;
  }

  /** Reads the match at `cursor`, or returns null if more input could change it. */
  function readMatch(rawText: string, isFinal: boolean): ScannedSegment | null {
    const endIndex = cursor + rawText.length;
    const wordingMatch = WORDING_PATTERN.exec(rawText.replace(INNER_REFERENCE_PATTERN, ''));
    const wording = wordingMatch?.[0] ?? '';
    const hasSeveralWords = /\s/.test(wording);
    const suffix = hasSeveralWords ? getSuffix(endIndex) : '';
    if (!isFinal && endIndex + suffix.length === buffer.length) return null;
    if (!wordingMatch || !hasSeveralWords) return readUntil(endIndex);

    const start = discardedLength + cursor + wordingMatch.index;
    lastCandidateEnd = discardedLength + endIndex;
    const precedingText = buffer.slice(Math.max(0, cursor - CONTEXT_LENGTH), cursor);
    return {
      rawText: readUntil(endIndex),
      wording,
      start,
      precedingText,
      suffix,
      isAlreadySent: false,
    };
  }

  /** Like `readMatch`, for the parenthesis at `cursor` that follows `clause`. */
  function readParenthesis(clause: string, isFinal: boolean): ScannedSegment | null {
    const start = discardedLength + cursor - clause.length;
    if (start < lastCandidateEnd) return readUntil(cursor + 1);
    const suffix = getSuffix(cursor);
    if (!isFinal && cursor + suffix.length === buffer.length) return null;
    const wording = WORDING_PATTERN.exec(clause)?.[0] ?? '';
    return {
      rawText: readUntil(cursor + 1),
      wording,
      start,
      precedingText: '',
      suffix,
      isAlreadySent: true,
    };
  }

  return (chunk, isFinal) => {
    const excessLength = Math.max(0, cursor - CONTEXT_LENGTH);
    buffer = buffer.slice(excessLength) + chunk;
    cursor -= excessLength;
    discardedLength += excessLength;

    const segments: ScannedSegment[] = [];
    for (;;) {
      pattern.lastIndex = cursor;
      const match = pattern.exec(buffer);
      segments.push(readUntil(match?.index ?? buffer.length));
      if (!match) return segments;
      const clause = match.groups?.clause;
      const segment = clause ? readParenthesis(clause, isFinal) : readMatch(match[0], isFinal);
      if (segment === null) return segments;
      segments.push(segment);
    }
  };
}
