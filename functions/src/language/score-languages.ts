import { francAll } from 'franc-min';

import { normalizeText } from '@contracts/text-normalization';

import type { LanguageProfile } from './vocabulary';

// A frequent word that belongs to one language counts 1.
const QUESTION_WORD_BONUS = 2;
const SPELLING_WEIGHT = 0.6;
/** Trigrams become reliable with length, so their weight grows with each word. */
const TRIGRAM_WEIGHT_PER_WORD = 0.2;
/** A language gets trigram evidence within this distance of franc's best score, which is 1. */
const TRIGRAM_SCORE_RANGE = 0.2;

/** In a short text, trigrams alone often favour one of franc's many other languages. */
const UNPROFILED_LANGUAGE_FACTOR = 0.45;

/** Trigrams cannot tell these from their closest relatives. */
const languageByFrancCode = new Map(Object.entries({ hrv: 'bs', srp: 'bs', zlm: 'id' }));

/** Maps an ISO 639-3 code to the shortest code of its language. */
function toLanguageCode(francCode: string): string {
  const language = languageByFrancCode.get(francCode) ?? new Intl.Locale(francCode).language;
  languageByFrancCode.set(francCode, language);
  return language;
}

function scoreTrigrams(words: string[], profiles: LanguageProfile[]): Map<string, number> {
  const candidates = francAll(words.join(' '), { minLength: 1 }).filter(([code]) => code !== 'und');
  const scores = new Map<string, number>();
  for (const [francCode, score] of candidates.toReversed()) {
    const language = toLanguageCode(francCode);
    const hasProfile = profiles.some((profile) => profile.language === language);
    const weight = TRIGRAM_WEIGHT_PER_WORD * (hasProfile ? 1 : UNPROFILED_LANGUAGE_FACTOR);
    const closeness = Math.max(0, 1 - (1 - score) / TRIGRAM_SCORE_RANGE);
    // A single candidate means a script that only one language uses.
    scores.set(language, words.length * (candidates.length === 1 ? 1 : weight * closeness));
  }
  return scores;
}

/** Latin words are compared without accents, which people omit. Other scripts' variants are evidence. */
function getWordKey(word: string): string {
  return /^\p{Script=Latin}/u.test(word) ? normalizeText(word) : word.replaceAll('\u200C', '');
}

export type ScoreLanguages = (words: string[]) => [language: string, score: number][];

/** The returned function takes lower-case words of one script, and ranks languages best first. */
export function createLanguageScorer(profiles: LanguageProfile[]): ScoreLanguages {
  const vocabularies = profiles.map(({ words, questionWords, ...profile }) => ({
    ...profile,
    keys: new Set(words.split(/\s+/).map(getWordKey)),
    questionKeys: new Set(questionWords?.split(' ').map(getWordKey)),
  }));

  return (words) => {
    const scores = scoreTrigrams(words, profiles);
    function addEvidence(matches: { language: string }[], weight: number): void {
      for (const { language } of matches)
        scores.set(language, (scores.get(language) ?? 0) + weight / Math.sqrt(matches.length));
    }
    for (const word of words) {
      const key = getWordKey(word);
      const wordMatches = vocabularies.filter(({ keys }) => keys.has(key));
      const spellingMatches = vocabularies.filter(({ spelling }) => spelling?.test(word));
      const questionMatches = vocabularies.filter(({ questionKeys }) => questionKeys.has(key));
      addEvidence(wordMatches, 1);
      addEvidence(questionMatches, QUESTION_WORD_BONUS);
      addEvidence(spellingMatches, SPELLING_WEIGHT);
    }
    return [...scores].sort(([, first], [, second]) => second - first);
  };
}
