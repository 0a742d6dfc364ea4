import { getNormalizedWords } from '@contracts/text-normalization';

import { listTopicTokens, type QueryToken } from './query-tokens';
import { findTopics, VERSE_TOPICS } from './topics';

const MAX_TOPIC_WORD_COUNT = 3;

/** By language: the words that open a continuation, and the pronouns that point back. */
const CUES: Partial<Record<string, [openings: string, pronouns: string]>> = {
  en: ['and, but, even, what about, how about, what if', 'it this that they them those'],
  de: ['und, aber, auch, was ist mit', 'es dabei dafür damit dazu dies'],
  tr: ['peki, ya, ama', 'bu bunu bunun buna'],
  bs: ['a, i, ali, šta ako', 'to toga tome ovo'],
  id: ['kalau, lalu, terus, tapi, bagaimana dengan, bagaimana jika', 'ini tersebut'],
  fr: ['et, mais, même, en est il', 'cela ça'],
  ar: ['وماذا, وهل, وما, وكيف, وإن, وإذا, ولو, لكن, ماذا عن, ماذا لو', 'ذلك هذا'],
  ur: ['اور, لیکن, aur, lekin', 'یہ اس yeh iska'],
  fa: ['و, اما, پس', 'این آن'],
  bn: ['আর, কিন্তু, তাহলে', 'এটা এটি এতে'],
};

/** Returns true for a short question that makes sense only with the previous one. */
export function isFollowUp(tokens: QueryToken[], language: string): boolean {
  const [openings = '', pronouns = ''] = CUES[language] ?? [];
  const topicTokens = listTopicTokens(tokens);
  // "Why?" and "Is it haram?" continue a topic, but "What is Islam?" does not.
  if (topicTokens.length === 0) return !tokens.some(({ key }) => key === 'islam');
  if (topicTokens.length > MAX_TOPIC_WORD_COUNT) return false;

  const words = tokens.map(({ word }) => word);
  const hasOpening = openings
    .split(', ')
    .some((opening) => words.join(' ').startsWith(`${getNormalizedWords(opening).join(' ')} `));
  const hasPronoun = getNormalizedWords(pronouns).some((pronoun) => words.includes(pronoun));
  return hasOpening || (hasPronoun && findTopics(VERSE_TOPICS, topicTokens).length === 0);
}
