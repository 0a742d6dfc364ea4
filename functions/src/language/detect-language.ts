import { createLanguageScorer } from './score-languages';
import { ARABIC_SCRIPT_PROFILES, LATIN_PROFILES, MALAY_WORDS, OTHER_PROFILES } from './vocabulary';

const MAX_WORD_COUNT = 80;
const MIN_SCORE = 0.75;
const MIN_MARGIN = 0.05;

const QUOTATION_PATTERN = /"[^"]*"|[“„][^“”„]*[“”]|«[^«»]*»|[﴿﴾][^﴿﴾]*[﴿﴾]|\{[^{}]*\}/g;
const WORD_PATTERN = /\p{L}[\p{L}\p{M}\u200C]*(?:['’][stm]\b)?/gu;
/** Links, honorific ligatures and transliterated Arabic appear in every language. */
const NEUTRAL_PATTERN = /https?:\S+|[\uFDF0-\uFDFF]|\ba(?:[dlnrstz]|sh)-\p{L}+|\bla ilaha illa/giu;
const VOWEL_MARK = /[\u064E-\u0650\u0652]/;
const ARABIC_QUESTION_WORD = /^(ما|ماذا|هل|كيف|لماذا|متى|أين|كم|اشرح|ترجم)$/;

const SCRIPTS = [
  { pattern: /^\p{Script=Latin}/u, scoreLanguages: createLanguageScorer(LATIN_PROFILES) },
  { pattern: /^\p{Script=Arabic}/u, scoreLanguages: createLanguageScorer(ARABIC_SCRIPT_PROFILES) },
  {
    pattern: /^[^\p{Script=Latin}\p{Script=Arabic}]/u,
    scoreLanguages: createLanguageScorer(OTHER_PROFILES),
  },
];

function getWords(text: string): string[] {
  const plainText = text.replace(NEUTRAL_PATTERN, ' ').normalize('NFKC');
  return plainText.toLowerCase().match(WORD_PATTERN) ?? [];
}

function detectFromWords(words: string[]): string | null {
  const results = SCRIPTS.flatMap(({ pattern, scoreLanguages }) => {
    const scriptWords = words.filter((word) => pattern.test(word)).slice(0, MAX_WORD_COUNT);
    const [best, runnerUp] = scoreLanguages(scriptWords);
    const isSure = best && best[1] >= MIN_SCORE && best[1] - (runnerUp?.[1] ?? 0) >= MIN_MARGIN;
    return isSure ? [best] : [];
  }).sort(([, first], [, second]) => second - first);

  const [language = null, otherLanguage] = results.map(([code]) => code);
  // Beside another language, Arabic is a quotation unless it opens the question.
  const isQuotation = language === 'ar' && !ARABIC_QUESTION_WORD.test(words[0] ?? '');
  return isQuotation ? (otherLanguage ?? language) : language;
}

/** Returns the ISO 639 code of the wording of `text`, its quotations aside, or null when unsure. */
export function detectLanguage(text: string): string | null {
  const ownWords = getWords(text.replace(QUOTATION_PATTERN, ' ')).filter(
    (word) => !VOWEL_MARK.test(word),
  );
  const language = detectFromWords(ownWords) ?? detectFromWords(getWords(text));
  return language === 'id' && ownWords.some((word) => MALAY_WORDS.has(word)) ? 'ms' : language;
}
