import type { UiLanguage } from '@contracts/languages';
import { stripFootnoteMarks } from '@contracts/source-references';
import { getNormalizedWords } from '@contracts/text-normalization';

import { getArabicRoot, removeProclitics } from './arabic-morphology';
import { stemWord } from './stemming';

/** The parts that an apostrophe joins to a word. "Qur’an" and "Kur’an" are one word. */
const CLITIC_PATTERNS: Partial<Record<string, RegExp>> = {
  en: /['’]s\b/gi,
  fr: /(?<!\p{L})(?:[cdjlmnst]|\p{L}*qu)['’]/giu,
  tr: /(?<=\p{L}{3})(?<!kur)['’]\p{L}+|(?<=kur['’][aâ]n)['’]\p{L}+/giu,
};

/** Returns the normalized words of `text`, without clitics and footnote marks. */
export function splitWords(text: string, language: string): string[] {
  const cliticPattern = CLITIC_PATTERNS[language];
  const plainText = stripFootnoteMarks(text);
  return getNormalizedWords(cliticPattern ? plainText.replace(cliticPattern, ' ') : plainText);
}

/** The prefix keeps a root apart from a stem of the same letters. */
export function getRootTerm(arabicWord: string): string {
  return `r${getArabicRoot(arabicWord)}`;
}

/** Returns the stem first, then the other terms under which an Arabic word is found. */
function listIndexTerms(word: string, language: UiLanguage): string[] {
  if (language !== 'ar') return [stemWord(word, language)];
  const forms = [word, removeProclitics(word)];
  return [
    ...new Set([...forms.map((form) => stemWord(form, language)), ...forms.map(getRootTerm)]),
  ];
}

/** Returns a function from a document's text to its index terms, separated by spaces. */
export function createIndexAnalyzer(language: UiLanguage): (text: string) => string {
  const termsByWord = new Map<string, string[]>();
  return (text) => {
    const wordTerms = splitWords(text, language).map((word) => {
      const terms = termsByWord.get(word) ?? listIndexTerms(word, language);
      termsByWord.set(word, terms);
      return terms;
    });
    // The stems stay adjacent, so that phrases match.
    const stems = wordTerms.map(([stem]) => stem);
    return [...stems, ...wordTerms.flatMap((terms) => terms.slice(1))].join(' ');
  };
}
