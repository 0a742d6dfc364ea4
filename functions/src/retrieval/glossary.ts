import type { UiLanguage } from '@contracts/languages';

import belief from './glossary/belief.json';
import character from './glossary/character.json';
import dailyLife from './glossary/daily-life.json';
import devotion from './glossary/devotion.json';
import family from './glossary/family.json';
import fastingAndCharity from './glossary/fasting-and-charity.json';
import general from './glossary/general.json';
import pilgrimage from './glossary/pilgrimage.json';
import prayer from './glossary/prayer.json';
import prophets from './glossary/prophets.json';
import purification from './glossary/purification.json';
import { splitWords } from './search-terms';
import { stemWord } from './stemming';

/**
 * The comma-separated spellings of one concept in each language. `any` holds transliterations and
 * romanized Urdu, which are recognized in every language.
 */
export type Concept = Record<TermLanguage, string>;
type TermLanguage = UiLanguage | 'any';

export const CONCEPTS: Concept[] = [
  general,
  purification,
  prayer,
  devotion,
  fastingAndCharity,
  pilgrimage,
  belief,
  prophets,
  character,
  family,
  dailyLife,
].flat();

export interface ConceptMatch {
  concept: Concept;
  wordCount: number;
}

export const MAX_TERM_WORD_COUNT = 4;
const MIN_FOLDED_LENGTH = 5;

/**
 * In these languages a word must be a term plus a suffix. Their stemmers are too coarse to choose a
 * concept: they would read الأمر as امرأة, and miss "dua" in "duası".
 */
const SUFFIX_PATTERNS: Partial<Record<TermLanguage, RegExp>> = {
  ar: /^(ات|ون|ين|ان|ا)?(هما|ها|هم|هن|كم|نا|[هكي])?$/,
  tr: /^(l[ae]r|l[iu]k?|s[iu]z)?(s?[iu]n?|[iu]?[mn]([iu]z)?)?(n?[dt][ae]n?|n?[iu]n|[yn]?[aeiu]|y?l[ae])?(ki|y?ken|[dt][iu]r)?$/,
};

const ARABIC_ARTICLE = /(?<=^| )[وف]?(?:[بك]?ال|لل)(?!ه)/g;

const conceptsByLanguage = new Map<TermLanguage, Map<string, Concept>>();

export function listTerms(concept: Concept, language: TermLanguage): string[] {
  return concept[language].split(', ');
}

/** Folds the ways to write a long vowel and a final ة: zakaah is zaka, and wudoo is wudu. */
function foldTransliteration(word: string): string {
  if (word.length < MIN_FOLDED_LENGTH) return word;
  return word.replace(/aa/g, 'a').replace(/ee/g, 'i').replace(/o[ou]/g, 'u').replace(/ah$/, 'a');
}

function getKey(words: string[], language: TermLanguage): string {
  if (language === 'any') return words.map(foldTransliteration).join(' ');
  const isStemmed = !SUFFIX_PATTERNS[language];
  return words.map((word) => (isStemmed ? stemWord(word, language) : word)).join(' ');
}

function indexConcepts(language: TermLanguage): Map<string, Concept> {
  const terms = CONCEPTS.flatMap((concept) =>
    listTerms(concept, language).map((term) => ({ words: splitWords(term, language), concept })),
  );
  // Two terms may share a stem (parents, parenté), so the exact spellings take precedence.
  return new Map([
    ...terms.toReversed().map(({ words, concept }) => [getKey(words, language), concept] as const),
    ...terms.map(({ words, concept }) => [words.join(' '), concept] as const),
  ]);
}

function getConcepts(language: TermLanguage): Map<string, Concept> {
  const concepts = conceptsByLanguage.get(language) ?? indexConcepts(language);
  conceptsByLanguage.set(language, concepts);
  return concepts;
}

/** An Arabic term that is ambiguous without the article is listed with it: الذهب, but not ذهب. */
function listArabicForms(phrase: string): string[] {
  const bareForm = phrase.replace(ARABIC_ARTICLE, '');
  return [
    phrase,
    phrase.replace(ARABIC_ARTICLE, 'ال'),
    bareForm,
    bareForm.replace(/^[وبل](?=....)/, ''),
    bareForm.replace(/ت(ها|هم|نا|[هكي])$/, 'ه'),
  ];
}

function listLookupKeys(words: string[], language: TermLanguage): string[] {
  const key = getKey(words, language);
  const suffixPattern = SUFFIX_PATTERNS[language];
  if (!suffixPattern) return [words.join(' '), key];
  return [...new Set(language === 'ar' ? listArabicForms(key) : [key])].flatMap((form) =>
    [...form]
      .map((_, suffixLength) => form.slice(0, form.length - suffixLength))
      .filter(
        (term) => term === form || (term.length > 2 && suffixPattern.test(form.slice(term.length))),
      ),
  );
}

/** Returns the concept of the longest term in one of `languages` that `words` starts with. */
export function matchConcept(
  words: string[],
  languages: readonly TermLanguage[],
): ConceptMatch | null {
  for (let wordCount = words.length; wordCount > 0; wordCount -= 1) {
    for (const language of languages) {
      const concepts = getConcepts(language);
      const keys = listLookupKeys(words.slice(0, wordCount), language);
      const concept = keys.map((key) => concepts.get(key)).find(Boolean);
      if (concept) return { concept, wordCount };
    }
  }
  return null;
}
