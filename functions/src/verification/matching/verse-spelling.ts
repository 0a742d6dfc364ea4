import { getNormalizedWords } from '@contracts/text-normalization';

import { splitWords, type StoredWord, type Word } from './words';

/** Each rule turns an Uthmani word into another accepted spelling of it. */
const SPELLING_RULES: [RegExp, string][] = [
  // A superscript alef may be left out: السموات and السموت are both السماوات.
  [/\u0670/, ''],
  [/\u0670/g, ''],
  // Editions seat a hamza before a waw differently: رءوس and رؤوس, اقرءوا and اقرأوا.
  [/(?:ء\u064F|\u0640\u064F\u0654|\u0640\u0654\u064F)(?=و)/, 'ؤ'],
  [/ء\u064F(?=و)/, 'أ'],
  [/ء\u064Fو\u0653?$/, 'ؤوا'],
  // Modern spelling may end a word in alef: الزنى and الزنا.
  [/ى\u0670\u0653?$/, 'ا'],
  // A silent final alef may be left out: أولوا and أولو.
  [/ا\u06DF$/, ''],
];

/** A consonant with its mark. Editions differ in the weak letters and in a mark before a small meem. */
const SYLLABLE_PATTERN = /[ب-غف-هکہھ]\u0651?([\u064B-\u0650\u0652](?![\u06E2\u06ED]))?/g;
const SUKUN = '\u0652';

/** Drops what two spellings of one word may differ in. */
function getSkeleton(word: string): string {
  return word
    .replace(/[اويء]/g, '')
    .replace('ص', 'س')
    .replace(/ت$/, 'ه')
    .replace(/(.)\1/g, '$1');
}

/** Returns the words of `arabic` (Uthmani), each with the spellings that a faithful quotation may use. */
export function splitVerseWords(arabic: string, plainArabic: string): (Word & StoredWord)[] {
  const words = splitWords(arabic);
  const plainOnlySpellings = getNormalizedWords(plainArabic).filter(
    (spelling) => !words.some(({ normalized }) => normalized === spelling),
  );
  return words.map((word) => {
    const ruleSpellings = SPELLING_RULES.filter(
      ([pattern]) => word.text.search(pattern) !== -1,
    ).flatMap((rule) => getNormalizedWords(word.text.replace(...rule)));
    const variants = [...ruleSpellings, ...plainOnlySpellings].filter(
      (spelling) => getSkeleton(spelling) === getSkeleton(word.normalized),
    );
    return Object.assign(word, { spellings: [...new Set([word.normalized, ...variants])] });
  });
}

function getVowelMarks(text: string): (string | undefined)[] {
  return Array.from(text.matchAll(SYLLABLE_PATTERN), ([, mark]) => mark);
}

/** Tells whether two writings of one word mark a consonant differently. A missing mark is no conflict. */
export function hasVowelConflict(word: Word, storedWord: Word): boolean {
  const [marks, storedMarks] = [getVowelMarks(word.text), getVowelMarks(storedWord.text)];
  if (marks.length !== storedMarks.length) return false;
  // A reader who pauses drops the final vowel.
  if (word.isBeforePause && marks.at(-1) === SUKUN) marks.pop();
  return marks.some((mark, index) => mark && storedMarks[index] && mark !== storedMarks[index]);
}
