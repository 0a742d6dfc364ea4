import type { StoredWord, Word } from './words';

interface WordPair<Stored> {
  word: Word;
  storedWord: Stored;
  wordIndex: number;
  storedIndex: number;
  /** False for two forms of one word, such as ومن and فمن. */
  isEqual: boolean;
}

interface Alignment<Stored> {
  score: number;
  /** In text order. */
  pairs: WordPair<Stored>[];
}

/** Relative to a word of weight 1. */
const GAP_PENALTY = 0.2;
const SIMILAR_WORD_FACTOR = 0.6;

const ARABIC_AFFIX_PATTERN = /^[وف]?(?:[بك]?ال|لل)?(?=..)|(?<=...)(?:ون|ين|وا|ها|هم|كم|[اه])$/g;

function getStem(word: string): string {
  return word.replace(ARABIC_AFFIX_PATTERN, '');
}

/** Returns the best local alignment (Smith-Waterman) of `words` with `storedWords`. */
export function alignWords<Stored extends StoredWord>(
  words: Word[],
  storedWords: Stored[],
  getWeight: (word: string) => number = () => 1,
): Alignment<Stored> {
  const storedStems = storedWords.map(({ spellings }) => getStem(spellings[0] ?? ''));
  const columnCount = storedWords.length + 1;
  const scores = new Float64Array((words.length + 1) * columnCount);
  /** The score of the best alignment that ends at these two words; 0 at index -1. */
  const getScore = (wordIndex: number, storedIndex: number): number =>
    scores[(wordIndex + 1) * columnCount + storedIndex + 1] ?? 0;

  let best = { score: 0, wordIndex: -1, storedIndex: -1 };
  words.forEach(({ normalized }, wordIndex) => {
    const [weight, stem] = [getWeight(normalized), getStem(normalized)];
    storedWords.forEach(({ spellings }, storedIndex) => {
      const unequalGain =
        stem === storedStems[storedIndex] ? weight * SIMILAR_WORD_FACTOR : -GAP_PENALTY;
      const score = Math.max(
        0,
        getScore(wordIndex - 1, storedIndex - 1) +
          (spellings.includes(normalized) ? weight : unequalGain),
        getScore(wordIndex - 1, storedIndex) - GAP_PENALTY,
        getScore(wordIndex, storedIndex - 1) - GAP_PENALTY,
      );
      scores[(wordIndex + 1) * columnCount + storedIndex + 1] = score;
      if (score > best.score) best = { score, wordIndex, storedIndex };
    });
  });

  const pairs: WordPair<Stored>[] = [];
  let { wordIndex, storedIndex } = best;
  for (let score = best.score; score > 0; score = getScore(wordIndex, storedIndex)) {
    if (score === getScore(wordIndex - 1, storedIndex) - GAP_PENALTY) {
      wordIndex -= 1;
    } else if (score === getScore(wordIndex, storedIndex - 1) - GAP_PENALTY) {
      storedIndex -= 1;
    } else {
      const [word, storedWord] = [words[wordIndex], storedWords[storedIndex]];
      if (word && storedWord && score > getScore(wordIndex - 1, storedIndex - 1)) {
        const isEqual = storedWord.spellings.includes(word.normalized);
        pairs.unshift({ word, storedWord, wordIndex, storedIndex, isEqual });
      }
      [wordIndex, storedIndex] = [wordIndex - 1, storedIndex - 1];
    }
  }
  return { score: best.score, pairs };
}
