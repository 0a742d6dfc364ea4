import type { MarkedWord } from '@contracts/library';

import { alignWords } from '../verification/matching/align-words';
import {
  findExactRange,
  type StoredWord,
  type Word,
  type WordRange,
} from '../verification/matching/words';

export interface WordingComparison {
  isExact: boolean;
  /** From 0 to 1: the share of the letters that the two texts have in the same order. */
  similarity: number;
  /** The stored words from the first to the last that the quotation shares. */
  range: WordRange;
  quotedWords: MarkedWord[];
  storedWords: MarkedWord[];
}

function countLetters(words: Word[]): number {
  return words.reduce((sum, { normalized }) => sum + normalized.length, 0);
}

/** Words that are written as one, such as يٰأيها, are listed once. */
function markWords(words: Word[], equalWords: Set<Word>): MarkedWord[] {
  const markedWords: MarkedWord[] = [];
  words.forEach((word, index) => {
    const isContinuation = word.start === words[index - 1]?.start;
    const previous = isContinuation ? markedWords.pop() : undefined;
    markedWords.push({
      text: word.text,
      isDifferent: !equalWords.has(word) || Boolean(previous?.isDifferent),
    });
  });
  return markedWords;
}

/** `hasConflict` receives two writings of the same word and tells whether they still differ. */
export function compareWording(
  words: Word[],
  passage: (Word & StoredWord)[],
  hasConflict: (word: Word, storedWord: Word) => boolean = () => false,
): WordingComparison {
  const { pairs } = alignWords(words, passage);
  const equalPairs = pairs.filter(({ isEqual }) => isEqual);
  const agreeingPairs = equalPairs.filter(({ word, storedWord }) => !hasConflict(word, storedWord));
  const equalWords = new Set(agreeingPairs.flatMap(({ word, storedWord }) => [word, storedWord]));

  const { wordIndex: firstIndex = 0, storedIndex: startIndex = 0 } = pairs[0] ?? {};
  const { wordIndex: lastIndex = 0, storedIndex: lastStoredIndex = 0 } = pairs.at(-1) ?? {};
  // The excerpt also covers the stored words in place of which the quotation starts or ends.
  const excerpt = passage.slice(
    Math.max(0, startIndex - firstIndex),
    lastStoredIndex + words.length - lastIndex,
  );
  const exactRange = findExactRange(words, passage);
  const equalLetterCount = countLetters(words.filter((word) => equalWords.has(word)));
  return {
    isExact: exactRange !== null && agreeingPairs.length === equalPairs.length,
    similarity: exactRange ? 1 : (2 * equalLetterCount) / countLetters([...words, ...excerpt]),
    range: exactRange ?? { startIndex, endIndex: lastStoredIndex + 1 },
    quotedWords: markWords(words, equalWords),
    storedWords: markWords(excerpt, equalWords),
  };
}
