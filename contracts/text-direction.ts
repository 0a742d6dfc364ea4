import type { Direction } from './languages';

export type Script = 'latin' | 'arabic' | 'bengali' | 'hebrew';

const WORD_PATTERNS: [Script, RegExp][] = [
  ['arabic', /[\u0621-\u065F\u066E-\u06D3\u06D5-\u06EF\u0750-\u077F\uFB50-\uFDF2\uFE70-\uFEFC]+/g],
  ['bengali', /[\u0980-\u09E3]+/g],
  ['hebrew', /[\u0591-\u05F2]+/g],
  // Greek and Cyrillic use the same font and direction as Latin.
  ['latin', /[A-Za-z\u00C0-\u024F\u0370-\u052F\u1E00-\u1EFF]+/g],
];

/**
 * Returns the script of most words in `text`, or null when it has none of these scripts. The first
 * strong character is not enough: a Persian question may start with "Bitcoin".
 */
export function getDominantScript(text: string): Script | null {
  let dominantScript: Script | null = null;
  let maxWordCount = 0;
  for (const [script, pattern] of WORD_PATTERNS) {
    const wordCount = text.match(pattern)?.length ?? 0;
    if (wordCount > maxWordCount) [dominantScript, maxWordCount] = [script, wordCount];
  }
  return dominantScript;
}

export function getScriptDirection(script: Script | null): Direction {
  return script === 'arabic' || script === 'hebrew' ? 'rtl' : 'ltr';
}

export function getTextDirection(text: string): Direction {
  return getScriptDirection(getDominantScript(text));
}

const FIRST_WORD_PATTERN = new RegExp(WORD_PATTERNS.map(([, pattern]) => pattern.source).join('|'));

/**
 * Returns the invisible mark to put before `text` so that it is laid out in `direction`, or null if
 * none is needed. Android takes a paragraph's base direction from its first letter.
 */
export function getDirectionMark(text: string, direction: Direction): string | null {
  const firstWord = text.match(FIRST_WORD_PATTERN)?.[0];
  if (
    !firstWord ||
    getTextDirection(firstWord) === direction ||
    getTextDirection(text) !== direction
  )
    return null;
  return direction === 'rtl' ? '\u200F' : '\u200E';
}
