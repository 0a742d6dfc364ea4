import { getDominantScript } from '@contracts/text-direction';

import { isFormula } from '../verification/formulas';
import { splitWords } from '../verification/matching/words';
import { findLastCue } from '../verification/quotation-cues';

const MIN_WORD_COUNT = 2;
const BOUNDARY = '\n\n';

/** Emphasis marks of messengers, and verse numbers in ornate parentheses. */
const MARKUP_PATTERN = /[\r*_]|﴿\p{Nd}+﴾/gu;
const BOUNDARY_PATTERN = /\n\s*\n|["«»“”„﴿﴾{}]/;
/** "The Prophet said:", or the same with a comma or nothing before a quotation mark. */
const INTRODUCTION_PATTERN =
  /^[^\n:"«»“”„﴿﴾{}]{1,200}:(?!\p{Nd})|^[^\n:"«»“”„﴿﴾{}]{1,80}(?=["«“„﴿{]\S)/gmu;
/** The end of a line, if it is bracketed, follows a dash, or is short and ends in a number or a collection. */
const REFERENCE_PATTERN =
  /(?:[([][^()[\]\n]{1,80}[)\]]|(?:[—–~]| - |رواه|أخرجه|متفق عليه)[^\n]{0,60}|(?<=^|["»”﴾}] )[^\n"«»“”﴿﴾{}]{0,40}(?:\p{Nd}|Bukhari|Muslim|Tirmidhi))[ .]*$/gmu;

function isReference(text: string): boolean {
  const cue = findLastCue(text);
  return cue === 'hadith' || (/\p{Nd}/u.test(text) && (cue === 'quran' || text.includes(':')));
}

/** Separates an Arabic text from the translation on the next line. */
function splitByScript(text: string): string[] {
  return text
    .split('\n')
    .map((line, index, lines) =>
      getDominantScript(line) === getDominantScript(lines[index - 1] ?? line) ? line : `\n${line}`,
    )
    .join('\n')
    .split(BOUNDARY);
}

/** Returns the quotations in a forwarded message, without their introductions and references. */
export function splitQuotes(message: string): string[] {
  return message
    .replace(MARKUP_PATTERN, '')
    .replace(/^.+$/gm, (line) => (isFormula(line) ? BOUNDARY : line))
    .replace(REFERENCE_PATTERN, (text) => (isReference(text) ? BOUNDARY : text))
    .replace(INTRODUCTION_PATTERN, (text) => (findLastCue(text) ? BOUNDARY : text))
    .split(BOUNDARY_PATTERN)
    .flatMap(splitByScript)
    .map((quote) => quote.replace(/^[\s.,،]+/, '').trim())
    .filter((quote) => splitWords(quote).length >= MIN_WORD_COUNT);
}
