import type { UiLanguage } from '@contracts/languages';
import { getNormalizedWords } from '@contracts/text-normalization';

import { stemWord } from './stemming';

/** The parts that an apostrophe joins to a word. "Qur’an" and "Kur’an" are one word. */
const CLITIC_PATTERNS: Partial<Record<string, RegExp>> = {
  en: /['’]s\b/gi,
  fr: /(?<!\p{L})(?:[cdjlmnst]|\p{L}*qu)['’]/giu,
  tr: /(?<=\p{L}{3})(?<!kur)['’]\p{L}+|(?<=kur['’][aâ]n)['’]\p{L}+/giu,
};

export const FOOTNOTE_MARK_PATTERN = /\[\p{Nd}+\]/gu;

/** Returns the normalized words of `text`, without clitics and footnote marks. */
export function splitWords(text: string, language: string): string[] {
  const cliticPattern = CLITIC_PATTERNS[language];
  const plainText = text.replace(FOOTNOTE_MARK_PATTERN, '');
  return getNormalizedWords(cliticPattern ? plainText.replace(cliticPattern, ' ') : plainText);
}

/** Returns a function from a document's text to its index terms, separated by spaces. */
export function createIndexAnalyzer(language: UiLanguage): (text: string) => string {
  const termsByWord = new Map<string, string>();
  function analyzeWord(word: string): string {
    const terms = termsByWord.get(word) ?? stemWord(word, language);
    termsByWord.set(word, terms);
    return terms;
  }
  return (text) => splitWords(text, language).map(analyzeWord).join(' ');
}
