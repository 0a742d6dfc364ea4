import { locateWords, type NormalizedWord } from '@contracts/text-normalization';

export interface Word extends NormalizedWord {
  /** The word as written, with its vowel marks. */
  text: string;
  /** Punctuation, a pause mark or the end of the text follows. */
  isBeforePause: boolean;
}

export interface StoredWord {
  /** The normalized forms that count as this word. */
  spellings: string[];
}

/** A range of word indexes; `endIndex` is exclusive. */
export interface WordRange {
  startIndex: number;
  endIndex: number;
}

/** The King Fahd Complex encodes the sukun and the mark of a silent letter differently from Tanzil. */
function convertToTanzilMarks(text: string): string {
  return text.replace(/(?<=ا|أ\u064Fو)\u0652/g, '\u06DF').replaceAll('\u06E1', '\u0652');
}

/** Returns the words of `text` without verse and footnote numbers. */
export function splitWords(text: string): Word[] {
  return locateWords(convertToTanzilMarks(text))
    .map(({ normalized, start, end }) => ({
      normalized: normalized.replace(/\d/g, ''),
      start,
      end,
      text: text.slice(start, end),
      isBeforePause: !/^ \p{L}/u.test(text.slice(end, end + 2)),
    }))
    .filter(({ normalized }) => normalized !== '');
}

/** Finds the consecutive `storedWords` that spell `words`. Spaces are ignored: بعد ما is بعدما. */
export function findExactRange(words: Word[], storedWords: StoredWord[]): WordRange | null {
  const letters = words.map(({ normalized }) => normalized).join('');

  /** Returns the end of the run from `index` that spells `letters` from `offset` on, or null. */
  function findEndIndex(index: number, offset: number): number | null {
    if (offset === letters.length) return index;
    for (const spelling of storedWords[index]?.spellings ?? []) {
      if (!letters.startsWith(spelling, offset)) continue;
      const endIndex = findEndIndex(index + 1, offset + spelling.length);
      if (endIndex !== null) return endIndex;
    }
    return null;
  }

  for (let startIndex = 0; startIndex < storedWords.length; startIndex += 1) {
    const endIndex = findEndIndex(startIndex, 0);
    if (endIndex !== null && endIndex > startIndex) return { startIndex, endIndex };
  }
  return null;
}

/** Returns the words of the verse at `index`, with up to `margin` words of its neighbours on each side. */
export function readSurroundingWords<VerseWord>(
  readWords: (index: number) => VerseWord[],
  index: number,
  margin: number,
): VerseWord[] {
  const wordsBefore: VerseWord[] = [];
  const wordsAfter: VerseWord[] = [];
  for (let distance = 1; distance <= margin; distance += 1) {
    if (wordsBefore.length < margin) wordsBefore.unshift(...readWords(index - distance));
    if (wordsAfter.length < margin) wordsAfter.push(...readWords(index + distance));
  }
  return [...wordsBefore.slice(-margin), ...readWords(index), ...wordsAfter.slice(0, margin)];
}
