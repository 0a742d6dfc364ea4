import { getLanguageDirection, isUiLanguage, type UiLanguage } from '@contracts/languages';

import { isFalseFriend } from './false-friends';
import { type Concept, matchConcept, MAX_TERM_WORD_COUNT } from './glossary';
import { splitWords } from './search-terms';
import { stemWord } from './stemming';
import { isStopWord } from './stop-words';

/** A word, or the words of a glossary term. */
export interface QueryToken {
  /** Equal for every spelling of a concept, and for every inflection of a word. */
  key: string;
  word: string;
  /** The language of the index in which `word` is searched. */
  language: UiLanguage;
  concept: Concept | null;
  isStopWord: boolean;
  /** An optional token raises a source's rank, but a source is no weak match for lacking it. */
  isOptional?: boolean;
}

/** A word in another script than that of `language` is read as Arabic, Bengali or English. */
function getIndexLanguage(word: string, language: string): UiLanguage {
  if (/\p{Script=Bengali}/u.test(word)) return 'bn';
  const isArabicScript = /\p{Script=Arabic}/u.test(word);
  const hasSameScript = isArabicScript === (getLanguageDirection(language) === 'rtl');
  if (isUiLanguage(language) && language !== 'bn' && hasSameScript) return language;
  return isArabicScript ? 'ar' : 'en';
}

/** `otherLanguages` are further languages whose glossary terms are recognized. */
export function tokenizeQuery(
  text: string,
  questionLanguage: string,
  otherLanguages: readonly UiLanguage[] = [],
): QueryToken[] {
  const words = splitWords(text, questionLanguage);
  const tokens: QueryToken[] = [];
  for (let index = 0; index < words.length;) {
    const word = words[index] ?? '';
    const language = getIndexLanguage(word, questionLanguage);
    const nextWords = words.slice(index, index + MAX_TERM_WORD_COUNT);
    const isFrequent =
      /^(\d+|.)$/.test(word) || isStopWord(word, language) || isStopWord(word, questionLanguage);
    const match = isFalseFriend(word, language)
      ? null
      : matchConcept(nextWords, [language, 'any', ...otherLanguages]);
    const isIgnored = isFrequent && (match?.wordCount ?? 1) === 1;
    const concept = match?.concept ?? null;
    const key = concept?.en ?? stemWord(word, language);
    tokens.push({ key, word, language, concept, isStopWord: isIgnored });
    index += match?.wordCount ?? 1;
  }
  return tokens;
}

export function listTopicTokens(tokens: QueryToken[]): QueryToken[] {
  return tokens.filter((token) => !token.isStopWord);
}
